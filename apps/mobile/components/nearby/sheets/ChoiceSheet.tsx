import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/ui/use-has-large-text';
import { size, space } from '@/theme/tokens';

interface Props<Value> {
  title: string;
  options: { value: Value; label: string; detail: string; leading?: ReactNode }[];
  value: Value;
  onChoose: (value: Value) => void;
  onClose: () => void;
}

/** One choice among a few that each need a line of explanation. Choosing closes it. */
export function ChoiceSheet<Value extends string | null>({
  title,
  options,
  value: chosen,
  onChoose,
  onClose,
}: Props<Value>): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Sheet visible title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {options.map(({ value, label, detail, leading }) => (
            <Tappable
              key={String(value)}
              role="radio"
              aria-label={`${label}, ${detail}`}
              aria-checked={value === chosen}
              onPress={() => {
                onChoose(value);
                onClose();
              }}
              style={styles.option}
            >
              {!hasLargeText && leading}
              <View style={styles.words}>
                <Text strong={value === chosen}>{label}</Text>
                <Text variant="footnote" colour="secondary">
                  {detail}
                </Text>
              </View>
              <View style={styles.tick}>
                {value === chosen && <Icon name="checkmark" colour="blue" />}
              </View>
            </Tappable>
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.field,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
  tick: { minWidth: space.xl },
});
