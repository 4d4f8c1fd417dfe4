import type { PlaceIndex } from './place-index';
import { FIT_SHORTFALL, Preference, type Whereabouts } from './preference';
import { readingsOf, type Reading } from './readings';

const SUGGESTIONS = 8;
/** Room is left after these for a famous namesake abroad: Paris, for someone in Texas. */
const LEADING_SUGGESTIONS = 4;

function isSound(preference: Preference, reading: Reading): boolean {
  return !reading.isDoubtful && (!reading.isDoubtfulAbroad || preference.isAtHome(reading));
}

/** The towns that unfinished text may mean, likeliest first. */
export function suggestTowns(index: PlaceIndex, text: string, from: Whereabouts): number[] {
  const preference = new Preference(index, from);
  const sorted = preference.sorted(readingsOf(index, text, { isTyping: true }));
  const least = (sorted[0]?.fit ?? 0) - FIT_SHORTFALL;
  const leaders = preference.leaders(sorted).slice(0, LEADING_SUGGESTIONS);
  const fitting = sorted.filter(({ fit }) => fit > least);
  // "Hyde Park, Leeds" is in Leeds, although Hyde Park, Illinois explains more of the words.
  const isMisread = fitting.every((it) => it.isWholeName && !isSound(preference, it));
  const sound = isMisread ? sorted.filter((reading) => isSound(preference, reading)) : [];
  const ids = [...preference.leaders(sound), ...leaders, ...fitting].map(({ id }) => id);
  return [...new Set(ids)].slice(0, SUGGESTIONS);
}

/** The town of a finished address; several when nothing decides between them. */
export function townsOfAddress(index: PlaceIndex, address: string, from: Whereabouts): number[] {
  const preference = new Preference(index, from);
  const readings = readingsOf(index, address).filter((reading) => isSound(preference, reading));
  return preference
    .leaders(preference.sorted(readings))
    .slice(0, SUGGESTIONS)
    .map(({ id }) => id);
}
