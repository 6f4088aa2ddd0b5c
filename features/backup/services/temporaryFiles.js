// Removal of backup copies from the cache directory.

/** Never rejects: a file that remains is deleted on the next launch. */
export function removeTemporaryFile(deps, uri) {
  return deps.files.remove(uri).catch((error) => console.warn(`Removing ${uri} failed`, error));
}
