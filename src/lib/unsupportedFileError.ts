/** A file that the app refuses to import. `message` names the cause in the rider's words. */
export class UnsupportedFileError extends Error {
  override name = 'UnsupportedFileError';
}
