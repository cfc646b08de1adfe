import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { mergeClassNames } from '@/components/mergeClassNames';
import { pointerEventStyles } from '@/components/pointerEventStyles';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { dismissToast, type Toast } from '@/components/toasts';
import { useAnnouncement } from '@/components/useAnnouncement';
import { colors } from '@/theme/colors';
import { shadows } from '@/theme/layout';
import { OVERLAY_EXIT_DURATION_MS, OVERLAY_SPRING } from '@/theme/motion';

const TONES = {
  info: { icon: Info, color: colors.info, fill: 'none' },
  success: { icon: CircleCheck, color: colors.primaryText, fill: 'none' },
  error: { icon: CircleAlert, color: colors.danger, fill: 'none' },
  star: { icon: Star, color: colors.star, fill: colors.star },
} as const;

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

function getDurationMs({ durationMs, action, onPress, tone }: Toast): number {
  return (
    durationMs ?? (action || onPress || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS)
  );
}

export function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { id, message, detail, tone = 'info', action, onPress } = toast;
  const { icon: Icon, ...iconProps } = TONES[tone];
  const durationMs = getDurationMs(toast);
  const hasCloseButton = durationMs > SHORT_DURATION_MS;
  const progress = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: 16 * (1 - progress.get()) }],
  }));

  useAnnouncement(detail ? `${message}. ${detail}` : message);

  useEffect(() => {
    progress.set(withSpring(1, OVERLAY_SPRING));
    const timers = [
      setTimeout(
        () => progress.set(withTiming(0, { duration: OVERLAY_EXIT_DURATION_MS })),
        durationMs,
      ),
      setTimeout(() => dismissToast(id), durationMs + OVERLAY_EXIT_DURATION_MS),
    ];
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [id, durationMs, progress]);

  function dismissAndRun(callback: () => void): void {
    dismissToast(id);
    callback();
  }

  const content = (
    <View
      className={mergeClassNames(
        'pointer-events-none min-h-12 shrink flex-row items-center gap-2.5 px-4 py-2.5',
        hasCloseButton && 'pr-1',
      )}
    >
      {/* Beside two buttons, the icon would leave too little width for the text. */}
      {!action && (
        <View>
          <Icon size={20} {...iconProps} />
        </View>
      )}
      <View className="shrink">
        <Text weight="semibold" className="text-[14px] leading-[19px]">
          {message}
        </Text>
        {detail ? (
          <Text variant="footnote" color="secondary" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );

  return (
    <Animated.View pointerEvents="box-none" style={[{ maxWidth: '100%' }, slideStyle]}>
      <View
        role="status"
        className="flex-row items-center rounded-card border border-border-strong bg-surface-raised"
        style={[pointerEventStyles.boxNone, { boxShadow: shadows.raised }]}
      >
        {onPress ? (
          <PressableScale
            aria-label={message}
            className="shrink"
            onPress={() => dismissAndRun(onPress)}
          >
            {content}
          </PressableScale>
        ) : (
          content
        )}
        {action && (
          <Button
            label={action.label}
            variant="text"
            size="medium"
            className="px-2"
            onPress={() => dismissAndRun(action.onPress)}
          />
        )}
        {hasCloseButton && (
          <IconButton
            icon={X}
            label="Close notice"
            variant="muted"
            size="small"
            className="mr-1.5"
            onPress={() => dismissToast(id)}
          />
        )}
      </View>
    </Animated.View>
  );
}
