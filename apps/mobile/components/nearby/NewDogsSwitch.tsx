import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccountSetting } from '@/hooks/account/use-account-setting';
import type { IconName } from '@/theme/icons';

interface Props {
  icon?: IconName;
}

export function NewDogsSwitch({ icon }: Props): ReactNode {
  const { t } = useTranslation();
  const [isWanted, setWanted] = useAccountSetting('wantsNewDogs');
  return (
    <SwitchRow
      icon={icon}
      label={t('nearby.first.tellMe')}
      detail={t('nearby.first.tellMeHint')}
      value={isWanted}
      onChange={setWanted}
    />
  );
}
