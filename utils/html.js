// Builds HTML for printing. Every interpolated value is escaped unless the html template tag produced it.

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };
const ESCAPED_PATTERN = /[&<>"']/g;
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

class HtmlFragment {
  constructor(markup) {
    this.markup = markup;
  }

  toString() {
    return this.markup;
  }
}

function renderValue(value) {
  if (value instanceof HtmlFragment) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === null || value === undefined || value === false) return '';
  const text = String(value);
  return text.search(ESCAPED_PATTERN) === -1 ? text : text.replace(ESCAPED_PATTERN, (character) => ENTITIES[character]);
}

/**
 * A template tag that returns a fragment, which another template includes unescaped. An array is concatenated; null,
 * undefined and false give no text. An attribute value must be in quotes.
 */
export function html(literals, ...values) {
  return new HtmlFragment(
    literals.reduce((markup, literal, index) => markup + renderValue(values[index - 1]) + literal),
  );
}

/**
 * Returns the string that `printer.printToFile` takes. The document runs no script and loads only `data:` URIs.
 * @param parts.head A fragment, such as a style element; body is a fragment too.
 */
export function buildHtmlDocument({ title, head, body }) {
  return String(
    html`<!DOCTYPE html>
      <html>
        <head>
          <meta charset="utf-8" />
          <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
          <title>${title}</title>
          <style>
            body {
              margin: 0;
              -webkit-print-color-adjust: exact;
              print-color-adjust: exact;
            }
          </style>
          ${head}
        </head>
        <body>
          ${body}
        </body>
      </html>`,
  );
}
