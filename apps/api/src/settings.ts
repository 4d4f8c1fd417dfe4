import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operator-error';
import { WEB_BUILD_DIR } from './paths';

const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
  // `fetch` refuses these, and quotes the whole address in its error.
  .refine((url) => !/^[^/]*\/\/[^/?#]*@/.test(url), 'must hold no user or password');
const POSITIVE = 'must be a whole number from 1 to 1000000000';
const PORT_RANGE = 'must be a whole number from 0 to 65535';

/** Every phone is given this address, and its host goes into the page's security policy. */
const tileAddress = webAddress
  .refine(
    (url) => ['{z}', '{x}', '{y}'].every((part) => url.includes(part)),
    'must hold {z}, {x} and {y}, as in https://tiles.example/{z}/{x}/{y}.png',
  )
  .refine((url) => !/[{}]/.test(url.replace(/\{[zxy]\}/g, '')), 'must hold no other placeholder')
  .refine(
    (url) => /^https?:\/\/[a-z\d.-]+(?::\d+)?[/?]/i.test(url),
    'must name one host, by name or IPv4 address',
  );

const proxyAddresses = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'must list IP addresses or CIDR ranges, separated by commas',
      ),
    ),
  );

const environment = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce
      .number(PORT_RANGE)
      .int(PORT_RANGE)
      .min(0, PORT_RANGE)
      .max(65_535, PORT_RANGE)
      .default(3000),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address')
      .optional(),
    PUBLIC_URL: webAddress.optional(),
    SMS_GATEWAY_URL: webAddress.optional(),
    SMS_GATEWAY_TOKEN: z.string().optional(),
    SMS_DAILY_LIMIT: z.coerce
      .number(POSITIVE)
      .int(POSITIVE)
      .min(1, POSITIVE)
      .max(10 ** 9, POSITIVE)
      .default(5000),
    GEOCODER_URL: webAddress.optional(),
    MAP_TILES_URL: tileAddress.optional(),
    MAP_TILES_ATTRIBUTION: z
      .string()
      .max(80, 'must be 80 characters or fewer')
      .default('© OpenStreetMap contributors'),
    RATE_LIMITS: z.enum(['on', 'off'], 'must be "on" or "off"').default('on'),
    TRUST_PROXY: proxyAddresses.default([]),
    LOG_LEVEL: z
      .enum(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'must be debug, info, warn, error or silent',
      )
      .default('info'),
  })
  .refine((env) => env.SMS_GATEWAY_URL || !env.SMS_GATEWAY_TOKEN, {
    path: ['SMS_GATEWAY_URL'],
    error: 'must be set when SMS_GATEWAY_TOKEN is',
  })
  .transform((env) => ({
    host: env.HOST,
    port: env.PORT,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
    smsGatewayUrl: env.SMS_GATEWAY_URL,
    smsGatewayToken: env.SMS_GATEWAY_TOKEN,
    smsDailyLimit: env.SMS_DAILY_LIMIT,
    geocoderUrl: env.GEOCODER_URL,
    streetTiles: env.MAP_TILES_URL
      ? { urlTemplate: env.MAP_TILES_URL, attribution: env.MAP_TILES_ATTRIBUTION }
      : null,
    hasRateLimits: env.RATE_LIMITS === 'on',
    trustedProxies: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
    webBuildDir: WEB_BUILD_DIR,
  }));

export type Settings = z.output<typeof environment>;

/** An empty variable counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (!error) return data;
  const problems = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  throw new OperatorError([...new Set(problems)].join('\n'));
}
