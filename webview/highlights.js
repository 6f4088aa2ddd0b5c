// Marks search matches in the text layer of a page.

/** Wraps each match of pattern in a mark element, and returns the page's first one or null. */
export function highlightMatches(pageElement, pattern) {
  for (const span of pageElement.querySelectorAll('.textLayer span')) {
    if (span.childElementCount > 0) continue;
    // Wrapping splits the text node, so the last match is wrapped first.
    for (const match of [...span.textContent.matchAll(pattern)].reverse()) {
      const range = document.createRange();
      range.setStart(span.firstChild, match.index);
      range.setEnd(span.firstChild, match.index + match[0].length);
      range.surroundContents(document.createElement('mark'));
    }
  }
  return pageElement.querySelector('mark');
}
