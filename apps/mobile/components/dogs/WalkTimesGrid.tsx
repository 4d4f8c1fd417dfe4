import {
  TIMES_OF_DAY,
  WALK_DAYS,
  type TimeOfDay,
  type WalkDay,
  type WalkTime,
} from '@dos/core/dogs/routine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { toggled } from '@/lib/toggled';
import type { IconName } from '@/theme/icons';
import { usePalette } from '@/theme/styles';
import { radius, space, type Colour } from '@/theme/tokens';

const ICONS = {
  early: 'alarm',
  morning: 'partly-sunny',
  afternoon: 'sunny',
  evening: 'moon',
} satisfies Record<TimeOfDay, IconName>;

const LOOKS = {
  offered: { ground: 'fill', ink: 'text' },
  chosen: { ground: 'solidBlue', ink: 'white' },
  unused: { ground: 'card', ink: 'secondary' },
  usual: { ground: 'blueTint', ink: 'blue' },
  shared: { ground: 'greenTint', ink: 'green' },
} satisfies Record<string, { ground: Colour; ink: Colour }>;

/** A day wraps as two and two when its four tiles do not fit on one line. */
const HALVES = [TIMES_OF_DAY.slice(0, 2), TIMES_OF_DAY.slice(2)];

interface Props {
  value: readonly WalkTime[];
  /** Makes it a control. Without it the grid is a picture, and the caller says it in words. */
  onChange?: (times: WalkTime[]) => void;
  shared?: readonly WalkTime[];
}

export function WalkTimesGrid({ value, onChange, shared = [] }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  function lookOf(slot: WalkTime): keyof typeof LOOKS {
    if (onChange) return value.includes(slot) ? 'chosen' : 'offered';
    if (shared.includes(slot)) return 'shared';
    return value.includes(slot) ? 'usual' : 'unused';
  }

  function tile(day: WalkDay, time: TimeOfDay): ReactNode {
    const slot = `${day}-${time}` as const;
    const isOn = value.includes(slot);
    const look = lookOf(slot);
    const { ground, ink } = LOOKS[look];
    const label = t(`dogs.walks.time.${time}`);
    const style = [
      styles.tile,
      { backgroundColor: palette[ground] },
      look === 'unused' && { borderColor: palette.separator },
    ];
    const icon = isOn ? ICONS[time] : (`${ICONS[time]}-outline` as const);
    const face = (
      <>
        <Icon name={look === 'shared' ? 'checkmark-circle' : icon} colour={ink} />
        <Text variant="caption" colour={ink} centred style={styles.label}>
          {label}
        </Text>
      </>
    );
    return onChange ? (
      <Tappable
        key={slot}
        role="checkbox"
        aria-label={t('dogs.walks.slot', { day: t(`dogs.walks.day.${day}`), time: label })}
        aria-checked={isOn}
        onPress={() => onChange(toggled(value, slot))}
        style={style}
      >
        {face}
      </Tappable>
    ) : (
      <View key={slot} style={style}>
        {face}
      </View>
    );
  }

  return (
    <Stack aria-hidden={!onChange}>
      {WALK_DAYS.map((day) => (
        <Stack key={day} gap="sm">
          <Text variant="footnote" strong>
            {t(`dogs.walks.day.${day}`)}
          </Text>
          <View style={styles.day}>
            {HALVES.map((times) => (
              <View key={times.join()} style={styles.half}>
                {times.map((time) => tile(day, time))}
              </View>
            ))}
          </View>
        </Stack>
      ))}
    </Stack>
  );
}

const GAP = 6;
/** Fits the longest label at the usual text size, so that the tiles come out equal. */
const LABEL_WIDTH = 58;

const styles = StyleSheet.create({
  day: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  half: { flexGrow: 1, flexDirection: 'row', gap: GAP },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { minWidth: LABEL_WIDTH },
});
