import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { mergeClassNames } from './mergeClassNames';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  className?: string;
  children: ReactNode;
}

export function ListGroup({ title, className, children }: ListGroupProps): ReactElement {
  return (
    <View className={mergeClassNames('gap-2', className)}>
      {title ? (
        <Text role="heading" variant="overline" color="muted" className="px-1">
          {title}
        </Text>
      ) : null}
      <Card className="py-1">{children}</Card>
    </View>
  );
}
