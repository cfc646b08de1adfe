import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import type { DialogRequest } from '@/components/dialogs';
import { mergeClassNames } from '@/components/mergeClassNames';
import { Text } from '@/components/Text';
import { colors } from '@/theme/colors';

import { Backdrop } from './Backdrop';
import { useOverlayProgress } from './useOverlayProgress';

const PANEL_SIZE = { width: '100%', maxWidth: 360, maxHeight: '85%' } as const;

export function DialogPanel({ request }: { request: DialogRequest }): ReactElement {
  const {
    title,
    message,
    icon: Icon,
    isDestructive,
    buttons,
    cancelLabel = 'Cancel',
    onCancel,
  } = request;
  const progress = useOverlayProgress();
  const zoomStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.92 + 0.08 * progress.get() }],
  }));

  return (
    <View role="alertdialog" aria-label={title} className="flex-1 items-center justify-center px-6">
      <Backdrop label="Close dialog" onPress={onCancel} />
      <Animated.View style={[PANEL_SIZE, zoomStyle]}>
        <View className="shrink overflow-hidden rounded-sheet border border-border-strong bg-surface">
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-6">
            {Icon && (
              <View
                className={mergeClassNames(
                  'mb-2 h-14 w-14 items-center justify-center self-center rounded-full',
                  isDestructive ? 'bg-danger/15' : 'bg-primary/15',
                )}
              >
                <Icon size={26} color={isDestructive ? colors.danger : colors.primaryText} />
              </View>
            )}
            <Text role="heading" variant="section" className="text-center">
              {title}
            </Text>
            {message ? (
              <Text color="muted" className="text-center">
                {message}
              </Text>
            ) : null}
            <View className="mt-4 gap-2.5">
              {buttons.map((button) => (
                <Button key={button.label} {...button} className="min-h-[50px]" />
              ))}
              <Button
                label={cancelLabel}
                variant="secondary"
                className="min-h-[50px]"
                onPress={onCancel}
              />
            </View>
          </ScrollView>
        </View>
      </Animated.View>
    </View>
  );
}
