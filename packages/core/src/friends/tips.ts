import type { CalendarDate } from '../calendar';
import { factsOf, type Fact, type FitDog } from '../dogs/facts';
import type { Pair } from './pairing';

// Model-labelled, from common advice on introducing dogs. No trainer or vet has reviewed them.

const TIP_COUNT = 3;

interface TipRule {
  tip: string;
  /** A meeting hears of each topic once, so two tips never repeat or contradict each other. */
  topic: 'when' | 'greeting' | 'place' | 'lead' | 'play' | 'length' | 'people' | 'toys';
  /** The dog that the tip is about has one of these facts. */
  dog?: Fact[];
  /** And the other dog has one of these. */
  other?: Fact[];
  /** Both have all of these. */
  both?: Fact[];
}

const DELICATE: Fact[] = ['puppy', 'senior', 'gentle-play', 'rather-watch'];
const BOISTEROUS: Fact[] = ['wrestle', 'chase', 'energetic'];

/** Safety first, then comfort, then what holds for any two dogs. */
const RULES = [
  { tip: 'waitUntilReady', topic: 'when', dog: ['not-ready'] },
  { tip: 'waitOutSeason', topic: 'when', dog: ['in-season'] },
  { tip: 'keepDistance', topic: 'greeting', dog: ['reactive', 'needs-space'] },
  { tip: 'walkOnly', topic: 'play', dog: ['reactive', 'needs-space', 'prefers-own-company'] },
  { tip: 'matchLeads', topic: 'lead', dog: ['on-lead-only', 'reactive'], other: ['off-lead'] },
  { tip: 'mindTheSize', topic: 'play', dog: ['S'], other: ['L', 'XL'] },
  { tip: 'mindTheSize', topic: 'play', dog: ['M'], other: ['XL'] },
  { tip: 'tireFirst', topic: 'play', dog: ['senior'], other: ['puppy'] },
  { tip: 'tireFirst', topic: 'play', dog: DELICATE, other: BOISTEROUS },
  { tip: 'watchRivals', topic: 'greeting', both: ['male', 'intact'] },
  { tip: 'shortForPuppy', topic: 'length', dog: ['puppy'] },
  { tip: 'letThemChoose', topic: 'greeting', dog: ['selective', 'prefers-own-company'] },
  { tip: 'matchLeads', topic: 'lead', dog: ['on-lead-only'] },
  { tip: 'noReaching', topic: 'people', dog: ['shy'] },
  { tip: 'seniorPace', topic: 'length', dog: ['senior'] },
  { tip: 'pausePlay', topic: 'play', dog: BOISTEROUS, other: BOISTEROUS },
  { tip: 'noToys', topic: 'toys', dog: ['fetch'] },
  { tip: 'neutralGround', topic: 'place' },
  { tip: 'walkFirst', topic: 'greeting' },
  { tip: 'endEarly', topic: 'length' },
] as const satisfies TipRule[];

export interface MeetingTip<Dog> {
  tip: (typeof RULES)[number]['tip'];
  dog: Dog;
  other: Dog;
}

function applies(rule: TipRule, dog: Set<Fact>, other: Set<Fact>): boolean {
  const hasAny = (facts: Set<Fact>, wanted?: Fact[]): boolean =>
    wanted?.some((fact) => facts.has(fact)) ?? true;
  return (
    hasAny(dog, rule.dog) &&
    hasAny(other, rule.other) &&
    (rule.both ?? []).every((fact) => dog.has(fact) && other.has(fact))
  );
}

/** The three things that matter most when these two first meet. Both owners get the same. */
export function firstMeetingTips<Dog extends FitDog & { id: string }>(
  { theirs, ours }: Pair<Dog>,
  today: CalendarDate,
): MeetingTip<Dog>[] {
  const [a, b] = theirs.id < ours.id ? [theirs, ours] : [ours, theirs];
  const [factsOfA, factsOfB] = [factsOf(a, today), factsOf(b, today)];
  const tips = new Map<TipRule['topic'], MeetingTip<Dog>>();
  for (const rule of RULES) {
    const { tip, topic } = rule;
    if (tips.has(topic)) continue;
    if (applies(rule, factsOfA, factsOfB)) tips.set(topic, { tip, dog: a, other: b });
    else if (applies(rule, factsOfB, factsOfA)) tips.set(topic, { tip, dog: b, other: a });
  }
  return [...tips.values()].slice(0, TIP_COUNT);
}
