import { mixColors } from './mixColors';

/** Five tones from darkest to lightest. */
export interface CoverPalette {
  base: string;
  shade: string;
  midtone: string;
  accent: string;
  text: string;
}

export function createPalette(base: string, accent: string, text: string): CoverPalette {
  return {
    base,
    shade: mixColors(base, accent, 0.3),
    midtone: mixColors(base, accent, 0.62),
    accent,
    text,
  };
}

export const coverPalettes = {
  cyan: createPalette('#083344', '#06b6d4', '#ecfeff'),
  orange: createPalette('#6c2410', '#f97316', '#ffedd5'),
  rose: createPalette('#4c0519', '#f43f5e', '#ffe4e6'),
  indigo: createPalette('#1e1b4b', '#6d70f5', '#e0e7ff'),
  purple: createPalette('#3b0764', '#a855f7', '#f3e8ff'),
  emerald: createPalette('#053f31', '#10b981', '#d1fae5'),
  gold: createPalette('#422006', '#eab308', '#fef9c3'),
  blue: createPalette('#172554', '#3b82f6', '#dbeafe'),
  pink: createPalette('#500724', '#f472b6', '#fce7f3'),
  lime: createPalette('#1a2e05', '#84cc16', '#ecfccb'),
  crimson: createPalette('#26090c', '#dc2626', '#fee2e2'),
  teal: createPalette('#042f2e', '#2dd4bf', '#fef3c7'),
  slate: createPalette('#172033', '#8ba3c7', '#f8fafc'),
  coral: createPalette('#32124d', '#fb7a6b', '#ffedd5'),
  copper: createPalette('#2f1a12', '#d98a4e', '#fdf0dc'),
  magenta: createPalette('#22104f', '#d946ef', '#fae8ff'),
} as const;

export type CoverPaletteName = keyof typeof coverPalettes;
