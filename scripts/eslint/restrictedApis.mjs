const HERMES_MESSAGE = 'Hermes does not implement this API, although Node and browsers do.';

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'fromBase64' },
  { property: 'toBase64' },
  { property: 'getRandomValues' },
  { property: 'formatToParts' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Promise', property: 'withResolvers' },
  ...['RelativeTimeFormat', 'Segmenter', 'DisplayNames', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((api) => ({ ...api, message: HERMES_MESSAGE }));

const RESTRICTED_SYNTAX = [
  {
    selector: 'Property[key.name=/^(notation|signDisplay)$/]',
    message: 'Hermes on iOS ignores this Intl.NumberFormat option.',
  },
  {
    selector: 'JSXAttribute[name.name="selectable"]',
    message: 'Selectable text reaches the clipboard without ClipboardGuard.',
  },
];

const UI_SYNTAX = [
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
    message: 'Take colours from the theme.',
  },
  {
    selector:
      'MemberExpression[property.name="clipboard"], ObjectPattern > Property[key.name="clipboard"]',
    message: 'Copy through useCopyText.',
  },
];

export const restrictedApis = [
  {
    files: ['{src,mobile,wear}/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES,
        { object: 'Math', property: 'random', message: 'Use Crypto.getRandomBytes.' },
        {
          property: 'localeCompare',
          message: 'It builds a collator per call: reuse an Intl.Collator.',
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'TextDecoder', message: 'Use Crypto.decodeUtf8.' },
        ...['Buffer', 'navigator', 'window', 'document'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network requests.',
        })),
      ],
    },
  },
  {
    files: ['mobile/{navigation,screens,components,hooks,state}/**/*.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, ...UI_SYNTAX] },
  },
];
