import { findBundleProblems } from './findBundleProblems';

const STYLES_SOURCE = '/node_modules/react-native-css-interop/.cache/ios.js';

test('a bundle with styles and only production modules has no problem', () => {
  const sourceMap = {
    sources: [STYLES_SOURCE, '/node_modules/library/dev/index.js'],
    sourcesContent: ['{"bg-surface":{}}', null],
  };

  expect(findBundleProblems(sourceMap)).toEqual([]);
});

test('a module from dev/ is reported', () => {
  const sourceMap = {
    sources: [STYLES_SOURCE, '/dev/devConfig.ts'],
    sourcesContent: ['{"bg-surface":{}}', ''],
  };

  expect(findBundleProblems(sourceMap)).toEqual([
    'contains the development module /dev/devConfig.ts',
  ]);
});

test('a class name in a component does not count as a compiled style', () => {
  const sourceMap = {
    sources: [STYLES_SOURCE, '/src/components/Card.tsx'],
    sourcesContent: ['', '<View className="bg-surface" />'],
  };

  expect(findBundleProblems(sourceMap)).toEqual(['has no compiled style for the class bg-surface']);
});
