// Resolves zip.js through its `import` condition, the only one that its `lib/` exports declare.
module.exports = (request, options) =>
  options.defaultResolver(request, request.startsWith('@zip.js/') ? { ...options, conditions: ['import'] } : options);
