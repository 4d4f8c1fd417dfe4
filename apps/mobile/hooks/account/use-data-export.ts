import { accountDataApi } from '@dos/core/api/account/data';
import { toCalendarDate } from '@dos/core/calendar';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useApiQuery, type ApiQuery } from '@/hooks/api/use-api';
import { askForNotifications } from '@/hooks/inbox/use-push';
import { cacheReply } from '@/lib/api/cache';
import { request, sessionHeaders } from '@/lib/api/client';
import { serverUrl } from '@/lib/api/server-url';
import { deliverArchive } from '@/lib/device/archive';
import { showFailure, showToast } from '@/lib/toast';

interface Step {
  onPress: () => void;
  busy: boolean;
}

interface DataExportFlow {
  query: ApiQuery<typeof accountDataApi.latestExport>;
  prepare: Step;
  download: Step;
}

const POLL_MS = 1000;

export function useDataExport(): DataExportFlow {
  const { t } = useTranslation();
  const query = useApiQuery(accountDataApi.latestExport, {}, { retention: 'never', staleTime: 0 });
  const { data, refetch } = query;
  const isPreparing = data?.status === 'preparing';

  useEffect(() => {
    if (!isPreparing) return;
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), POLL_MS);
    return () => clearInterval(timer);
  }, [isPreparing, refetch]);

  const preparing = useApiMutation(accountDataApi.requestExport, {
    onSuccess: (started) => {
      cacheReply(accountDataApi.latestExport, {}, started);
      void askForNotifications();
    },
  });

  const downloading = useMutation({
    async mutationFn() {
      // The link on screen may have expired, and so may the export.
      const latest = await request(accountDataApi.latestExport, {});
      cacheReply(accountDataApi.latestExport, {}, latest);
      if (!latest?.url) return;
      const fileName = `dog-owner-social-${toCalendarDate(new Date(latest.requestedAt))}.zip`;
      await deliverArchive(serverUrl(latest.url), sessionHeaders(), fileName).catch(() =>
        showToast(t('account.settings.export.failed'), { tone: 'error' }),
      );
    },
    onError: showFailure,
  });

  return {
    query,
    prepare: { onPress: () => preparing.mutate({}), busy: preparing.isPending },
    download: { onPress: () => downloading.mutate(), busy: downloading.isPending },
  };
}
