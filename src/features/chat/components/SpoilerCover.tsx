import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/components/mergeClassNames';
import { Text } from '@/components/Text';
import { colors } from '@/theme/colors';

interface SpoilerCoverProps {
  title: string;
  detail: string;
  className?: string;
}

export function SpoilerCover({ title, detail, className }: SpoilerCoverProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-2.5 rounded-xl border border-dashed border-text/25 px-3 py-2.5',
        className,
      )}
    >
      <View>
        <EyeOff size={20} color={colors.info} />
      </View>
      <View className="shrink">
        <Text weight="bold" className="text-[14px] leading-[20px]">
          {title}
        </Text>
        <Text variant="footnote" color="secondary" className="leading-[18px]">
          {detail}
        </Text>
      </View>
    </View>
  );
}
