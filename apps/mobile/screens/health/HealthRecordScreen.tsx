import { HEALTH_TYPES, type HealthType } from '@dos/core/api/health';
import { openDueDates } from '@dos/core/health/dates';
import type { LocalEntry } from '@dos/core/health/queue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EntryCard } from '@/components/health/EntryCard';
import { ExportButton } from '@/components/health/ExportButton';
import { SyncNotes } from '@/components/health/SyncNotes';
import { PagedList } from '@/components/layout/PagedList';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Inline';
import { Notice } from '@/components/ui/Notice';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { inDateOrder } from '@/hooks/health/fields';
import { useHealthRecord } from '@/hooks/health/use-health-record';
import { today } from '@/lib/i18n/dates';
import type { ScreenProps } from '@/navigation/params';

export function HealthRecordScreen({ route, navigation }: ScreenProps<'Health'>): ReactNode {
  const { t } = useTranslation();
  const { dogId } = route.params;
  const record = useHealthRecord(dogId);
  const type = HEALTH_TYPES.find((known) => known === route.params.tab) ?? 'vaccination';
  const setType = (tab: HealthType): void => navigation.setParams({ tab });
  const { data, error, refetch, dog, expected, hasLostAccess } = record;
  const entries = hasLostAccess ? data : data && inDateOrder(data, type).reverse();
  // Without the record, an empty tab would claim that there is nothing in it.
  const shown = expected || entries?.length ? entries : undefined;
  const dueDates = openDueDates(dog?.hasDied ? [] : (expected ?? data ?? []), today());

  function open(entry: LocalEntry): void {
    setType(entry.type);
    navigation.navigate('HealthEntry', { dogId, type: entry.type, entryId: entry.id });
  }

  const controls = (
    <>
      {dog && (
        <Text role="heading" aria-level={2} variant="title">
          {dog.name}
        </Text>
      )}
      <Segments
        label={t('health.kinds')}
        options={HEALTH_TYPES.map((value) => ({ value, label: t(`health.${value}.tab`) }))}
        value={type}
        onChange={setType}
        dense
      />
      <Inline wrap>
        <Button
          label={t('health.add')}
          icon="add"
          compact
          onPress={() => navigation.navigate('HealthEntry', { dogId, type })}
          style={styles.action}
        />
        <ExportButton record={record} style={styles.action} />
      </Inline>
    </>
  );

  return (
    <PagedList
      query={{ data: shown, refetch, error: hasLostAccess && shown ? null : error }}
      header={
        <>
          <SyncNotes record={record} onReview={open} />
          {!hasLostAccess && controls}
        </>
      }
      renderItem={(entry) => (
        <EntryCard entry={entry} dueDate={dueDates.get(entry.id)} onPress={() => open(entry)} />
      )}
      empty={
        <Notice
          icon="medkit-outline"
          title={t(`health.${type}.empty`)}
          message={t(`health.${type}.emptyHint`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
