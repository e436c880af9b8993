/**
 * A backup that cannot be written or read. `code` is "foreign" (not a Handspan backup), "truncated", "corrupt",
 * "newerVersion" or "tooLarge".
 */
export class BackupError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = "BackupError";
    this.code = code;
  }
}
