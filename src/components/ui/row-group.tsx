import { Children, type ReactNode } from 'react';
import { View } from 'tamagui';

import { Card } from './card';

/** Rows in one rounded card, with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card py={2} gap={0}>
      {Children.map(children, (row, index) => (
        <View borderTopWidth={index === 0 ? 0 : 1} borderColor="$well">
          {row}
        </View>
      ))}
    </Card>
  );
}
