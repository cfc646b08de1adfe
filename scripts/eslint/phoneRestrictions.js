const { PHONE_FILES, TEST_FILES } = require('./filePatterns');

// Tests run in Node, which has all of these, so only the linter notices them.
const missingHermesApis = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'crypto' },
].map((api) => ({ ...api, message: 'Hermes does not implement this API.' }));

const browserBranch = {
  selector: ":matches(BinaryExpression, SwitchCase) > Literal[value='web']",
  message: 'Browser behaviour belongs in dev/ and arrives through Services.',
};

const COLOR_PATTERN = String.raw`/(^|[\s\[])#([0-9a-f]{3}|[0-9a-f]{6}|[0-9a-f]{8})\b|\b(rgb|hsl)a?\(\s*\d/i`;
const colorLiteral = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Colour literals belong in src/theme.',
};

const controlWithoutRole = {
  selector:
    'JSXOpeningElement[name.name=/^(Pressable|Touchable(Opacity|Highlight|WithoutFeedback))$/]' +
    ':not(:has(JSXSpreadAttribute, JSXAttribute[name.name=/^(role|aria-hidden|accessible)$/]))',
  message: 'A control needs a `role`, or `aria-hidden` if screen readers should skip it.',
};

module.exports = [
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...missingHermesApis],
      'no-restricted-syntax': ['error', browserBranch, colorLiteral, controlWithoutRole],
    },
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', browserBranch] } },
];
