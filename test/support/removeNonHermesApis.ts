// Node has these APIs and Hermes does not. Without them, code that needs one fails here as on a phone.
const NON_HERMES_APIS = [
  [Intl, ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter']],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
] as const;

for (const [owner, propertyNames] of NON_HERMES_APIS) {
  for (const propertyName of propertyNames) Reflect.deleteProperty(owner, propertyName);
}

// The reverse case: React Native defines `self`, and joi's browser build reads it on import.
globalThis.self ??= globalThis;
