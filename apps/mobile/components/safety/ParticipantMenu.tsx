import type { Person } from '@dos/core/api/common';
import type { JoinedWalk } from '@dos/core/api/walks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoreMenu } from '@/components/ui/MoreMenu';
import { useWalkRemoval } from '@/hooks/safety/use-walk-removal';
import { useSafetyMenu } from '@/hooks/safety/use-safety';

interface Props {
  walk: JoinedWalk;
  person: Person;
}

/** Reports or blocks a fellow walker. The organiser can also take them off the walk. */
export function ParticipantMenu({ walk, person }: Props): ReactNode {
  const { t } = useTranslation();
  const removal = useWalkRemoval(walk, person);
  const safety = useSafetyMenu({ person, target: { type: 'user', id: person.id } });
  return (
    <MoreMenu
      colour="secondary"
      label={t('safety.moreAbout', { name: person.displayName })}
      title={person.displayName}
      items={removal ? [removal, ...safety] : safety}
    />
  );
}
