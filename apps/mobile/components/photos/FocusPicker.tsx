import type { CoverFocus } from '@dos/core/api/dogs';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Photo } from '@/components/ui/Photo';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { clampFraction } from '@/lib/device/images/geometry';
import { paletteStyles } from '@/theme/styles';
import { radius, shadow } from '@/theme/tokens';

const TALLEST = 280;
const RING = 56;
const STEP = 0.1;

const NUDGES = [
  { name: 'left', icon: 'arrow-back', x: -STEP, y: 0 },
  { name: 'up', icon: 'arrow-up', x: 0, y: -STEP },
  { name: 'down', icon: 'arrow-down', x: 0, y: STEP },
  { name: 'right', icon: 'arrow-forward', x: STEP, y: 0 },
] as const;

interface Props {
  url: string;
  focus: CoverFocus;
  onChange: (focus: CoverFocus) => void;
}

/** The whole photo with a ring to tap or drag into place, above the crops that result. */
export function FocusPicker({ url, focus, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const [box, setBox] = useState({ width: 1, height: 1 });
  const corner = useRef({ x: 0, y: 0 });

  function moveTo(x: number, y: number): void {
    const toHundredths = (value: number): number => Math.round(clampFraction(value) * 100) / 100;
    onChange({ x: toHundredths(x), y: toHundredths(y) });
  }

  function follow({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    moveTo((pageX - corner.current.x) / box.width, (pageY - corner.current.y) / box.height);
  }

  function grip(event: GestureResponderEvent): boolean {
    // Later in the drag, Android measures `locationX` in whichever view is under the finger.
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    corner.current = { x: pageX - locationX, y: pageY - locationY };
    follow(event);
    // Tells Android that the sheet must not take the drag over as a scroll.
    return true;
  }

  return (
    <Stack style={styles.picker}>
      <View
        role="img"
        aria-label={t('photos.focus.area')}
        onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={grip}
        onResponderMove={follow}
        style={[styles.area, { aspectRatio, maxWidth: TALLEST * aspectRatio }]}
      >
        <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
          <Photo
            url={url}
            size="card"
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.ring, { left: `${focus.x * 100}%`, top: `${focus.y * 100}%` }]} />
        </View>
      </View>
      <Text variant="footnote" colour="secondary" centred>
        {t('photos.focus.hint')}
      </Text>
      <Inline wrap style={styles.controls}>
        <Photo url={url} size="card" focus={focus} style={styles.cardCrop} />
        <Photo url={url} size="card" focus={focus} style={styles.roundCrop} />
        <Inline style={styles.nudges}>
          {NUDGES.map(({ name, icon, x, y }) => (
            <IconButton
              key={name}
              icon={icon}
              ground="fill"
              repeatable
              label={t(`photos.focus.${name}`)}
              onPress={() => moveTo(focus.x + x, focus.y + y)}
            />
          ))}
        </Inline>
      </Inline>
    </Stack>
  );
}

const useStyles = paletteStyles((palette) => ({
  picker: { alignItems: 'center' },
  area: { width: '100%', overflow: 'hidden', borderRadius: radius.field },
  untouchable: { pointerEvents: 'none' },
  ring: {
    position: 'absolute',
    width: RING,
    height: RING,
    marginLeft: -RING / 2,
    marginTop: -RING / 2,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: palette.white,
    boxShadow: `0 0 0 1px ${palette.scrim}, ${shadow.floating}`,
  },
  controls: { justifyContent: 'center' },
  cardCrop: { width: 80, height: 60, borderRadius: radius.tile },
  roundCrop: { width: 60, height: 60, borderRadius: radius.full },
  nudges: { columnGap: 0 },
}));
