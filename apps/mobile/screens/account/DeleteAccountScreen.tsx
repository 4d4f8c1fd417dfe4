import { DELETION_WORD, deletionRequest } from '@dos/core/api/account/data';
import { limits } from '@dos/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CarersAtStake } from '@/components/account/CarersAtStake';
import { TextField } from '@/components/forms/TextField';
import { Page } from '@/components/layout/Page';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAccountDeletion } from '@/hooks/account/use-leaving';

const LOSSES = [
  { key: 'profile', icon: 'person' },
  { key: 'dogs', icon: 'paw' },
  { key: 'chats', icon: 'chatbubbles' },
  { key: 'walks', icon: 'walk' },
  { key: 'business', icon: 'storefront' },
] as const;

const KEPT = [
  { key: 'keptEntries', icon: 'medkit' },
  { key: 'keptBlocks', icon: 'ban' },
  { key: 'keptReports', icon: 'flag' },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const [confirm, setConfirm] = useState('');
  const deletion = useAccountDeletion();
  return (
    <Page>
      <Banner icon="warning" tone="red" message={t('account.settings.deletion.warning')} />
      <Section title={t('account.settings.deletion.goes')}>
        <RowGroup>
          {LOSSES.map(({ key, icon }) => (
            <Row key={key} icon={icon} label={t(`account.settings.deletion.${key}`)} />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('account.settings.deletion.kept')}>
        <RowGroup>
          {KEPT.map(({ key, icon }) => (
            <Row
              key={key}
              icon={icon}
              label={t(`account.settings.deletion.${key}`, { days: limits.reportCopyDays })}
              detail={t(`account.settings.deletion.${key}Hint`)}
            />
          ))}
        </RowGroup>
      </Section>
      <CarersAtStake />
      <TextField
        label={t('account.settings.deletion.confirm', { word: DELETION_WORD })}
        value={confirm}
        onChangeText={setConfirm}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {deletion.note !== undefined && <Banner icon="sync" tone="amber" message={deletion.note} />}
      <Button
        variant="danger"
        label={t('account.settings.deletion.submit')}
        disabled={!deletionRequest.safeParse({ confirm }).success}
        busy={deletion.isPending}
        onPress={() => deletion.deleteAccount(confirm)}
      />
    </Page>
  );
}
