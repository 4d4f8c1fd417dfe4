import {
  BLANK_DETAILS,
  entryContent,
  wholeEntry,
  type EntryContent,
  type HealthType,
} from '@dos/core/api/health';
import { TOO_FAR_AHEAD, isTooFarAhead } from '@dos/core/health/dates';
import type { LocalEntry } from '@dos/core/health/queue';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderOptions } from '@/components/layout/HeaderOptions';
import { Page } from '@/components/layout/Page';
import { ConflictSheet } from '@/components/saving/ConflictSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useDiscardGuard } from '@/hooks/forms/use-discard-guard';
import { useSchemaForm } from '@/hooks/forms/use-schema-form';
import {
  discardRefused,
  queueAdd,
  queueChange,
  queueDelete,
  useBaseOfRefused,
} from '@/hooks/health/edits';
import { fieldLabel, fieldsOf, shownValue } from '@/hooks/health/fields';
import { askForNotifications } from '@/hooks/inbox/use-push';
import { useEditBase } from '@/hooks/saving/use-edit-base';
import { confirm } from '@/lib/device/confirm/confirm';
import type { Question } from '@/lib/device/confirm/question';
import { today } from '@/lib/i18n/dates';
import { newClientId } from '@/lib/ids';
import { EntryInput } from './EntryInput';

interface Props {
  dogId: string;
  type: HealthType;
  /** As it was when the form opened. */
  entry?: LocalEntry;
  /** As it is now, without the refused edits. */
  saved?: EntryContent;
  /** Why the entry's earlier edits were refused. */
  problem?: string;
}

export function EntryForm({ dogId, type, entry, saved, problem }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [start] = useState(() =>
    entryContent.parse(
      entry ?? { ...BLANK_DETAILS, id: newClientId(), type, title: '', date: today() },
    ),
  );
  // As on the server, a date that is already in the record may stay.
  const recordedDate = (problem === undefined ? entry : saved)?.date;
  const schema = wholeEntry.refine(
    ({ date }) => date === recordedDate || !isTooFarAhead(date, today()),
    { path: ['date'], error: TOO_FAR_AHEAD },
  );
  const form = useSchemaForm(schema, start);
  const edit = useEditBase(form, {
    start,
    returned: useBaseOfRefused(start.id, saved),
    current: saved && entryContent.parse(saved),
    describe: (field, values) => ({
      label: fieldLabel(type, field),
      value: shownValue(values, field),
    }),
    onResolved: () => void save(),
  });
  // The form tracks this only if it is read on every render.
  const isTypedOver = form.formState.isDirty;
  // A refused edit stays in the queue, so only what was typed over it can be lost.
  const allowLeaving = useDiscardGuard(isTypedOver && edit.isDirty);

  function finish(change: () => void): void {
    // A second tap finds the screen already leaving.
    if (!navigation.isFocused()) return;
    change();
    allowLeaving();
    navigation.goBack();
  }

  const save: () => Promise<void> = form.handleSubmit((fields) => {
    if (edit.hasConflicts()) return edit.offerChoice();
    finish(() => {
      if (entry) queueChange(dogId, { ...start, ...edit.bases.getState() }, fields);
      else queueAdd(dogId, { ...start, ...fields });
      if (fields.nextDueDate) void askForNotifications();
    });
  });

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
      <HeaderOptions title={t(`health.${type}.${entry ? 'edit' : 'add'}`)}>
        <Button variant="plain" label={t('common.save')} onPress={save} />
      </HeaderOptions>
      {problem !== undefined && <Banner icon="alert-circle-outline" tone="red" message={problem} />}
      {fieldsOf(start).map((name) => (
        <EntryInput key={name} control={form.control} type={type} name={name} />
      ))}
      {problem !== undefined ? (
        <Button variant="plainDanger" label={t('health.discard')} onPress={discard} />
      ) : (
        entry && <Button variant="plainDanger" label={t('health.delete')} onPress={remove} />
      )}
      {edit.choice && <ConflictSheet {...edit.choice} />}
    </Page>
  );
}
