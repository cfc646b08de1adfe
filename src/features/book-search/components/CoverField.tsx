import { MAX_COVER_PHOTO_MEGABYTES } from '@inkgrove/domain';
import { openSettings } from 'expo-linking';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { getCoverFrame } from '@/components/getCoverFrame';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { runInBackground } from '@/lib/reportError';
import { colors } from '@/theme/colors';

import type { CoverError, CoverPicker } from '../hooks/useCoverPicker';

const COVER_ERROR_MESSAGES: Record<CoverError, string> = {
  unsupported_type: 'That file isn’t a JPEG or PNG. Choose another photo.',
  too_large: `That photo is larger than ${MAX_COVER_PHOTO_MEGABYTES} MB. Choose a smaller one.`,
  unreadable: 'That file couldn’t be opened as a photo. Choose another JPEG or PNG.',
  permission_denied:
    'Inkgrove can’t open your photos. Allow access in Settings, or go on without a cover.',
};

const COVER_FRAME = getCoverFrame(132);
/** Larger text would overflow the frame. */
const MAX_LABEL_FONT_SCALE = 1.3;

const SETTINGS_ACTION = {
  label: 'Open Settings',
  onPress: (): void => runInBackground('openSettings', openSettings()),
};

export function CoverField({
  coverUri,
  error,
  isLoading,
  pickCover,
  removeCover,
}: CoverPicker): ReactElement {
  const isCoverShown = coverUri !== null && !isLoading;

  return (
    <View className="gap-3">
      <View className="self-center">
        <PressableScale
          aria-label={coverUri === null ? 'Add a cover' : 'Change cover'}
          aria-busy={isLoading}
          disabled={isLoading}
          onPress={() => void pickCover()}
          className="overflow-hidden bg-surface"
          style={COVER_FRAME}
        >
          {isCoverShown ? (
            <Image
              accessibilityIgnoresInvertColors
              source={{ uri: coverUri }}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <View
              className="items-center justify-center gap-1 border border-dashed border-text-muted/50 p-2"
              style={COVER_FRAME}
            >
              <View className="h-8 justify-center">
                {isLoading ? (
                  <ActivityIndicator aria-hidden color={colors.primaryText} />
                ) : (
                  <ImagePlus size={30} color={colors.primaryText} />
                )}
              </View>
              <Text
                weight="bold"
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                className="text-center text-[14px]"
              >
                Add a cover
              </Text>
              <Text
                variant="footnote"
                color="muted"
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                className="text-center"
              >
                {`JPEG or PNG\nup to ${MAX_COVER_PHOTO_MEGABYTES} MB`}
              </Text>
            </View>
          )}
        </PressableScale>
        {isCoverShown && (
          <IconButton
            icon={X}
            label="Remove cover"
            size="small"
            onPress={removeCover}
            className="absolute right-1.5 top-1.5"
          />
        )}
      </View>
      {error !== null && (
        <Notice
          tone="danger"
          message={COVER_ERROR_MESSAGES[error]}
          action={error === 'permission_denied' ? SETTINGS_ACTION : undefined}
        />
      )}
    </View>
  );
}
