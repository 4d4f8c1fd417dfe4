import type { CaredDog, NeighbourDog } from '@dos/core/api/dogs';
import { fitHints, summariseFit } from '@dos/core/dogs/fit';
import type { ReactNode } from 'react';
import { today } from '@/lib/i18n/dates';
import { FitLines } from './FitLines';

interface Props {
  dog: NeighbourDog;
  ownDogs: CaredDog[];
  small?: boolean;
}

/** What a card says of fit: every caution for each of these own dogs, then the best reasons. */
export function FitHints({ dog, ownDogs, small }: Props): ReactNode {
  const worstFirst = fitHints(dog, ownDogs, today());
  const { reasons } = summariseFit([...worstFirst].reverse());
  const fit = { cautions: summariseFit(worstFirst).cautions, reasons };
  if (fit.cautions.length + fit.reasons.length === 0) return null;
  return <FitLines fit={fit} room={small ? 1 : 2} namesDogs={ownDogs.length > 1} small={small} />;
}
