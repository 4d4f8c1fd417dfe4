import type { PlaceIndex } from './place-index';
import { FIT_SHORTFALL, Preference, type Whereabouts } from './preference';
import { readingsOf } from './readings';

const SUGGESTIONS = 8;
/** Room is left after these for a famous namesake abroad: Paris, for someone in Texas. */
const LEADING_SUGGESTIONS = 4;

/** The towns that unfinished text may mean, likeliest first. */
export function suggestTowns(index: PlaceIndex, text: string, from: Whereabouts): number[] {
  const preference = new Preference(index, from);
  const sorted = preference.sorted(readingsOf(index, text, { isTyping: true }));
  const least = (sorted[0]?.fit ?? 0) - FIT_SHORTFALL;
  const leaders = preference.leaders(sorted).slice(0, LEADING_SUGGESTIONS);
  const ids = [...leaders, ...sorted.filter(({ fit }) => fit > least)].map(({ id }) => id);
  return [...new Set(ids)].slice(0, SUGGESTIONS);
}

/** The town of a finished address; several when nothing decides between them. */
export function townsOfAddress(index: PlaceIndex, address: string, from: Whereabouts): number[] {
  const preference = new Preference(index, from);
  const readings = readingsOf(index, address).filter(
    (reading) => !reading.isDoubtful && (!reading.isDoubtfulAbroad || preference.isAtHome(reading)),
  );
  return preference
    .leaders(preference.sorted(readings))
    .slice(0, SUGGESTIONS)
    .map(({ id }) => id);
}
