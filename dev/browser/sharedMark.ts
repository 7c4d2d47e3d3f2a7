/** The performance mark that the browser's outbox sets when it receives a file. The benchmark waits for it. */
export const SHARED_MARK_NAME = 'file-shared';
