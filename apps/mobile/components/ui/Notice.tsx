import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/theme/icons';
import { paletteStyles } from '@/theme/styles';
import { radius, space } from '@/theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** The next step. */
  action?: { label: string; onPress: () => void; busy?: boolean };
  children?: ReactNode;
}

/** Stands in for content that is empty, locked or failed. */
export function Notice({ icon, title, message, action, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} colour="blue" />
      </View>
      <Text role="heading" aria-level={2} variant="heading" centred>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="detail" colour="secondary" centred>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  notice: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxxl,
  },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.full,
    backgroundColor: palette.blueTint,
  },
  action: { marginTop: space.md },
}));
