// The site diary and wages.

export const DIARY_SCHEMA = '';
