// 50 code points take at most 200 UTF-8 bytes, under the 255-byte limit of both platforms' file systems.
const MAX_BASE_NAME_LENGTH = 50;
const RESERVED_CHARACTER_PATTERN = /[\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#[\]{}^`]/g;

/** Returns a file name for user-typed `title` that has no path separator, reserved character or leading dot. */
export function createFileName(title, extension) {
  const cleanTitle = title.replace(RESERVED_CHARACTER_PATTERN, " ").replace(/\s+/g, " ");
  const baseName = [...cleanTitle.replace(/^[ .]+/, "")]
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join("")
    .replace(/[ .]+$/, "");
  return `${baseName || "Handspan"}.${extension}`;
}
