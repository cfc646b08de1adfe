const path = require('node:path');

const { PHONE_FILES, TEST_FILES } = require('./filePatterns');

/** A feature imports only features of earlier layers. */
const FEATURE_LAYERS = [
  ['auth'],
  ['blocking', 'moderation', 'location', 'info'],
  ['notifications', 'books', 'venues', 'deletion', 'data-download'],
  ['reading-list'],
  ['book-search', 'reviews'],
  ['rooms'],
  ['events'],
  ['clubs'],
  ['chat'],
  ['journal'],
  ['book-detail', 'social', 'library-import', 'statistics'],
  ['discover'],
  ['home', 'profile'],
];

const featureZones = FEATURE_LAYERS.flatMap((layer, layerIndex) =>
  layer.map((feature) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature, ...FEATURE_LAYERS.slice(0, layerIndex).flat()],
    message: 'A feature imports only features of earlier layers; see FEATURE_LAYERS.',
  })),
);

const directoryZones = [
  {
    target: ['index.tsx', 'src', 'domain', 'functions', 'scripts'],
    from: ['dev', 'tests', 'benchmarks'],
    message: 'A release must build without dev/, tests/ and benchmarks/.',
  },
  {
    target: ['domain', 'functions'],
    from: 'src',
    message: 'The app and the functions share code only through domain/.',
  },
  {
    target: ['domain', 'src'],
    from: 'functions',
    message: 'The app and the functions share code only through domain/.',
  },
  {
    target: ['src/components', 'src/lib', 'src/services', 'src/theme'],
    from: ['src/app', 'src/features'],
    message: 'Shared code knows no feature.',
  },
];

const packageIndexes = {
  regex: '^(lucide-react-native(/icons)?|date-fns)$',
  allowTypeImports: true,
  message: 'Import by path, such as date-fns/format: Metro bundles all of a package index.',
};
const firebaseClient = {
  regex: '^@?firebase(/|$)',
  allowTypeImports: true,
  message: 'Only api files, src/lib and src/services import Firebase.',
};
const serverPackages = {
  regex: '^(node:|firebase-admin|firebase-functions)',
  message: 'This code runs on a phone.',
};
const userInterfacePackages = {
  regex: '^(react|react-native|expo(-.+)?)(/|$)',
  message: 'domain/ also runs in Cloud Functions.',
};

function restrictPackages(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [packageIndexes, serverPackages, ...patterns] },
      ],
    },
  };
}

module.exports = [
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: path.join(__dirname, '../..'), zones: [...directoryZones, ...featureZones] },
      ],
    },
  },
  // For a file that matches several of these, the last one applies.
  restrictPackages(PHONE_FILES, [firebaseClient]),
  restrictPackages(['src/{lib,services}/**', 'src/features/*/{api.ts,api/**}'], []),
  restrictPackages(['domain/src/**'], [firebaseClient, userInterfacePackages]),
];
