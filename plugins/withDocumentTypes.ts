import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withPlugins } from 'expo/config-plugins';

const ROSTER_MIME_TYPE = 'application/vnd.shiftscheduler.roster+json';
const ROSTER_TYPE_IDENTIFIER = 'app.shiftscheduler.roster';

/** Chat apps hand over a file of an unknown type as `application/octet-stream`, without its name. */
const INCOMING_MIME_TYPES = [
  ROSTER_MIME_TYPE,
  'application/octet-stream',
  'application/json',
  'text/csv',
  'text/comma-separated-values',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** Two filters, because Android combines all `data` elements of one filter into a single condition. */
const ANDROID_INTENT_FILTERS: NonNullable<ExpoConfig['android']>['intentFilters'] = [
  {
    action: 'VIEW',
    category: ['DEFAULT'],
    data: [{ scheme: 'content' }, ...INCOMING_MIME_TYPES.map((mimeType) => ({ mimeType }))],
  },
  {
    action: 'VIEW',
    category: ['DEFAULT'],
    data: [
      { scheme: 'content', host: '*', mimeType: '*/*' },
      { pathPattern: '.*\\\\.roster' },
      // From Android 12 this also matches a path with an earlier dot, which the pattern does not.
      { pathSuffix: '.roster' },
    ],
  },
];

const IOS_DOCUMENT_ENTRIES = {
  UTExportedTypeDeclarations: [
    {
      UTTypeIdentifier: ROSTER_TYPE_IDENTIFIER,
      UTTypeDescription: 'Roster',
      UTTypeConformsTo: ['public.data', 'public.content'],
      UTTypeTagSpecification: {
        'public.filename-extension': ['roster'],
        'public.mime-type': [ROSTER_MIME_TYPE],
      },
    },
  ],
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'Roster',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Owner',
      LSItemContentTypes: [ROSTER_TYPE_IDENTIFIER],
    },
    {
      CFBundleTypeName: 'Spreadsheet',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: ['public.comma-separated-values-text', 'org.openxmlformats.spreadsheetml.sheet'],
    },
  ],
  // iOS then hands over a copy. A file opened in place has a security-scoped URL that JavaScript cannot read.
  LSSupportsOpeningDocumentsInPlace: false,
};

/** Offers the app in "Open with" for rosters and spreadsheets, and on Android in "Share to" as well. */
const withDocumentTypes: ConfigPlugin = (config) =>
  withPlugins(
    {
      ...config,
      android: { ...config.android, intentFilters: ANDROID_INTENT_FILTERS },
      ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...IOS_DOCUMENT_ENTRIES } },
    },
    [['expo-sharing', { android: { enabled: true, singleShareMimeTypes: INCOMING_MIME_TYPES } }]],
  );

export default withDocumentTypes;
