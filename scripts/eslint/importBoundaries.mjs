const STAND_INS = {
  regex: '^(\\.\\./)+(dev|test|scripts)/',
  message: 'Production code must not import dev/, test/ or scripts/.',
};

const CLIPBOARD = [
  {
    regex: '^expo-clipboard$|^@react-native-clipboard/',
    message: 'Copy through ClipboardGuard; only the clipboard adapter imports a clipboard library.',
  },
  {
    regex: '^react-native$|native/modules/privacy',
    importNames: ['Clipboard', 'secretClipboard'],
    message: 'Copy through ClipboardGuard.',
  },
];

const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon by path: the root import adds every icon to the bundle.',
};

const DEVICE_LIBRARIES = {
  regex:
    '^expo-(?!font$|status-bar$|image$)|^react-native-(quick-crypto|tcp-socket)|^@react-native-async-storage|/netinfo$|native/modules/',
  message: 'Use a port: only mobile/adapters imports device libraries.',
};

const PLATFORM_MODULES = {
  regex:
    '^(@?react|@?expo|node:|@reduxjs|@shopify|lucide)|^(\\.\\./)+(mobile|native|desktop|wear)/',
  message: 'src/ is platform-free: it imports no React, React Native, Expo or Node module.',
};

/** Each directory of mobile/ may import only those that follow it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'state', 'theme', 'locales'];

const PRODUCTION = [STAND_INS, ICON_BARREL, ...CLIPBOARD];

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function forbidDirectories(directories) {
  return {
    regex: `^(\\.\\.?/)+(${directories.join('|')})/`,
    message: `Imports point one way: entry, ${LAYERS.join(', ')}, src.`,
  };
}

export const importBoundaries = [
  restrictImports(['{mobile,native,desktop,wear}/**/*.{ts,tsx}'], PRODUCTION),
  restrictImports(['src/**/*.ts'], [STAND_INS, PLATFORM_MODULES]),
  restrictImports(
    ['mobile/App.tsx'],
    [...PRODUCTION, DEVICE_LIBRARIES, forbidDirectories(['adapters'])],
  ),
  ...LAYERS.map((layer, index) =>
    restrictImports(
      [`mobile/${layer}/**/*.{ts,tsx}`],
      [...PRODUCTION, DEVICE_LIBRARIES, forbidDirectories(['adapters', ...LAYERS.slice(0, index)])],
    ),
  ),
  restrictImports(['mobile/adapters/clipboard.ts'], [STAND_INS]),
];
