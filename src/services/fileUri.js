/** Returns a file:// URI for `pathOrUri`. Several native libraries return a bare path. */
export function convertToFileUri(pathOrUri) {
  return pathOrUri.startsWith("file://") ? pathOrUri : `file://${pathOrUri}`;
}
