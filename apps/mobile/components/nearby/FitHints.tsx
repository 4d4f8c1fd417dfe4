import type { NeighbourDog } from '@dos/core/api/dogs';
import { fitHints, summariseFit } from '@dos/core/dogs/fit';
import type { ReactNode } from 'react';
import type { OwnDogs } from '@/hooks/nearby/use-own-dogs';
import { today } from '@/lib/i18n/dates';
import { FitLines } from './FitLines';

interface Props {
  dog: NeighbourDog;
  ownDogs: OwnDogs;
  small?: boolean;
}

/** What a card says of fit: every caution for every dog being sought for, then the best reasons. */
export function FitHints({ dog, ownDogs: { seeking }, small }: Props): ReactNode {
  const worstFirst = fitHints(dog, seeking, today());
  const { reasons } = summariseFit([...worstFirst].reverse());
  const fit = { cautions: summariseFit(worstFirst).cautions, reasons };
  if (fit.cautions.length + fit.reasons.length === 0) return null;
  return <FitLines fit={fit} room={small ? 1 : 2} namesDogs={seeking.length > 1} small={small} />;
}
