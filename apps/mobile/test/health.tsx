import { dogsApi } from '@dos/core/api/dogs';
import { BLANK_DETAILS, healthApi } from '@dos/core/api/health';
import { renderHook, waitFor } from '@testing-library/react-native';
import { useHealthRecord } from '@/hooks/health/use-health-record';
import { useHealthAlertCount } from '@/hooks/health/use-health-reminders';
import { useHealthUpkeep } from '@/hooks/health/use-health-upkeep';
import { usePushUpkeep } from '@/hooks/inbox/use-push';
import { FakeRefusal, patch } from './fake-server';
import { Providers, account, server } from './phone';

export const rex = {
  id: 'rex',
  ownerId: account.id,
  owner: account,
  name: 'Rex',
  breed: 'beagle',
  breedOther: '',
  isMix: false,
  secondBreed: null,
  isNeutered: null,
  inSeasonUntil: null,
  meetsDogsFrom: null,
  walkTimes: [],
  pace: null,
  birthDate: '2020-07-22',
  isBirthDateEstimated: false,
  estimateUnit: null,
  sex: 'male',
  size: 'M',
  temperament: [],
  notes: '',
  photoUrls: [],
  coverFocus: { x: 0.5, y: 0.5 },
  focalPoints: {},
  role: 'owner',
  isHidden: false,
  hasDied: false,
  isShared: false,
  createdAt: account.createdAt,
};

export function entryOf(id, fields = {}) {
  return { ...BLANK_DETAILS, id, type: 'vaccination', date: '2026-03-01', title: id, ...fields };
}

/** Serves Rex and his record, which the test can read and change as another carer would. */
export function serveRecord(...initial) {
  const entries = new Map(initial.map((entry) => [entry.id, entry]));
  const present = (entry) => ({ ...entry, dogId: rex.id, createdBy: account.id });
  const idIn = ({ path }) => path.split('/').at(-1);
  const missing = new FakeRefusal('not_found');
  const answers = {
    list: ({ query }) => {
      const [start, end] = [Number(query.cursor ?? 0), Number(query.cursor ?? 0) + 50];
      const items = [...entries.values()].slice(start, end).map(present);
      return { items, nextCursor: end < entries.size ? String(end) : null };
    },
    create: ({ body }) => present(entries.get(body.id) ?? entries.set(body.id, body).get(body.id)),
    update: (request) => {
      const entry = entries.get(idIn(request));
      return entry ? patch(entry, request.body, present) : missing;
    },
    remove: (request) => (entries.delete(idIn(request)) ? undefined : missing),
  };
  server.on(dogsApi.mine, { items: [rex], nextCursor: null });
  for (const [name, answer] of Object.entries(answers)) server.on(healthApi[name], answer);

  function takeAway() {
    server.on(dogsApi.mine, { items: [], nextCursor: null });
    for (const endpoint of Object.values(healthApi)) server.on(endpoint, missing);
  }
  return { entries, answers, takeAway };
}

/** Runs what the app runs in the background, and watches Rex's record and the badge. */
export async function launchApp() {
  const app = renderHook(
    () => {
      usePushUpkeep();
      useHealthUpkeep();
      return { ...useHealthRecord(rex.id), badge: useHealthAlertCount() };
    },
    { wrapper: Providers },
  );
  await waitFor(() => expect(app.result.current.dog && app.result.current.data).toBeDefined());
  return app;
}
