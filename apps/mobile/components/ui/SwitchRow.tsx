import type { ReactNode } from 'react';
import { Platform, Switch } from 'react-native';
import type { IconName } from '@/theme/icons';
import { usePalette } from '@/theme/styles';
import { Row } from './Row';

interface Props {
  label: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Row
      {...row}
      trailing={
        <Switch
          // A phone's switch ignores `aria-label`.
          accessibilityLabel={row.label}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: palette.solidBlue, false: palette.separator }}
          thumbColor={palette.white}
          {...Platform.select({ web: { activeThumbColor: palette.white, style: { height: 26 } } })}
        />
      }
    />
  );
}
