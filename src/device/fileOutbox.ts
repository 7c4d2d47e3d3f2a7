import { fromBase64 } from '@exodus/bytes/base64.js';
import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { FileOutbox } from '../ports/documents';

export const fileOutbox: FileOutbox = {
  async shareFile({ name, mimeType, bytes }) {
    const directory = new Directory(Paths.cache, 'exports');
    directory.create({ idempotent: true });
    const file = new File(directory, name);
    file.create({ overwrite: true });
    await file.write(bytes);
    // The file is not deleted afterwards: the receiving app may read it after the sheet has closed.
    await shareAsync(file.uri, { mimeType });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async copyText(text) {
    if (!(await setStringAsync(text))) throw new Error('setStringAsync did not write the clipboard');
  },

  async renderPdf(html, { width, height }) {
    // Without `textZoom`, Android's WebView applies the system's font scale.
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },

  async renderPng(view) {
    // iOS's default method can return a blank image for a large view, and reports success.
    return fromBase64(await captureRef(view, { format: 'png', result: 'base64', useRenderInContext: true }));
  },
};
