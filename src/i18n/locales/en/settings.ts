export const onboarding = {
  title: 'Change the rota by saying it',
  message: 'Speak or type a change, check it, and apply. No account, and it all stays on this phone.',
  /** The illustration shows its result, so a translation keeps the days and hours and uses the two names below. */
  exampleRequest: 'Ana is off Tuesday, Ben works 10 to 6 Wednesday',
  exampleFirstName: 'Ana',
  exampleSecondName: 'Ben',
  modelTitle: 'Download AI model',
  modelMessage: 'It reads your requests, even offline. You can add shifts by hand without it.',
  downloadNow: 'Download now',
  later: 'Later',
  start: 'Get started',
  downloadFailed: 'The AI model didn’t download. Retry in Settings.',
} as const;

export const models = {
  title: 'AI Models',
  description:
    'Turns what you say or type into changes to the rota, in 13 languages. It runs on this phone, with no internet.',
  state: {
    absent: 'Not downloaded',
    downloading: 'Downloading',
    ready: 'Ready',
    failed: 'Download failed',
    turnedOff: 'Turned off',
    crashed: 'Paused',
    unavailable: 'Not available',
  },
  problem: {
    storageFull: 'There isn’t enough free storage. The model needs {{size}}. Make some room, then retry.',
    transferFailed: 'The download didn’t finish. Check your connection, then retry.',
    stalled: 'The download stopped moving. Check your connection, then retry.',
    corrupt:
      'The file arrived damaged, so it was deleted. If this Wi-Fi needs a sign-in, do that first, then retry.',
    interrupted: 'The app closed during the download. Retry, and keep the app open.',
    outdated: 'This version of the app has a new model. Download it to keep using AI.',
  },
  download: 'Download',
  progress: '{{received}} of {{total}}',
  verifying: 'Checking the file…',
  keepOpen: 'Keep the app open until it finishes.',
  crashed:
    'The app closed while it was loading the model, so AI is paused. You can still add shifts by hand.',
  tryAgain: 'Try AI again',
  deleteTitle: 'Delete the AI model?',
  deleteMessage: 'Your rota stays as it is. You’ll need internet to download the model again.',
  useAi: 'Use AI',
  useAiHint: 'Turn it off to add shifts by hand only. A downloaded model stays on this phone.',
  freeStorage: 'Free storage',
  megabytes: '{{value}} MB',
  gigabytes: '{{value}} GB',
  noReleaseTitle: 'No AI model in this version',
  noReleaseMessage:
    'This version of the app was built without a model to download. You can do everything by hand.',
  unsupportedTitle: 'This phone can’t run the AI model',
  unsupportedMessage: 'It needs a 64-bit phone. You can do everything by hand.',
} as const;

export const settings = {
  title: 'Settings',
  language: 'Language',
  weekStart: 'Week starts on',
  timeFormat: 'Time format',
  clock12: '12-hour',
  clock24: '24-hour',
  aiSection: 'AI',
  aiLanguage: 'AI input language',
  auto: 'Auto',
  warningsSection: 'Warnings',
  warningsHint: 'A warning never stops you from saving a shift.',
  minRestHours: 'Minimum rest between shifts',
  maxConsecutiveDays: 'Maximum days in a row',
  maxWeeklyHours: 'Maximum hours a week',
  limitOff: 'Off',
  privacySection: 'Privacy',
  privacyTitle: 'Your data stays on this phone',
  privacyMessage: 'There is no account, tracking or cloud backup. Nothing leaves unless you share it.',
  deleteAll: 'Delete all data',
  deleteAllTitle: 'Delete all data?',
  deleteAllMessage:
    'This erases your team, shifts, settings and the AI model from this phone. It can’t be undone.',
  deleteAllConfirm: 'Delete everything',
  deleteAllFailed: 'Some data couldn’t be deleted. Try again.',
} as const;
