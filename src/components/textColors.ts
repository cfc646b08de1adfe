import { colors } from '@/theme/colors';

/** Each text colour as a class name, and as a value for an icon beside the text. */
export const TEXT_COLORS = {
  default: { className: 'text-text', value: colors.text },
  secondary: { className: 'text-text-secondary', value: colors.textSecondary },
  muted: { className: 'text-text-muted', value: colors.textMuted },
  primary: { className: 'text-primary-text', value: colors.primaryText },
  onPrimary: { className: 'text-on-primary', value: colors.onPrimary },
  ownMessageMuted: { className: 'text-own-message-muted', value: colors.ownMessageMuted },
  star: { className: 'text-star', value: colors.star },
  warning: { className: 'text-warning', value: colors.warning },
  danger: { className: 'text-danger', value: colors.danger },
  info: { className: 'text-info', value: colors.info },
} as const;

export type TextColor = keyof typeof TEXT_COLORS;
