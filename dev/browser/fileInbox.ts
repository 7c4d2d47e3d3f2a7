import type { FileInbox, IncomingFile } from '../../src/ports/documents';

function toIncomingFile(file: File): IncomingFile {
  return {
    name: file.name || null,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    discard: async () => undefined,
  };
}

/** Dropping a file on the page stands in for opening it from another app. */
export const browserFileInbox: FileInbox = {
  pickFile() {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    return new Promise((resolve) => {
      input.addEventListener('change', () =>
        resolve(input.files?.[0] ? toIncomingFile(input.files[0]) : null),
      );
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    });
  },

  subscribe(onFile) {
    const controller = new AbortController();
    const handleDrop = (event: DragEvent): void => {
      const file = event.dataTransfer?.files[0];
      if (!file) return;
      event.preventDefault();
      onFile(toIncomingFile(file));
    };
    document.addEventListener('dragover', (event) => event.preventDefault(), { signal: controller.signal });
    document.addEventListener('drop', handleDrop, { signal: controller.signal });
    return () => controller.abort();
  },
};
