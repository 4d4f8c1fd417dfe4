import { entryOf, rex } from '@/test/health';
import { healthDocument } from './document';

const textOf = ({ html }) => html.split('<body>')[1].replace(/(<[^>]+>)+/g, '|');

it("lists the dog's details, then each kind of entry in date order", () => {
  const entries = [
    entryOf('Cover', { type: 'insurance', policyNo: 'P-1', validUntil: '2027-02-28' }),
    entryOf('Booster', { nextDueDate: '2027-03-01', vet: 'Park Vets' }),
    entryOf('First jab', { date: '2020-09-16' }),
  ];
  const text = textOf(
    healthDocument({ ...rex, isBirthDateEstimated: true }, entries, '2027-01-06'),
  );

  expect(text).toContain('|Breed|Beagle|Born|22 July 2020 (estimated)|Sex|Male|');
  expect(text).toContain(
    '|16 September 2020|First jab|1 March 2026|Booster|Vet: Park Vets|1 March 2027|Deworming|None recorded.|Visits|',
  );
  expect(text).toMatch(/Cover\|Policy number: P-1\|Valid until: 28 February 2027\|$/);
});

it('prints the optional answers that were given, and no date that has passed', () => {
  const dog = {
    ...rex,
    ...{ isMix: true, secondBreed: 'pug', isNeutered: false, temperament: ['calm', 'reactive'] },
    ...{ inSeasonUntil: '2199-03-01', meetsDogsFrom: '2020-10-01', pace: 'run' },
    walkTimes: ['weekday-early', 'weekend-early'],
  };
  const text = textOf(healthDocument(dog, [], '2027-01-06'));
  expect(text).toContain('|Breed|Beagle × Pug|');
  expect(text).toContain('|Neutered|No|');
  expect(text).toContain(
    '|In season until 1 March 2199|Temperament|Reactive · Calm|Usual walks|Every day: early · Run|',
  );
});

it("keeps every user's text as text", () => {
  const typed = '<b>Rabies</b> & co {{name}} $t(common.save)';
  const fields = ['title', 'product', 'vet', 'policyNo', 'insurer', 'notes'];
  const entry = entryOf('a', Object.fromEntries(fields.map((field) => [field, typed])));
  const dog = {
    ...rex,
    name: typed,
    breed: 'other',
    breedOther: typed,
    owner: { displayName: typed },
  };
  const { html } = healthDocument(dog, [entry], '2027-01-06');

  expect(html).not.toContain('<b>');
  // The name is in the title and the heading.
  expect(
    html.split('&#60;b&#62;Rabies&#60;/b&#62; &#38; co {{name}} $t(common.save)'),
  ).toHaveLength(fields.length + 4 + 1);
});
