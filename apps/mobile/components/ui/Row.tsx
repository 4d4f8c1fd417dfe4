import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasLargeText } from '@/hooks/ui/use-has-large-text';
import type { IconName } from '@/theme/icons';
import { paletteStyles } from '@/theme/styles';
import { radius, size, space } from '@/theme/tokens';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  /** Cuts a longer label off, where the row's height is fixed. */
  labelLines?: number;
  detailLines?: number;
  /** A grey second line. */
  detail?: string;
  /** Grey text at the right. */
  value?: string;
  icon?: IconName;
  /** In place of the icon tile, such as an avatar. */
  leading?: ReactNode;
  /** Controls of its own, beside the tappable part and in place of the chevron. */
  trailing?: ReactNode;
  badge?: number;
  /** `action` and `danger` rows do something rather than lead somewhere, so have no chevron. */
  kind?: 'link' | 'action' | 'danger';
  onPress?: () => void;
}

const INK = { link: 'text', action: 'blue', danger: 'red' } as const;

/** In large text the words get the whole width: the tile goes, and the rest moves under them. */
export function Row({
  label,
  labelLines,
  detailLines,
  detail,
  value,
  icon,
  leading,
  trailing,
  badge = 0,
  kind = 'link',
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = [label, detail, value].filter(Boolean).join(', ');
  const hasLargeText = useHasLargeText();
  const mainStyle = [styles.main, hasLargeText && [styles.asWideAsItsWords, styles.tight]];
  const valueText = Boolean(value) && (
    <Text variant="detail" colour="secondary" style={!hasLargeText && styles.value}>
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && !hasLargeText && (
        <View style={styles.tile}>
          <Icon name={icon} size={18} colour={kind === 'danger' ? 'red' : 'blue'} />
        </View>
      )}
      <View style={[styles.words, hasLargeText && styles.asWideAsItsWords]}>
        <Text colour={INK[kind]} numberOfLines={labelLines}>
          {label}
        </Text>
        {Boolean(detail) && (
          <Text variant="footnote" colour="secondary" numberOfLines={detailLines}>
            {detail}
          </Text>
        )}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      <Badge count={badge} />
      {onPress && kind === 'link' && !trailing && (
        <Icon name="chevron-forward" size={16} colour="secondary" />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {leading && (
        // Outside the button, because an avatar's initial is not part of its name.
        <Tappable
          role={undefined}
          aria-hidden
          tabIndex={-1}
          disabled={!onPress}
          onPress={() => onPress?.()}
          style={styles.leading}
        >
          {leading}
        </Tappable>
      )}
      <View style={[styles.body, hasLargeText && styles.wraps]}>
        {onPress ? (
          <Tappable
            aria-label={badge > 0 ? t('common.unread', { label: name, count: badge }) : name}
            onPress={() => onPress()}
            style={mainStyle}
          >
            {content}
          </Tappable>
        ) : (
          <View style={mainStyle}>{content}</View>
        )}
        {trailing && (
          <View style={[styles.trailing, hasLargeText && styles.under]}>{trailing}</View>
        )}
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  leading: { paddingLeft: space.lg, paddingVertical: 10, marginRight: -space.xs },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
  asWideAsItsWords: { flexBasis: 'auto' },
  tight: { gap: 0, paddingRight: space.xs },
  under: { flexWrap: 'wrap', maxWidth: '100%', paddingLeft: space.lg, paddingVertical: space.sm },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.field,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  tile: {
    width: 30,
    height: 30,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.fill,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 2 },
  value: { maxWidth: '55%', textAlign: 'right' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.md },
}));
