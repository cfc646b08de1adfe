const TEST_FILES = ['tests/**', 'scripts/screenshots/**', '**/*.test.{ts,tsx}'];

/** The code that Hermes runs in a release. */
const PHONE_FILES = ['index.tsx', 'src/**/*.{ts,tsx}', 'domain/src/**/*.ts'];

module.exports = { PHONE_FILES, TEST_FILES };
