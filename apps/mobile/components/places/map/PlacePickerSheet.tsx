import type { Place } from '@dos/core/api/places';
import type { Position } from '@dos/core/places/grid';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { space } from '@/theme/tokens';
import { PlacePicker, type PlacePickerProps } from './PlacePicker';

interface Props extends Pick<PlacePickerProps, 'radiusKm'> {
  title: string;
  confirmLabel: string;
  /** The point that is already chosen. */
  value?: Position | null;
  busy?: boolean;
  onConfirm: PlacePickerProps['onChange'];
  onClose: () => void;
  /** Above the search box. */
  children?: ReactNode;
}

/** The picker at full height, where dragging the map cannot scroll a form. Mount it to open it. */
export function PlacePickerSheet({
  title,
  confirmLabel,
  value = null,
  radiusKm,
  busy,
  onConfirm,
  onClose,
  children,
}: Props): ReactNode {
  const [draft, setDraft] = useState<{ position: Position | null; place?: Place }>({
    position: value,
  });
  const { position, place } = draft;
  return (
    <Sheet
      tall
      visible
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={confirmLabel}
          busy={busy}
          disabled={!position}
          onPress={() => position && onConfirm(position, place)}
        />
      }
    >
      <Stack style={styles.content}>
        {children}
        <PlacePicker
          value={position}
          radiusKm={radiusKm}
          onChange={(next, named) => setDraft({ position: next, place: named })}
        />
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: space.lg, paddingBottom: space.md },
});
