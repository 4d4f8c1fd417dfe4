import { safetyApi, type NewReport } from '@dos/core/api/safety';
import { t } from 'i18next';
import type { SaveKind } from '@/hooks/saving/save-kind';
import { request } from '@/lib/api/client';
import { navigationRef } from '@/lib/navigation-ref';

const send = (body: NewReport): Promise<true> =>
  request(safetyApi.report, { body }).then(() => true);

export const reportSave: SaveKind<NewReport, true> = {
  name: 'report',
  send,
  // Nobody may read a report back, but a repeat makes no second one.
  find: async (body, { stage }) => (stage === 'sent' ? send(body) : null),
  title: () => t('saving.titles.report'),
  reopen: ({ input: { targetType, targetId } }) =>
    navigationRef.navigate('Report', { targetType, targetId }),
};
