import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mergeClassNames } from './mergeClassNames';
import { TEXT_COLORS, type TextColor } from './textColors';

const VARIANT_CLASS_NAMES = {
  display: 'font-inter-extrabold text-[36px] leading-[42px] tracking-[-1.2px]',
  title: 'font-inter-extrabold text-[30px] leading-[36px] tracking-[-0.9px]',
  heading: 'font-inter-extrabold text-[24px] leading-[30px] tracking-[-0.6px]',
  section: 'font-inter-extrabold text-[20px] leading-[26px] tracking-[-0.4px]',
  headline: 'font-inter-bold text-[16px] leading-[22px]',
  label: 'font-inter-bold text-[15px] leading-[20px]',
  bodyLarge: 'font-inter-regular text-[16px] leading-[23px]',
  body: 'font-inter-regular text-[15px] leading-[22px]',
  caption: 'font-inter-regular text-[13px] leading-[18px]',
  footnote: 'font-inter-regular text-[12px] leading-[16px]',
  overline: 'font-inter-bold text-[11px] uppercase leading-[16px] tracking-[1.1px]',
} as const;

const WEIGHT_CLASS_NAMES = {
  regular: 'font-inter-regular',
  semibold: 'font-inter-semibold',
  bold: 'font-inter-bold',
  extrabold: 'font-inter-extrabold',
} as const;

export const MAX_FONT_SCALE = 2;

type TextVariant = keyof typeof VARIANT_CLASS_NAMES;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  weight?: keyof typeof WEIGHT_CLASS_NAMES;
}

export function Text({
  variant = 'body',
  color = 'default',
  weight,
  className,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClassNames(
        VARIANT_CLASS_NAMES[variant],
        TEXT_COLORS[color].className,
        weight && WEIGHT_CLASS_NAMES[weight],
        className,
      )}
      {...textProps}
    />
  );
}
