// File names and `file://` URIs.

// File systems allow 255 bytes, and an Indic character takes three.
const MAX_BASE_NAME_BYTES = 200;

/** Appends relativePath, whose segments are separated by `/`, to directoryUri with each segment percent-encoded. */
export function joinUri(directoryUri, relativePath) {
  return `${directoryUri.replace(/\/$/, '')}/${relativePath.split('/').map(encodeURIComponent).join('/')}`;
}

/** Returns the decoded last segment of uri. */
export function getFileName(uri) {
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}

/** Returns a file name for the owner's text that is valid on Android, iOS and Windows. */
export function buildFileName(text, extension) {
  const characters = [...text.replace(/[^\p{L}\p{M}\p{N}(),&_-]+/gu, ' ').trim()].slice(0, MAX_BASE_NAME_BYTES);
  while (new TextEncoder().encode(characters.join('')).length > MAX_BASE_NAME_BYTES) characters.pop();
  return `${characters.join('').trim() || 'Plinthbook'}.${extension}`;
}
