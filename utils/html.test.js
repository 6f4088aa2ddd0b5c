import { buildHtmlDocument, html } from './html';

it('escapes text and attribute values once, also in nested templates and arrays', () => {
  const cells = ['<b>', `8" & 'மணல்'`].map((text) => html`<i title="${text}">${text}</i>`);
  expect(String(html`<p>${cells}</p>`)).toBe(
    '<p><i title="&lt;b&gt;">&lt;b&gt;</i><i title="8&quot; &amp; &#39;மணல்&#39;">8&quot; &amp; &#39;மணல்&#39;</i></p>',
  );
});

it('prints 0, omits null, undefined and false, and trusts no other object', () => {
  expect(String(html`${0}${null}${undefined}${false}`)).toBe('0');
  expect(String(html`${{ markup: '<b>', toString: () => '<b>' }}`)).toBe('&lt;b&gt;');
});

it('builds a document whose title and plain body are text', () => {
  const markup = buildHtmlDocument({ title: '</title><script>', body: '<img>' });
  expect(markup).toMatch(/^<!DOCTYPE html>/);
  expect(markup).not.toMatch(/<script|<img/);
});
