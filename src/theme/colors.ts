/** Semantic colours. Tailwind exposes each one in kebab case: `bg-surface-raised`. */
export const colors = {
  background: '#09090b',
  surface: '#18181b',
  surfaceRaised: '#27272a',
  surfaceSelected: '#3f3f46',
  border: '#27272a',
  borderStrong: '#3f3f46',
  text: '#ffffff',
  textSecondary: '#d4d4d8',
  textMuted: '#a1a1aa',
  primary: '#10b981',
  onPrimary: '#09090b',
  primaryText: '#34d399',
  ownMessageBackground: '#047857',
  ownMessageMuted: '#d1fae5',
  star: '#fbbf24',
  warning: '#fbbf24',
  danger: '#f87171',
  info: '#a5b4fc',
  scrim: '#000000',
} as const;

/** Start colours of the header gradients, which all end in `colors.background`. */
export const headerGradientColors = {
  indigo: '#15143a',
  forest: '#06281e',
  emerald: '#064e3b',
} as const;

export type HeaderGradient = keyof typeof headerGradientColors;
