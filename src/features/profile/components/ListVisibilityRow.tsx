import { LIST_VISIBILITIES, type ListVisibility } from '@inkgrove/domain';
import Eye from 'lucide-react-native/icons/eye';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';

import { LIST_VISIBILITY_OPTIONS } from '../listVisibilities';

interface ListVisibilityRowProps {
  value: ListVisibility;
  isAnonymous: boolean;
  onChange: (value: ListVisibility) => void;
}

export function ListVisibilityRow({
  value,
  isAnonymous,
  onChange,
}: ListVisibilityRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={Eye}
        title="List visibility"
        subtitle={
          isAnonymous ? 'Only you, until you link an account' : LIST_VISIBILITY_OPTIONS[value].title
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Who can see your list?"
        subtitle="This covers your books, progress, ratings and reviews."
      >
        <View role="radiogroup" aria-label="Who can see your list?" className="gap-1">
          {LIST_VISIBILITIES.map((visibility) => (
            <RadioRow
              key={visibility}
              {...LIST_VISIBILITY_OPTIONS[visibility]}
              isSelected={visibility === value}
              onSelect={() => {
                setIsSheetOpen(false);
                onChange(visibility);
              }}
            />
          ))}
        </View>
        {isAnonymous && (
          <Notice
            message="This applies once you link an account. Until then, nobody else sees your list."
            className="mt-3"
          />
        )}
      </Sheet>
    </>
  );
}
