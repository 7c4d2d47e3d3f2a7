import { readFile } from 'node:fs/promises';

import { pressButton } from './app';

/** Opens a file as another app would. An empty `name` is a nameless stream. */
export function dropFile(page, bytes, name = '') {
  return page.evaluate(
    ([base64, fileName]) => {
      const dataTransfer = new DataTransfer();
      const content = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      dataTransfer.items.add(new File([content], fileName));
      document.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    [Buffer.from(bytes).toString('base64'), name],
  );
}

/** Presses a button that opens the file picker, and picks `file`. */
export async function pickFile(page, buttonName, { name, bytes }) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

/** Presses a button that shares a file, which a browser downloads, and returns that file. */
export async function downloadFile(page, buttonName) {
  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await pendingDownload;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
