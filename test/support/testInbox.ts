/** A `FileInbox`. A file that is opened before the app subscribes is the one that launches it. */
export function createTestInbox() {
  let listener = null;
  let launchFile = null;
  let pickedFile = null;

  const createFile = (bytes, name, overrides) => {
    const file = {
      name,
      sizeBytes: bytes.length,
      isDiscarded: false,
      async readBytes() {
        if (file.isDiscarded) throw new Error(`File "${name}" was discarded`);
        return bytes;
      },
      async discard() {
        file.isDiscarded = true;
      },
      ...overrides,
    };
    return file;
  };

  return {
    async pickFile() {
      const file = pickedFile;
      pickedFile = null;
      return file;
    },
    subscribe(onFile) {
      listener = onFile;
      if (launchFile) void Promise.resolve(launchFile).then(onFile);
      launchFile = null;
      return () => {
        listener = null;
      };
    },
    /** Opens a file from another app. Without `name` it is a nameless stream. */
    openFile(bytes, name = null, overrides = {}) {
      const file = createFile(bytes, name, overrides);
      if (listener) listener(file);
      else launchFile = file;
      return file;
    },
    /** The file that the picker returns next. Without one, the user cancels. */
    setPickedFile(bytes, name) {
      pickedFile = createFile(bytes, name, {});
    },
  };
}
