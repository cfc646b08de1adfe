import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ComponentProps, type ReactElement, useState } from 'react';

import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { SheetAction } from './SheetAction';

interface OptionsMenuProps {
  /** The sheet's accessible name. */
  label: string;
  buttonLabel?: string;
  variant?: ComponentProps<typeof IconButton>['variant'];
  actions: ComponentProps<typeof SheetAction>[];
  isLoading?: boolean;
}

export function OptionsMenu({
  label,
  buttonLabel = 'More options',
  variant,
  actions,
  isLoading,
}: OptionsMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={buttonLabel}
        variant={variant}
        isLoading={isLoading}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} label={label} onClose={() => setIsOpen(false)}>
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
