import type { WalkPreview } from '@dos/core/api/walks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';
import { useAccount } from '@/hooks/account/use-account';
import { STANDING_TONES, standingOf } from '@/hooks/walks/wording';

interface Props {
  walk: WalkPreview;
}

export function StandingTag({ walk }: Props): ReactNode {
  const { t } = useTranslation();
  const standing = standingOf(walk, useAccount().id);
  return <Tag label={t(`walks.standing.${standing}`)} tone={STANDING_TONES[standing]} />;
}
