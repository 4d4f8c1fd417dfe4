import type { CalendarDate } from '../calendar';
import { factsOf, isKind, type FitDog } from './facts';
import { REASONS, SAFETY_CAUTIONS, TASTE_CAUTIONS, type Rule, type Topic } from './fit-rules';

export type FitCaution = (typeof SAFETY_CAUTIONS | typeof TASTE_CAUTIONS)[number]['hint'];
export type FitReason = (typeof REASONS)[number]['hint'];

/** One pairing: a dog with one of the viewer's own. */
export interface Fit<OwnDog> {
  ownDog: OwnDog;
  /** Gravest first. */
  cautions: FitCaution[];
  /** How many of the cautions are about safety. */
  dangers: number;
  /** Empty if there is a danger. */
  reasons: FitReason[];
}

/**
 * How a dog might get on with each of the viewer's own, the pairing that needs most care first.
 * Each topic is spoken of once, and a caution takes it before a reason can. Pairings with nothing to
 * say are left out.
 */
export function fitHints<OwnDog extends FitDog>(
  dog: FitDog,
  ownDogs: readonly OwnDog[],
  today: CalendarDate,
): Fit<OwnDog>[] {
  const theirFacts = factsOf(dog, today);
  return ownDogs
    .map((ownDog) => {
      const ourFacts = factsOf(ownDog, today);
      const spoken = new Set<Topic>();
      const applying = <Hint extends string>(rules: Rule<Hint>[]): Hint[] =>
        rules.flatMap(({ hint, topic, theirs, ours }) => {
          if (spoken.has(topic) || !isKind(theirFacts, theirs) || !isKind(ourFacts, ours))
            return [];
          spoken.add(topic);
          return [hint];
        });
      const dangers = applying(SAFETY_CAUTIONS);
      const cautions = [...dangers, ...applying(TASTE_CAUTIONS)];
      const reasons = dangers.length > 0 ? [] : applying(REASONS);
      return { ownDog, cautions, dangers: dangers.length, reasons };
    })
    .filter(({ reasons, cautions }) => reasons.length + cautions.length > 0)
    .sort(
      (a, b) =>
        b.dangers - a.dangers ||
        b.cautions.length - a.cautions.length ||
        b.reasons.length - a.reasons.length,
    );
}

export interface FitSummary<OwnDog> {
  cautions: { hint: FitCaution; ownDog: OwnDog }[];
  reasons: { hint: FitReason; ownDog: OwnDog }[];
}

/** What a card says of all the pairings together. A danger in any of them replaces every reason. */
export function summariseFit<OwnDog>(fits: readonly Fit<OwnDog>[]): FitSummary<OwnDog> {
  const praised = fits.some(({ dangers }) => dangers > 0) ? [] : fits;
  return {
    cautions: fits.flatMap(({ cautions, ownDog }) => cautions.map((hint) => ({ hint, ownDog }))),
    reasons: praised.flatMap(({ reasons, ownDog }) => reasons.map((hint) => ({ hint, ownDog }))),
  };
}

/** Each outweighs any number of those below it. */
export const RANK_STEPS = { danger: 2 ** 20, caution: 2 ** 10, reason: -1 } as const;

/** Best match puts the lowest rank first. It is above zero exactly when there is a caution. */
export function fitRank(fits: readonly Fit<unknown>[]): number {
  const { cautions, reasons } = summariseFit(fits);
  const dangers = fits.reduce((sum, fit) => sum + fit.dangers, 0);
  return (
    dangers * RANK_STEPS.danger +
    (cautions.length - dangers) * RANK_STEPS.caution +
    reasons.length * RANK_STEPS.reason
  );
}
