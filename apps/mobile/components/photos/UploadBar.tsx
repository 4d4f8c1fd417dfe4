import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { paletteStyles } from '@/theme/styles';
import { radius } from '@/theme/tokens';

interface Props {
  label: string;
  /** From 0 to 1. */
  progress: number;
  style?: StyleProp<ViewStyle>;
}

/** Progress that can be read on top of any photo. */
export function UploadBar({ label, progress, style }: Props): ReactNode {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  track: {
    padding: 2,
    borderRadius: radius.full,
    backgroundColor: palette.scrim,
    pointerEvents: 'none',
  },
  done: { height: 4, minWidth: 4, borderRadius: radius.full, backgroundColor: palette.white },
}));
