import { addDays } from 'date-fns';
import { ok, type TestServer, type TestUser } from './harness';

export const MEETING = { areaLat: 52.521937, areaLng: 13.403158, areaLabel: 'By the green gate' };

/** The body for a closed walk of an hour, this time tomorrow. */
export function walkFields(server: TestServer, fields: object = {}) {
  const startAt = addDays(server.clock.now(), 1).toISOString();
  return { title: 'River loop', startAt, durationMin: 60, isOpen: false, ...MEETING, ...fields };
}

export function addWalk(server: TestServer, organizer: TestUser, fields: object = {}) {
  return ok(organizer.post('/walks', walkFields(server, fields)));
}
