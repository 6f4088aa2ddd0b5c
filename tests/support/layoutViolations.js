// The layout check of the browser tests.

/** Runs in the page. Returns a description of each horizontal overflow, cut amount and undersized touch target. */
exports.listLayoutViolations = function listLayoutViolations() {
  const MIN_TARGET_PX = 44;
  const TOLERANCE_PX = 1;
  const CONTROL_SELECTOR = 'button, [role=button], [role=radio], [role=checkbox], [role=tab], [role=link]';
  const violations = [];

  const listAncestors = (element) => (element ? [element, ...listAncestors(element.parentElement)] : []);
  const isBlock = (element) => getComputedStyle(element).display !== 'inline';
  const getOverflow = (element) => getComputedStyle(element).overflowX;
  const exceedsWidth = (inner, outer) =>
    inner.left < outer.left - TOLERANCE_PX || inner.right > outer.right + TOLERANCE_PX;

  /** The content of a horizontal scroll view may exceed its width. */
  function isOverflowing(element) {
    const container =
      listAncestors(element.parentElement).find((ancestor) => getOverflow(ancestor) !== 'visible') ?? document.body;
    return (
      getOverflow(container) !== 'auto' &&
      exceedsWidth(element.getBoundingClientRect(), container.getBoundingClientRect())
    );
  }

  function isAmountCut(textNode, match) {
    const range = new Range();
    range.setStart(textNode, match.index);
    range.setEnd(textNode, match.index + match[0].length);
    const bounds = range.getBoundingClientRect();
    const block = listAncestors(textNode.parentElement).find(isBlock);
    const blockBounds = block.getBoundingClientRect();
    const isWrapped = [...range.getClientRects()].some((line) => line.top > bounds.top + line.height / 2);
    return isWrapped || exceedsWidth(bounds, blockBounds) || bounds.top + bounds.height / 2 > blockBounds.bottom;
  }

  for (const element of document.querySelectorAll('#root *:not(svg *, [inert] *)')) {
    const bounds = element.getBoundingClientRect();
    if (bounds.height === 0) continue;
    const name = (element.ariaLabel ?? element.textContent).slice(0, 80);

    if (isBlock(element) && isOverflowing(element)) violations.push(`Horizontal overflow: ${name}`);
    if (element.matches(CONTROL_SELECTOR) && Math.round(Math.min(bounds.width, bounds.height)) < MIN_TARGET_PX) {
      violations.push(`Touch target of ${Math.round(bounds.width)} x ${Math.round(bounds.height)} px: ${name}`);
    }
    for (const textNode of [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE)) {
      for (const match of textNode.data.matchAll(/₹[\d,.]*\d/g)) {
        if (isAmountCut(textNode, match)) violations.push(`Cut amount ${match[0]}: ${name}`);
      }
    }
  }
  return [...new Set(violations)];
};
