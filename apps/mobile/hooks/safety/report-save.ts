import { safetyApi, type NewReport } from '@dos/core/api/safety';
import { t } from 'i18next';
import type { SaveKind } from '@/hooks/saving/save-kind';
import { request } from '@/lib/api/client';
import { navigationRef } from '@/lib/navigation-ref';

export const reportSave: SaveKind<NewReport, true> = {
  name: 'report',
  send: (body, ticket) => request(safetyApi.report, { body }, ticket).then(() => true),
  read: async () => true,
  title: () => t('saving.titles.report'),
  reopen: ({ input: { targetType, targetId } }) =>
    navigationRef.navigate('Report', { targetType, targetId }),
};
