import type { ReactNode } from 'react';
import { Skeleton } from '@/components/ui/Skeleton';

export function CardSkeleton(): ReactNode {
  return <Skeleton count={2} height={440} />;
}
