import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, headerGradientColors, type HeaderGradient } from '@/theme/colors';

import { BottomActionBar } from './BottomActionBar';
import { Glow } from './Glow';
import { mergeClassNames } from './mergeClassNames';
import { useBottomInset } from './useBottomInset';

export interface ScreenProps {
  gradient?: HeaderGradient;
  /** A backdrop for detail screens, usually `getCoverPalette(book).accent`. */
  glowColor?: string;
  /** The safe area edges to pad. A tab screen passes `['top']`: the tab bar pads the bottom. */
  edges?: readonly ('top' | 'bottom')[];
  header?: ReactNode;
  /** Rendered in a BottomActionBar, which stays above the keyboard. */
  footer?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Screen({
  gradient,
  glowColor,
  edges = ['top', 'bottom'],
  header,
  footer,
  className,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const safeAreaStyle = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? bottomInset : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View className="flex-1 overflow-hidden bg-background">
      {gradient && (
        <View className="absolute inset-x-0 top-0 h-[360px]">
          <LinearGradient
            colors={[headerGradientColors[gradient], colors.background]}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      {glowColor ? (
        <View className="absolute inset-x-0 top-0 h-[420px]">
          <Glow color={glowColor} />
        </View>
      ) : null}
      {/* Edge-to-edge Android does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className="flex-1" style={safeAreaStyle}>
          {header}
          <View className={mergeClassNames('flex-1', className)}>{children}</View>
          {footer ? <BottomActionBar>{footer}</BottomActionBar> : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
