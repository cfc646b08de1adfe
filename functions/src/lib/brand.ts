// The parts of the app's theme that mails and web pages use. brand.test.ts keeps them equal.

export const COLORS = {
  background: '#09090b',
  surface: '#18181b',
  border: '#27272a',
  borderStrong: '#3f3f46',
  primary: '#10b981',
  primaryText: '#34d399',
  text: '#ffffff',
  textSecondary: '#d4d4d8',
  textMuted: '#a1a1aa',
  headerGradient: '#064e3b',
};

export const FONT_FAMILY = "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

/** The mark, as filled paths in a 100 × 100 view box. */
export const LOGO_PATHS = {
  book: 'M47.6 72C39 63.5 27 61 15.5 62.4Q13 62.7 13 65.2V77Q13 79.6 15.6 79.3C27 78.2 39 80.5 47.6 87Z M52.4 72C61 63.5 73 61 84.5 62.4Q87 62.7 87 65.2V77Q87 79.6 84.4 79.3C73 78.2 61 80.5 52.4 87Z M8 85C23 81.5 39 84 50 92C61 84 77 81.5 92 85A2.2 2.2 0 0 1 91.2 89.3C77 86.5 63 89 52 95.8Q50 97 48 95.8C37 89 23 86.5 8.8 89.3A2.2 2.2 0 0 1 8 85Z',
  sprout:
    'M47.6 66V53.5C33 55 22.5 46 22 28.5C36 27.5 45.5 33.5 48.4 43.5C47 20 59 7.5 80 7C81 28 71.5 41.5 54.2 42.5C53 46 52.4 50 52.4 54V66L50 68.4Z',
  veins:
    'M54 41.5C56.5 32 62 24 70 17.5C60.5 22.5 54.5 31 52 41Z M46.5 51C43 44.5 38 39.5 31 36C36.5 41 41 46 44.5 52Z',
};
