import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ComponentProps, type ReactElement, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { SheetAction } from '@/components/SheetAction';

interface EventMenuProps {
  actions: ComponentProps<typeof SheetAction>[];
  isLoading?: boolean;
}

export function EventMenu({ actions, isLoading }: EventMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More options"
        isLoading={isLoading}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} label="Meetup options" onClose={() => setIsOpen(false)}>
        {actions.map((action) => (
          <SheetAction
            key={action.title}
            {...action}
            onPress={() => {
              setIsOpen(false);
              action.onPress();
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
