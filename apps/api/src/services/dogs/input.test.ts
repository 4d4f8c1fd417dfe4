import { eq } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { DOG, addDog, ok, startTestServer, uploadPhoto } from '../../../test/harness';
import { dogs } from '../../db/schema/dogs';

const server = await startTestServer();
afterAll(server.close);

const store = (id, values) => server.context.db.update(dogs).set(values).where(eq(dogs.id, id));

it('keeps each photo’s framing through reordering, two editors and removal', async () => {
  const owner = await server.signUp();
  const [a, b, c] = [await uploadPhoto(owner), await uploadPhoto(owner), await uploadPhoto(owner)];
  const [top, left, corner] = [
    { x: 0.5, y: 0.1 },
    { x: 0.1, y: 0.5 },
    { x: 1, y: 1 },
  ];
  const photoUrls = [a, b, c];
  const dog = await addDog(owner, { photoUrls, coverFocus: top, focalPoints: { [b]: left } });
  async function framingAfter(edit) {
    const { coverFocus, focalPoints } = await ok(owner.patch(`/dogs/${dog.id}`, edit));
    return [coverFocus, focalPoints];
  }

  expect(await framingAfter({ photoUrls: [b, a, c] })).toEqual([left, { [a]: top }]);
  expect(await framingAfter({ basePhotoUrls: photoUrls, focalPoints: { [c]: corner } })).toEqual([
    left,
    { [a]: top, [c]: corner },
  ]);
  expect(await framingAfter({ photoUrls: [a, c] })).toEqual([top, { [c]: corner }]);
  expect(await framingAfter({ focalPoints: { [b]: top } })).toEqual([top, { [c]: corner }]);
});

it('refuses a birth date more than 30 years back, and says why', async () => {
  const owner = await server.signUp();
  const { status, body } = await owner.post('/dogs', { ...DOG, birthDate: '1922-06-01' });
  expect([status, body.fields.birthDate]).toEqual([400, expect.stringMatching(/30 years/)]);
});

it('keeps the unit of an estimate for as long as the age is that estimate', async () => {
  const owner = await server.signUp();
  const dog = await addDog(owner, { isBirthDateEstimated: true, estimateUnit: 'months' });
  const path = `/dogs/${dog.id}`;
  expect((await ok(owner.patch(path, { name: 'Max' }))).estimateUnit).toBe('months');
  expect((await ok(owner.patch(path, { isBirthDateEstimated: false }))).estimateUnit).toBeNull();
});

it.each(['\u3164', 'Re\u202ex\nII', `Rex${'\u0301'.repeat(30)}`])(
  'still shows and edits a dog that was stored as %j, born in 1922',
  async (name) => {
    const [owner, neighbour] = [await server.signUp(), await server.signUp()];
    const { id } = await addDog(owner);
    const birthDate = '1922-06-01';
    await store(id, { name, birthDate });

    expect(await ok(neighbour.get(`/dogs/${id}`))).toMatchObject({ name, birthDate });
    expect((await ok(owner.patch(`/dogs/${id}`, { notes: 'Shy' }))).name).toBe(name);
    const renamed = await ok(owner.patch(`/dogs/${id}`, { name: '\u202eMax', base: { name } }));
    expect(renamed.name).toBe('Max');
  },
);
