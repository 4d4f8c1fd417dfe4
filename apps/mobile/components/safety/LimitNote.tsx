import type { FormLimit } from '@dos/core/api/safety';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useReachedLimit } from '@/hooks/safety/use-reached-limit';

/** Tops a form that the server would refuse, so that nobody fills it in for nothing. */
export function LimitNote({ limit }: { limit: FormLimit }): ReactNode {
  const message = useReachedLimit(limit);
  return message ? <Banner icon="alert-circle-outline" tone="amber" message={message} /> : null;
}
