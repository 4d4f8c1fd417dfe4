import {
  BLANK_DETAILS,
  entryContent,
  entryField,
  wholeEntry,
  type HealthType,
} from '@dos/core/api/health';
import type { LocalEntry } from '@dos/core/health/queue';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderOptions } from '@/components/layout/HeaderOptions';
import { Page } from '@/components/layout/Page';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import type { Question } from '@/components/ui/question';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { askForNotifications } from '@/hooks/use-push';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { today } from '@/lib/dates';
import { discardRefused, queueAdd, queueChange, queueDelete } from '@/lib/health/edits';
import { FORM_FIELDS } from '@/lib/health/fields';
import { newClientId } from '@/lib/ids';
import { EntryInput } from './EntryInput';

interface Props {
  dogId: string;
  type: HealthType;
  /** As it was when the form opened, so that only the user's own changes are sent. */
  entry?: LocalEntry;
  /** Why the entry's earlier edits were refused. */
  problem?: string;
}

export function EntryForm({ dogId, type, entry, problem }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [start] = useState(() =>
    entryContent.parse(
      entry ?? { ...BLANK_DETAILS, id: newClientId(), type, title: '', date: today() },
    ),
  );
  const { control, handleSubmit, formState } = useSchemaForm(wholeEntry, start);
  const allowLeaving = useDiscardGuard(formState.isDirty);
  // Another client may have filled a field that this kind of entry does not ask for.
  const filled = entryField.options.filter((name) => start[name] !== null);
  const names = [...new Set([...FORM_FIELDS[type], ...filled])];

  function finish(change: () => void): void {
    // A second tap finds the screen already leaving.
    if (!navigation.isFocused()) return;
    change();
    allowLeaving();
    navigation.goBack();
  }

  const save = handleSubmit((fields) =>
    finish(() => {
      if (entry) queueChange(dogId, start, fields);
      else queueAdd(dogId, { ...start, ...fields });
      if (fields.nextDueDate) void askForNotifications();
    }),
  );

  async function finishIfSure(question: Question, change: () => void): Promise<void> {
    if (await confirm(question)) finish(change);
  }

  const discard = (): Promise<void> =>
    finishIfSure(
      {
        title: t('common.discardTitle'),
        message: t('common.discardHint'),
        confirmLabel: t('common.discard'),
      },
      () => discardRefused(start.id),
    );

  const remove = (): Promise<void> =>
    finishIfSure(
      {
        title: t('health.deleteTitle', { title: start.title }),
        message: t('health.deleteHint'),
        confirmLabel: t('common.delete'),
      },
      () => queueDelete(dogId, start),
    );

  return (
    <Page>
      <HeaderOptions title={t(`health.${type}.${entry ? 'edit' : 'add'}`)} />
      {problem !== undefined && <Banner icon="alert-circle-outline" tone="red" message={problem} />}
      {names.map((name) => (
        <EntryInput key={name} control={control} type={type} name={name} />
      ))}
      {formState.submitCount > 0 && Object.keys(formState.errors).length > 0 && (
        <Banner icon="alert-circle-outline" tone="red" message={t('health.checkFields')} />
      )}
      <Button label={t('common.save')} onPress={save} />
      {problem !== undefined ? (
        <Button variant="plainDanger" label={t('health.discard')} onPress={discard} />
      ) : (
        entry && <Button variant="plainDanger" label={t('health.delete')} onPress={remove} />
      )}
    </Page>
  );
}
