function encodeText(text) {
  return new TextEncoder().encode(text);
}

/** Records what the app shares. Jest draws nothing, so a PDF's bytes are its HTML and a PNG's are a marker. */
export function createTestOutbox() {
  let isSheetOpen = false;
  const outbox = {
    sharedFiles: [],
    sharedTexts: [],
    clipboardText: null,
    async shareFile(file) {
      // As expo-sharing does on Android.
      if (isSheetOpen) throw new Error('Another share request is being processed now');
      isSheetOpen = true;
      outbox.sharedFiles.push(file);
      await new Promise((resolve) => setTimeout(resolve));
      isSheetOpen = false;
    },
    async shareText(text) {
      outbox.sharedTexts.push(text);
    },
    async copyText(text) {
      outbox.clipboardText = text;
    },
    renderPdf: async (html) => encodeText(html),
    async renderPng(view) {
      if (!view) throw new Error('view is not mounted');
      return encodeText('PNG');
    },
  };
  return outbox;
}
