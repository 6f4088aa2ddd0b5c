// Rules that make the browser lay the app out as a phone does.

const COVERED_SCREEN_SELECTOR = `div[style*='display: none']`;

export const PHONE_LAYOUT_CSS = `
  /* A multiline TextInput grows with its text. */
  textarea { field-sizing: content }

  /* A covered screen keeps its layout. Without one, its list would measure each row as 0 px high and mount them all. */
  ${COVERED_SCREEN_SELECTOR} { display: flex !important }
  ${COVERED_SCREEN_SELECTOR}, ${COVERED_SCREEN_SELECTOR} [style*='visibility'] { visibility: hidden !important }`;
