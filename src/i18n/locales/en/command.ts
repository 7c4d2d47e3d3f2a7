export const request = {
  placeholder: 'Tell me the change…',
  send: 'Send',
  clear: 'Clear',
  tooLong: 'Too long: {{length}} of {{limit}} characters. Send it in parts.',
  otherWeek: '{{date}} is in another week',
  /** Why requests cannot be read. Each leads to AI Models. */
  banner: {
    noModel: 'Install a model or add shifts by hand',
    downloading: 'Downloading the AI model… {{percent}}%',
    crashed: 'The AI model didn’t start. Retry or add shifts by hand',
  },
  /** Example requests. Translate them as a manager would say them; names and presets are never inflected. */
  suggestion: {
    shift: '{{name}} works 9 to 5 tomorrow',
    off: '{{name}} is off Friday',
    preset: '{{name}} is on {{preset}} Monday to Wednesday',
    cover: '{{other}} covers for {{name}} on Saturday',
    later: '{{name}} starts an hour later on Thursday',
    swap: '{{name}} and {{other}} swap on Tuesday',
    leave: '{{name}} is on holiday all next week',
  },
} as const;

export const command = {
  title: 'Check the changes',
  transcript: 'Your request',
  editTranscript: 'Edit your request: {{text}}',
  readAgain: 'Read again',
  reading: 'Reading…',
  applyAll: 'Apply all',
  addByHand: 'Add by hand',
  changeCount_one: '{{count}} change',
  changeCount_other: '{{count}} changes',
  questionCount_one: 'Answer {{count}} question to apply',
  questionCount_other: 'Answer {{count}} questions to apply',
  hasErrors: 'Edit or remove the lines with an error to apply',
  nothingToChange: 'Nothing to change',
  unusedPeople: 'Named, but in no change: {{names}}',
  useVisibleWeek: 'Use the week on screen: {{range}}',
  failure: {
    notUnderstood: 'Couldn’t understand. Try rephrasing or add by hand',
    timeout: 'Reading stopped after 20 seconds.',
    tooManyChanges: 'That is too much for one request. Send it in parts.',
    loadFailed: 'The AI model didn’t start. Close other apps and try again, or add by hand.',
    cancelled: 'Reading was interrupted. Try again.',
  },
} as const;

export const line = {
  edit: 'Edit: {{line}}',
  remove: 'Remove: {{line}}',
  editTitle: 'Edit the change',
  reassign: '{{other}} covers for {{name}}',
  exchange: '{{name}} and {{other}} swap',
  otherEmployee: { reassign: 'Covered by', exchange: 'Swaps with' },
  removed: 'Removed',
  maybeRemoved: 'May be removed',
  clearDay: 'Remove the shift',
  fillOpenShift: 'Fill the open shift',
  newPerson: '{{name}} (new)',
  restores: 'Restores {{name}} to the team',
  approximateName: 'You said “{{name}}”',
  instead: '{{value}} instead',
  otherShifts: 'Already that day: {{hours}}',
  coveredBy: 'Cover: {{name}}',
  noEffect: {
    delete: 'There is no shift to remove that day.',
    swap: 'There is no shift to hand over that day.',
    saved: 'Already in the calendar.',
  },
} as const;

export const question = {
  reading: 'Which did you mean?',
  noChange: 'No change',
  moreLines_one: 'and {{count}} more',
  moreLines_other: 'and {{count}} more',
  whichPerson: 'Which {{name}}?',
  unknownPerson: 'Unknown: {{name}}',
  archivedPerson: '{{name}} is archived',
  create: 'Create {{name}}',
  restore: 'Restore {{name}}',
  pickPerson: 'Pick someone',
  day: 'Which day?',
  otherDay: 'Another day',
  hours: 'Which hours?',
  otherHours: 'Other hours',
  whichShift: '{{name}} has more than one shift. Which one?',
  allShifts: 'All of them',
  sharedBy_one: 'Your answer applies to {{count}} line.',
  sharedBy_other: 'Your answer applies to {{count}} lines.',
} as const;

export const voice = {
  start: 'Speak the change',
  stop: 'Stop and read',
  listening: 'Listening…',
  /** `language` is a name such as "English (GB)". */
  onDevice: '{{language}} · stays on this phone',
  openSettings: 'Open Settings',
  unavailableTitle: 'Voice input isn’t available',
  permissionTitle: 'Microphone access is off',
  problem: {
    permissionDenied: 'Allow the microphone in Settings to speak your changes. You can still type them.',
    systemTooOld:
      'Android 12 and older can send speech to a server, so this app doesn’t record there. You can still type.',
    noOnDeviceRecognizer:
      'This phone could send speech to a server, so this app doesn’t record on it. You can still type.',
    languageUnsupported:
      'This phone can’t recognise {{language}} offline. Type instead, or choose another AI input language in Settings.',
    dictationNotSetUp:
      'This phone isn’t set up to recognise {{language}} offline, so nothing was recorded. Turn on dictation for that language in the phone’s keyboard settings, or type instead.',
    noSpeech: 'Didn’t hear anything. Try again.',
    recognizerFailed: 'Speech recognition stopped. Try again, or type.',
  },
  packTitle: 'Download speech for {{language}}?',
  packMessage:
    'The phone needs this language pack to recognise speech offline. It downloads once, and your voice never leaves the phone.',
  download: 'Download',
  packDownloading: 'Downloading. Tap the microphone again when it’s done.',
  packReady: 'Ready. Tap the microphone to speak.',
  packFailed: 'Couldn’t download the language pack. Try again later.',
} as const;
