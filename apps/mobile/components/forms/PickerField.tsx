import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/theme/icons';
import { space } from '@/theme/tokens';
import { Field, type FieldWording } from './Field';
import { useInputStyles } from './input-styles';

interface Props extends FieldWording {
  /** Empty while nothing is chosen. */
  value: string;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
  /** Under the box, such as a picker that opens in place. */
  children?: ReactNode;
}

/** A field whose value is chosen rather than typed. */
export function PickerField({
  value,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  children,
  ...wording
}: Props): ReactNode {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const shown = value || (placeholder ?? t('common.choose'));
  return (
    <Field {...wording}>
      <Inline gap="xs">
        <Tappable
          aria-label={`${wording.label}, ${shown}`}
          onPress={() => onPress()}
          style={[inputStyles.box, styles.box, Boolean(wording.error) && inputStyles.invalid]}
        >
          <Text colour={value ? 'text' : 'secondary'} style={styles.value}>
            {shown}
          </Text>
          <Icon name={icon} size={18} colour="secondary" />
        </Tappable>
        {onClear && value !== '' && (
          <IconButton
            icon="close-circle"
            colour="secondary"
            label={t('common.clear', { label: wording.label })}
            onPress={onClear}
          />
        )}
      </Inline>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flex: 1, paddingVertical: space.sm },
});
