import { carersApi, type InviteOutcome, type NewInvite } from '@dos/core/api/carers';
import { t } from 'i18next';
import type { SaveKind } from '@/hooks/saving/save-kind';
import { request } from '@/lib/api/client';
import { navigationRef } from '@/lib/navigation-ref';

type Input = { params: { id: string }; body: NewInvite };

/** It sends no client id: the number itself makes a repeat the same invite. */
export const inviteSave: SaveKind<Input, InviteOutcome | true> = {
  name: 'invite',
  send: (input, ticket) => request(carersApi.invite, input, ticket),
  // Only the lost reply said whether a text went.
  read: async () => true,
  title: () => t('saving.titles.invite'),
  reopen: ({ input }) => navigationRef.navigate('Carers', { dogId: input.params.id }),
};
