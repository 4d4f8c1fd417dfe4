import { placeLabel } from '@dos/core/api/places';
import { describe, expect, it } from 'vitest';
import { townGeocoder } from '../geocoder/town-geocoder';
import { gazetteer } from './gazetteer';

const FROM = {
  nowhere: {},
  London: { near: { lat: 51.5, lng: -0.12 } },
  Shrewsbury: { near: { lat: 52.71, lng: -2.75 } },
  Cowes: { near: { lat: 50.76, lng: -1.3 } },
  Dallas: { near: { lat: 32.78, lng: -96.8 } },
  Toronto: { near: { lat: 43.7, lng: -79.4 } },
  Sydney: { near: { lat: -33.87, lng: 151.2 } },
  Berlin: { near: { lat: 52.52, lng: 13.4 } },
  'a British number': { countryCode: 'GB' },
};

const suggested = async (text, from) => (await gazetteer.search(text, FROM[from])).map(placeLabel);
const located = async (text, from) =>
  (await townGeocoder.locate(text, FROM[from])).map(({ label }) => label);

describe('the picker and the geocoder agree', () => {
  it.each([
    ['Croydon, Surrey', 'nowhere', /^Croydon.*England/],
    ['Croydon, London', 'nowhere', /^Croydon.*England/],
    ['Hackney London', 'nowhere', /^Hackney.*England/],
    ['Leeds, West Yorkshire', 'nowhere', /^Leeds.*England/],
    ['leeds west yorkshire uk', 'Dallas', /^Leeds.*England/],
    ['Halifax W Yorks', 'nowhere', /^Halifax.*England/],
    ['Richmond, Surrey', 'nowhere', /^Richmond, Greater London/],
    ['Richmond N Yorks', 'London', /^Richmond, North Yorkshire/],
    ['Whitchurch, Bucks', 'Shrewsbury', /^Whitchurch, Buckinghamshire/],
    ['Whitchurch Shropshire', 'London', /^Whitchurch, Shropshire/],
    ['Whitchurch', 'Shrewsbury', /^Whitchurch, Shropshire/],
    ['St Albans, Herts', 'nowhere', /^St Albans.*England/],
    ['Stockport, Cheshire', 'nowhere', /^Stockport.*England/],
    ['Ayr, Ayrshire', 'London', /^Ayr.*Scotland/],
    ['Newport, Isle of Wight', 'nowhere', /^Newport, Isle of Wight/],
    ['Stratford on Avon', 'nowhere', /^Stratford-upon-Avon/],
    ['Bangor, Co. Down', 'nowhere', /^Bangor.*Northern Ireland/],
    ['Bray, Co Wicklow', 'nowhere', /^Bray.*Ireland/],
    ['Reading Berks', 'London', /^Reading.*England/],
    ['Reading Berks', 'Dallas', /^Reading.*Pennsylvania/],
    ['Swansea, South Wales', 'nowhere', /^Swansea.*Wales/],
    ['Bromley, Kent', 'London', /^Bromley.*England/],
    ['Farnborough, Hants', 'nowhere', /^Farnborough.*England/],
    ['Hull', 'London', /^Kingston upon Hull/],
    ['Boston', 'London', /^Boston.*England/],
    ['Boston', 'Dallas', /^Boston.*Massachusetts/],
    ['Perth', 'a British number', /^Perth.*Scotland/],
    ['Perth', 'Sydney', /^Perth.*Australia/],
    ['London', 'Toronto', /^London.*Ontario/],
    ['London UK', 'Toronto', /^London.*England/],
    ['Surrey BC', 'London', /^Surrey.*British Columbia/],
    ['Newcastle NSW', 'London', /^Newcastle.*New South Wales/],
    ['Richmond, Melbourne', 'nowhere', /^Richmond.*Victoria/],
    ['Portland, Ore.', 'nowhere', /^Portland.*Oregon/],
    ['Portland ME', 'Dallas', /^Portland.*Maine/],
    ['Pasadena, Calif.', 'Dallas', /^Pasadena.*California/],
    ['Albany, N.Y.', 'nowhere', /^Albany.*New York/],
    ['Newark, New York', 'nowhere', /^Newark.*New York/],
    ['Brooklyn NYC', 'nowhere', /^Brooklyn.*New York/],
    ['Aurora, Arapahoe County', 'nowhere', /^Aurora.*Colorado/],
    ['Frankfurt', 'Berlin', /^Frankfurt am Main/],
    ['Frankfurt Oder', 'nowhere', /^Frankfurt \(Oder\)/],
    ['Münster NRW', 'nowhere', /^Münster.*Westphalia/],
    ['Kreuzberg, Berlin', 'nowhere', /^Kreuzberg.*Berlin/],
    ['Siena, Toscana', 'nowhere', /^Siena/],
    ['Belo Horizonte - MG', 'nowhere', /^Belo Horizonte.*Minas/],
    ['Córdoba, España', 'nowhere', /^Córdoba.*Spain/],
    ['Belfast NI', 'London', /^Belfast.*Northern Ireland/],
    ['Central Manchester', 'London', /^Manchester.*England/],
    ['Greater Manchester', 'London', /^Manchester.*England/],
    ['Manchester city centre', 'London', /^Manchester.*England/],
    ['Greater Noida', 'nowhere', /^Greater Noida/],
    ['Frankfurt a. M.', 'Berlin', /^Frankfurt am Main/],
    ['Garching b. München', 'Berlin', /^Garching/],
    ['Hannover Niedersachsen', 'Berlin', /^Hannover/],
    ['W Palm Beach', 'Dallas', /^West Palm Beach/],
    ['So. Portland, Maine', 'Dallas', /^South Portland/],
    ['Hyde Park, Leeds', 'London', /^Leeds.*England/],
    ['Central Park, Wallasey', 'London', /^Wallasey/],
    ['Gt Yarmouth', 'London', /^Great Yarmouth/],
    ['Leigh Gtr Manchester', 'London', /^Leigh.*England/],
    ['Hull E Yorks', 'London', /^Kingston upon Hull/],
    ['Cape Town SA', 'nowhere', /^Cape Town/],
    ['Ｌｅｉ\u00adｃｅｓｔｅｒ', 'London', /^Leicester.*England/],
    ['Hyderabad Pakistan', 'nowhere', /^Hyderabad.*Pakistan/],
  ])('on %j from %s', async (text, from, label) => {
    expect((await suggested(text, from))[0]).toMatch(label);
    expect(await located(text, from)).toEqual([expect.stringMatching(label)]);
    expect(await located(`12 High Street, ${text}`, from)).toEqual([expect.stringMatching(label)]);
  });
});

describe('equal names', () => {
  it.each(['Whitchurch', 'Newport', 'Springfield', 'Neustadt', 'San José', 'Sutton'])(
    'gives each %s its own label',
    async (text) => {
      const labels = await suggested(text, 'London');
      expect(labels.length).toBeGreaterThan(3);
      expect(new Set(labels).size).toBe(labels.length);
    },
  );

  it('still offers a famous namesake abroad', async () => {
    const labels = await suggested('Paris', 'Dallas');
    expect(labels[0]).toContain('Texas');
    expect(labels).toContain('Paris, Île-de-France, France');
  });

  it('counts the short form of a large town', async () => {
    expect((await suggested('Newcastle', 'London'))[0]).toContain('upon Tyne');
  });

  it.each([
    ['Springfield', 'nowhere'],
    ['Newcastle', 'London'],
    ['Newport', 'Cowes'],
  ])('leaves %j open from %s', async (text, from) => {
    expect((await located(text, from)).length).toBeGreaterThan(1);
  });
});

it.each(['Isle of Wight', '3 High St, Cornwall'])(
  'does not take the county in %j for a town abroad',
  async (text) => {
    expect(await located(text, 'London')).toEqual([]);
  },
);

it('keeps the town first at every letter of its county', async () => {
  const text = 'Leeds, West Yorkshire';
  for (let length = 'Leeds'.length; length <= text.length; length++) {
    expect((await suggested(text.slice(0, length), 'London'))[0]).toMatch(/^Leeds.*England/);
  }
});
