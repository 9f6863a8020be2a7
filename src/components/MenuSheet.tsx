import type { ReactNode } from 'react';

import { RowGroup } from './Card';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem extends ListRowProps {
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  /** A `false` item is left out, so that an item can depend on a condition. */
  items: (MenuItem | false)[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {items
          .filter(item => item !== false)
          .map((item, index) => (
            <ListRow
              key={index}
              trailing={null}
              {...item}
              onPress={() => {
                onClose();
                item.onPress();
              }}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
