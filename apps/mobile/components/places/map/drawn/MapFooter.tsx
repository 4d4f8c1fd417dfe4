import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { paletteStyles } from '@/theme/styles';
import { radius, space } from '@/theme/tokens';
import type { Viewport } from '../geometry/camera';
import type { Box } from '../geometry/labels';
import { scaleBar } from '../geometry/scale';

interface Props {
  view: Viewport;
  coveredBottom: number;
  streetsCredit?: string;
  hint?: string;
}

const HEIGHT = 32;

/** The strip that the footer covers. */
export function footerBox({ width, height }: Viewport, coveredBottom: number): Box {
  return { x: width / 2, y: height - coveredBottom - HEIGHT / 2, width, height: HEIGHT };
}

/** The scale bar and the credits that the data's licences ask for. */
export function MapFooter({ view, coveredBottom, streetsCredit, hint }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { metres, width } = scaleBar(view);
  const backing = streetsCredit !== undefined && styles.backing;
  return (
    <View style={[styles.footer, { bottom: coveredBottom + space.sm }]}>
      {hint !== undefined && (
        <Text role="status" variant="caption" centred style={styles.hint}>
          {hint}
        </Text>
      )}
      <View style={styles.line}>
        <View style={backing}>
          <Text variant="caption" colour="secondary" allowFontScaling={false}>
            {metres < 1000
              ? t('places.map.metres', { metres })
              : t('common.km', { km: metres / 1000 })}
          </Text>
          <View style={[styles.bar, { width }]} />
        </View>
        <Text
          variant="caption"
          colour="secondary"
          allowFontScaling={false}
          style={[styles.credit, backing]}
        >
          {[streetsCredit, t('places.map.credit')].filter(Boolean).join('\n')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  footer: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    gap: space.xs,
    pointerEvents: 'none',
  },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  credit: { flexShrink: 1, textAlign: 'right' },
  backing: {
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: space.xs,
    backgroundColor: palette.mapGround,
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: palette.secondary },
  hint: {
    alignSelf: 'center',
    padding: space.sm,
    borderRadius: radius.tile,
    backgroundColor: palette.raised,
  },
}));
