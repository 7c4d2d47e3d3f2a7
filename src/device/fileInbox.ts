import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { addEventListener, getInitialURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileInbox, IncomingFile } from '../ports/documents';

/** expo-sharing reports Android's "Share to" with this URL under the app's scheme. */
const SHARE_URL_PATTERN = /^[^:]+:\/\/expo-sharing\/?$/;
/** iOS hands over a copy in Documents/Inbox or tmp/BUNDLE_ID-Inbox. No other path may be deleted. */
const INBOX_COPY_PATTERN = /^file:\/\/.*[/-]Inbox\/[^/]+$/;

function toIncomingFile(
  file: File,
  { name, isCopy }: { name: string | null; isCopy: boolean },
): IncomingFile {
  return {
    name,
    // It is typed as a number, but is null for a file that cannot be opened.
    sizeBytes: file.size,
    readBytes: () => file.bytes(),
    async discard() {
      if (isCopy) file.delete();
    },
  };
}

/** The payload functions throw on iOS, where the app has no share extension. */
function takeSharedUri(): string | null {
  if (Platform.OS !== 'android') return null;
  const [payload] = getSharedPayloads();
  clearSharedPayloads();
  return payload?.value ?? null;
}

/** Null for a URL that is not a file, such as a link that merely launches the app. */
function openUrl(url: string): IncomingFile | null {
  const uri = SHARE_URL_PATTERN.test(url) ? takeSharedUri() : url;
  if (uri === null || !/^(content|file):\/\//.test(uri)) return null;
  const file = new File(uri);
  // The last segment of a `content://` URI is often a row id and not a name.
  const name = /\.\w+$/.test(uri) ? file.name : null;
  return toIncomingFile(file, {
    name,
    isCopy: Platform.OS === 'ios' && INBOX_COPY_PATTERN.test(decodeURIComponent(file.uri)),
  });
}

export const fileInbox: FileInbox = {
  async pickFile() {
    // A MIME type of our own would grey out roster files on Android.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? toIncomingFile(new File(asset.uri), { name: asset.name, isCopy: true }) : null;
  },

  subscribe(onFile) {
    const handleUrl = (url: string | null): void => {
      const file = url === null ? null : openUrl(url);
      if (file) onFile(file);
    };
    // Android can mount the app again in a running process. The new activity's file then comes without a `url` event.
    void getInitialURL().then(handleUrl);
    const subscription = addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  },
};
