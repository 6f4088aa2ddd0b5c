// Site photos.

export const PHOTO_SCHEMA = '';
