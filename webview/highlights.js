// Marks search matches in the text layer of a page.

/** Returns the text of textLayer, and `{ node, offset }` for each of its text nodes. */
function readTextNodes(textLayer) {
  const walker = document.createTreeWalker(textLayer);
  const entries = [];
  let text = '';
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (node.nodeName === 'BR') text += ' ';
    if (node.nodeType !== Node.TEXT_NODE) continue;
    entries.push({ node, offset: text.length });
    text += node.data;
  }
  return { text, entries };
}

// A word can cover several spans: pdf.js starts one at each change of font and at each shaped syllable.
function wrapMatches(textLayer, pattern) {
  const { text, entries } = readTextNodes(textLayer);
  // Wrapping splits a text node, so the last match is wrapped first.
  const matches = [...text.matchAll(pattern)].reverse();
  for (const { node, offset } of entries) {
    for (const match of matches) {
      const startIndex = Math.max(0, match.index - offset);
      const endIndex = Math.min(node.length, match.index + match[0].length - offset);
      if (startIndex >= endIndex) continue;
      const range = document.createRange();
      range.setStart(node, startIndex);
      range.setEnd(node, endIndex);
      range.surroundContents(document.createElement('mark'));
    }
  }
}

/** Wraps each match of pattern in mark elements unless the page has some, and returns the first one or null. */
export function highlightMatches(pageElement, pattern) {
  const textLayer = pageElement.querySelector('.textLayer');
  if (textLayer && !textLayer.querySelector('mark')) wrapMatches(textLayer, pattern);
  return pageElement.querySelector('mark');
}
