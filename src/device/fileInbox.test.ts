const CONTENT_URI = 'content://com.whatsapp.provider.media/item/5d1c%3A42';
const INBOX_URI = 'file:///private/var/mobile/App/Documents/Inbox/Caf%C3%A9.roster';
const SHARE_URL = 'shiftscheduler://expo-sharing';

/** Loads the adapter as a new launch would, over stand-ins for the native modules. */
function launchInbox(platform, { initialUrl = null, pickedAssets = null } = {}) {
  const native = { initialUrl, deletedUris: [], sharedPayloads: [{ value: CONTENT_URI }], emitUrl: null };
  class File {
    constructor(uri) {
      Object.assign(this, { uri, size: 1, name: decodeURIComponent(uri.split('/').at(-1)) });
    }
    bytes = async () => Buffer.from(this.uri);
    delete = () => native.deletedUris.push(this.uri);
  }
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: platform } }));
  jest.doMock('expo-file-system', () => ({ File }));
  jest.doMock('expo-document-picker', () => ({
    getDocumentAsync: async () => ({ canceled: !pickedAssets, assets: pickedAssets }),
  }));
  jest.doMock('expo-linking', () => ({
    getInitialURL: async () => native.initialUrl,
    addEventListener(_type, listener) {
      native.emitUrl = (url) => listener({ url });
      return { remove: () => undefined };
    },
  }));
  jest.doMock('expo-sharing', () => ({
    getSharedPayloads() {
      if (platform === 'ios') throw new Error('No app group');
      return native.sharedPayloads;
    },
    clearSharedPayloads: () => (native.sharedPayloads = []),
  }));
  return { native, inbox: jest.requireActual('./fileInbox').fileInbox };
}

async function collectFiles(inbox) {
  const files = [];
  inbox.subscribe((file) => files.push(file));
  await new Promise((resolve) => setTimeout(resolve));
  return files;
}

test('the file that launched the app is delivered', async () => {
  const { inbox } = launchInbox('ios', { initialUrl: INBOX_URI });
  expect(await collectFiles(inbox)).toMatchObject([{ name: 'Café.roster' }]);
});

test('a file that starts a new Android activity in a running process is delivered', async () => {
  const { inbox, native } = launchInbox('android');
  await collectFiles(inbox);
  native.initialUrl = CONTENT_URI;
  expect(await collectFiles(inbox)).toHaveLength(1);
});

test('the same nameless stream is delivered each time that it is opened', async () => {
  const { inbox, native } = launchInbox('android');
  const files = await collectFiles(inbox);
  native.emitUrl(CONTENT_URI);
  native.emitUrl(CONTENT_URI);
  expect(files).toMatchObject([{ name: null }, { name: null }]);
});

test('"Share to" on Android delivers the payload and clears it', async () => {
  const { inbox, native } = launchInbox('android', { initialUrl: SHARE_URL });
  const [file] = await collectFiles(inbox);
  expect(String(await file.readBytes())).toBe(CONTENT_URI);
  expect(native.sharedPayloads).toEqual([]);
});

test.each([
  ['ios', SHARE_URL],
  ['android', 'shiftscheduler://week'],
])('on %s, %s is no file', async (platform, initialUrl) => {
  expect(await collectFiles(launchInbox(platform, { initialUrl }).inbox)).toEqual([]);
});

test.each([
  ['ios', INBOX_URI, [INBOX_URI]],
  ['ios', 'file:///private/var/mobile/App/Documents/SQLite/schedule.db', []],
  ['ios', 'file:///private/var/mobile/App/Documents/Inbox/..%2FSQLite%2Fschedule.db', []],
  ['android', CONTENT_URI, []],
])('on %s, discarding %s deletes %j', async (platform, initialUrl, expectedUris) => {
  const { inbox, native } = launchInbox(platform, { initialUrl });
  const [file] = await collectFiles(inbox);
  await file.discard();
  expect(native.deletedUris).toEqual(expectedUris);
});

test('discarding a picked file deletes its copy in the cache', async () => {
  const uri = 'file:///cache/DocumentPicker/1.roster';
  const { inbox, native } = launchInbox('android', { pickedAssets: [{ uri, name: 'week.roster' }] });
  await (await inbox.pickFile()).discard();
  expect(native.deletedUris).toEqual([uri]);
});

test('a cancelled picker gives null', async () => {
  expect(await launchInbox('android').inbox.pickFile()).toBeNull();
});
