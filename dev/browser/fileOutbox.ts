import { toBlob } from 'html-to-image';

import type { FileOutbox, OutgoingFile } from '../../src/ports/documents';
import { SHARED_MARK_NAME } from './sharedMark';

/** A current phone's pixel ratio. */
const PIXEL_RATIO = 3;

function downloadFile({ name, mimeType, bytes }: OutgoingFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function openPrintView(html: string): void {
  document.getElementById('print-view')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'print-view',
    hidden: true,
    srcdoc: html,
  });
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}

/**
 * Sharing is a download. A page cannot write a PDF, so `renderPdf` passes the HTML through and
 * `shareFile` opens it in the browser's print view, which can save one.
 */
export const browserFileOutbox: FileOutbox = {
  async shareFile(file) {
    performance.mark(SHARED_MARK_NAME);
    if (file.mimeType === 'application/pdf') openPrintView(new TextDecoder().decode(file.bytes));
    else downloadFile(file);
  },
  async shareText(text) {
    performance.mark(SHARED_MARK_NAME);
    downloadFile({ name: 'message.txt', mimeType: 'text/plain', bytes: new TextEncoder().encode(text) });
  },
  copyText: (text) => navigator.clipboard.writeText(text),
  renderPdf: async (html) => new TextEncoder().encode(html),
  async renderPng(view) {
    // In react-native-web a View's ref is its DOM element.
    const blob = await toBlob(view as unknown as HTMLElement, { pixelRatio: PIXEL_RATIO, skipFonts: true });
    if (!blob) throw new Error('toBlob returned null: view has zero width or height');
    return new Uint8Array(await blob.arrayBuffer());
  },
};
