import { expect, it } from 'vitest';
import { readSettings } from './settings';

it('has safe defaults, and reads an empty variable as unset', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    databaseUrl: undefined,
    streetTiles: null,
    hasRateLimits: true,
    trustedProxies: [],
  });
});

it.each([
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://localhost/dogs'],
  ['PUBLIC_URL', 'dogs.example'],
  ['SMS_GATEWAY_URL', 'ftp://sms.example'],
  ['MAP_TILES_URL', 'tiles.example/{z}/{x}/{y}.png'],
  ['MAP_TILES_URL', 'https://tiles.example/{z}/{x}.png'],
  ['MAP_TILES_URL', 'https://tiles.example/{z}/{x}/{y}{r}.png'],
  ['MAP_TILES_URL', 'https://{z}.tiles.example/{x}/{y}.png'],
  ['MAP_TILES_URL', 'https://me:secret@tiles.example/{z}/{x}/{y}.png'],
  ['TRUST_PROXY', 'everyone'],
  ['LOG_LEVEL', 'loud'],
])('names %s when it is wrong', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must`));
});

it('refuses a gateway token without a gateway, which would print codes instead', () => {
  expect(() => readSettings({ SMS_GATEWAY_TOKEN: 'secret' })).toThrow(/SMS_GATEWAY_URL/);
});

it.each(['SMS_GATEWAY_URL', 'GEOCODER_URL', 'PUBLIC_URL'])(
  'refuses a password in %s without repeating it',
  (name) => {
    expect(() => readSettings({ [name]: 'https://user:secret@service.example/path' })).toThrow(
      new RegExp(`^${name} must hold no user or password\\.$`),
    );
  },
);
