import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTabBarLift } from '@/components/layout/use-bottom-clearance';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useTabBadges } from '@/hooks/shell/use-tab-badges';
import type { TabParams } from '@/navigation/params';
import { paletteStyles } from '@/theme/styles';
import { radius, shadow, size, space } from '@/theme/tokens';

const ICONS = {
  Nearby: 'paw',
  Walks: 'footsteps',
  Businesses: 'map',
  Chats: 'chatbubbles',
  Me: 'person',
} as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const badges = useTabBadges();
  const bottom = useTabBarLift();
  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const label = t(`navigation.${name}`);
        const count = badges[name] ?? 0;
        const isActive = index === state.index;
        const colour = isActive ? 'blue' : 'text';
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            aria-label={count > 0 ? t('common.unread', { label, count }) : label}
            onPress={() => {
              // Lists listen for this to scroll to their top.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name);
            }}
            style={[styles.tab, isActive && styles.active]}
          >
            <Icon
              name={isActive ? ICONS[name] : `${ICONS[name]}-outline`}
              size={24}
              colour={colour}
            />
            <Text colour={colour} strong allowFontScaling={false} style={styles.label}>
              {label}
            </Text>
            <Badge count={count} style={styles.badge} />
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  bar: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    flexDirection: 'row',
    height: size.tabBar,
    padding: space.xs,
    borderRadius: radius.full,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.separator,
    backgroundColor: palette.raised,
    boxShadow: shadow.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  active: { backgroundColor: palette.blueTint },
  label: { fontSize: 11, lineHeight: 14, letterSpacing: 0 },
  badge: { position: 'absolute', top: 0, left: '54%' },
}));
