import { greatCircleKm } from '@dos/core/places/distance';
import type { Position } from '@dos/core/places/grid';
import { nearestTown } from './nearest';
import type { PlaceIndex } from './place-index';
import { CITY_POPULATION, type Reading } from './readings';

/** What is known of where the asker lives. */
export interface Whereabouts {
  near?: Position;
  /** Counts only without `near`, as for someone who has yet to choose an area. */
  countryCode?: string;
}

/** How far from `near` a place still counts as the one that its user means. */
export const NEAR_KM = 100;
/** Matches this close together are one place listed twice, not rivals. */
export const SAME_PLACE_KM = 15;

/** A town that leaves a whole word more unexplained than the best is not what was asked for. */
export const FIT_SHORTFALL = 0.5;

/** A town is much larger than another when it has this many times the people. */
const DOMINANCE = 10;
const FIT_TOLERANCE = 0.01;
/** What a population is multiplied by, so "Bath" puts Bath before the larger Bathinda. */
const WEIGHTS = {
  whole: { main: 8, other: 1 },
  start: { main: 1, other: 0.05 },
  atHome: 20,
};

/** Chooses between towns: the best fit, the asker's country, a much larger town, the nearer. */
export class Preference {
  private readonly near: Position | undefined;
  private readonly countryCode: string | undefined;

  constructor(
    private readonly index: PlaceIndex,
    { near, countryCode }: Whereabouts,
  ) {
    this.near = near;
    this.countryCode = near ? index.area(nearestTown(index, near)).countryCode : countryCode;
  }

  /** Best fit first, then largest first. Each town keeps only its best reading. */
  sorted(readings: Reading[]): Reading[] {
    const seen = new Set<number>();
    return readings
      .map((reading) => ({ reading, weight: this.weight(reading) }))
      .sort(
        (a, b) =>
          Math.round((b.reading.fit - a.reading.fit) / FIT_TOLERANCE) || b.weight - a.weight,
      )
      .map(({ reading }) => reading)
      .filter(({ id }) => !seen.has(id) && seen.add(id));
  }

  /** Of sorted readings, the likeliest, followed by any that may as well be meant. */
  leaders(sorted: Reading[]): Reading[] {
    const best = sorted[0]?.fit ?? 0;
    const fitting = sorted.filter(({ fit }) => best - fit < FIT_SHORTFALL);
    // A village at home that once bore a foreign city's name does not outweigh that city.
    const atHome = fitting.filter(
      (reading) =>
        reading.isWholeName &&
        this.isAtHome(reading) &&
        (reading.isMainName || this.index.population(reading.id) >= CITY_POPULATION),
    );
    const preferred = atHome.length > 0 ? atHome : fitting;
    const [largest] = preferred;
    if (!largest) return [];
    const candidates = preferred.filter(({ fit }) => largest.fit - fit < FIT_TOLERANCE);
    const least = this.weight(largest) / DOMINANCE;
    const comparable = candidates.filter((reading) => this.weight(reading) > least);
    const local = comparable
      .filter((reading) => reading.isWholeName && this.kmAway(reading) <= NEAR_KM)
      .sort((a, b) => this.kmAway(a) - this.kmAway(b));
    const [nearest] = local;
    // Twice as far is far enough to be the less likely.
    const pool = nearest
      ? local.filter((reading) => this.kmAway(reading) <= 2 * this.kmAway(nearest))
      : comparable;
    // However small, the asker's own town is never ruled out.
    const ownTown = candidates.filter(
      (reading) =>
        reading.isWholeName && reading.isMainName && this.kmAway(reading) <= SAME_PLACE_KM,
    );
    const first =
      comparable.find((reading) => this.isSamePlace(reading, pool[0] ?? largest)) ?? largest;
    return [
      first,
      ...[...new Set([...pool, ...ownTown])].filter((other) => !this.isSamePlace(first, other)),
    ];
  }

  private isSamePlace(a: Reading, b: Reading): boolean {
    return greatCircleKm(this.index.position(a.id), this.index.position(b.id)) <= SAME_PLACE_KM;
  }

  isAtHome({ id }: Reading): boolean {
    return this.index.area(id).countryCode === this.countryCode;
  }

  private kmAway({ id }: Reading): number {
    return this.near ? greatCircleKm(this.near, this.index.position(id)) : Infinity;
  }

  private weight(reading: Reading): number {
    const byName = WEIGHTS[reading.isWholeName ? 'whole' : 'start'];
    return (
      this.index.population(reading.id) *
      byName[reading.isMainName ? 'main' : 'other'] *
      (this.isAtHome(reading) ? WEIGHTS.atHome : 1)
    );
  }
}
