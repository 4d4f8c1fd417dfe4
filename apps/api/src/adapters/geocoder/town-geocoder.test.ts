import { describe, expect, it } from 'vitest';
import { townGeocoder } from './town-geocoder';

describe('the town geocoder', () => {
  it('gives the position, what it understood and how precisely', async () => {
    expect(await townGeocoder.locate('Hauptstr. 5, 80331 München')).toEqual([
      {
        lat: 48.13743,
        lng: 11.57549,
        label: 'Munich, Bavaria, Germany',
        precision: 'town',
      },
    ]);
  });

  it.each([
    ['12 high street, oxford, uk', 'Oxford, England'],
    ['12 high street oxford uk', 'Oxford, England'],
    ['12 High St\nOxford\nOX1 4AA', 'Oxford, England'],
    ['500 Main St, Springfield, IL', 'Springfield, Illinois'],
    ['500 Main St Springfield IL 62701', 'Springfield, Illinois'],
    ['1 London Road, Brighton, UK', 'Brighton, England'],
    ['10 Downing St, London', 'London, England'],
    ['3 High St, Ashford, Kent', 'Ashford, Kent, England'],
    ['Flat 2, 14 Mill Lane, Kennington, Oxford', 'Oxford, England'],
    ['Hauptstraße 5 München', 'Munich, Bavaria'],
    ['München, Hauptstr. 5', 'Munich, Bavaria'],
    ['Hauptstr. 5, München, Bayern, Deutschland', 'Munich, Bavaria'],
    ['Bahnhofstrasse 1, CH-8001 Zürich', 'Zürich'],
    ['Via Roma 5, 20121 Milano MI, Italia', 'Milan'],
    ['5 rue de Paris, 69001 Lyon Cedex 01, France', 'Lyon'],
    ['5 rue de Rivoli Paris', 'Paris, Île-de-France'],
    ['Damrak 1, 1012 LG Amsterdam', 'Amsterdam, North Holland'],
    ['1 High St, Staines, Middlesex', 'Staines'],
    ['Oxford House, 12 High St, Leeds', 'Leeds'],
    ['Hauptstr. 5, Landau Pfalz', 'Landau in der Pfalz'],
    ['Croydon Road, London', 'London, England'],
    ['The Dog Shop, New York, NY', 'New York City'],
    ['1 Pike St, Seattle, Washington', 'Seattle'],
    ['1600 Pennsylvania Ave NW, Washington, DC 20500', 'Washington, District of Columbia'],
    ['350 5th Ave, New York, NY 10118', 'New York City'],
    ['1 Main St, St. Louis, MO', 'St. Louis, Missouri'],
    ['1 George St, Sydney NSW 2000', 'Sydney, New South Wales'],
    ['100 Queen St W, Toronto, ON M5H 2N2, Canada', 'Toronto, Ontario'],
  ])('reads %j', async (address, town) => {
    expect(await townGeocoder.locate(address)).toMatchObject([
      { label: expect.stringContaining(town) },
    ]);
  });

  it.each([
    'asdf qwer',
    'Germany',
    '12 High Street',
    '12 High Street, UK',
    '1 London Road',
    '1 London Road, Nowhereville, UK',
    'Via Roma 5',
    '5 rue de Paris',
    '500 Main St, Springfield',
    '12 High St, Oxford, France',
    'Nowhereville, Washington',
    'Nowhereville, Washington, USA',
    'Nowhereville, Surrey',
    'Oxford House',
    'St. Ives, Cambs',
    'Whitchurch, Kent',
  ])('does not guess at %j', async (address) => {
    expect(await townGeocoder.locate(address)).not.toHaveLength(1);
  });

  it('lets a nearby position settle a shared name, but not overrule the address', async () => {
    const decatur = { lat: 39.84, lng: -88.95 };
    const near = async (address) =>
      (await townGeocoder.locate(address, { near: decatur })).map(({ label }) => label);
    expect(await near('500 Main St, Springfield')).toEqual([expect.stringContaining('Illinois')]);
    expect(await near('500 Main St, Springfield, MA')).toEqual([
      expect.stringContaining('Massachusetts'),
    ]);
    expect((await near('1 High St, Cambridge')).length).toBeGreaterThan(1);
  });
});
