import { useRef, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { MenuItem } from '@/hooks/ui/menu-item';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  visible: boolean;
  onClose: () => void;
  items: MenuItem[];
}

export function MenuSheet({ items, ...sheet }: Props): ReactNode {
  const chosen = useRef<MenuItem>(undefined);

  function runChosen(): void {
    chosen.current?.onPress();
    chosen.current = undefined;
  }

  function choose(item: MenuItem): void {
    chosen.current = item;
    sheet.onClose();
    // iOS cannot present a picker or an alert while a modal is still leaving.
    if (Platform.OS !== 'ios') runChosen();
  }

  return (
    <Sheet {...sheet} onDismiss={runChosen}>
      <RowGroup>
        {items.map((item) => (
          <Row
            key={item.label}
            label={item.label}
            icon={item.icon}
            kind={item.danger ? 'danger' : 'action'}
            onPress={() => choose(item)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
