import type { ReactNode } from 'react';

export function InvitesScreen(): ReactNode {
  return null;
}
