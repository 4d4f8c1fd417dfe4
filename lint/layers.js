// Who may import whom. docs/architecture.md explains the layers.

const APP = 'apps/mobile';
const SERVER = 'apps/api/src';

/** Declarations that lower layers are written against. They import nothing from above. */
const OPEN_TO_ALL = {
  [`${APP}/navigation`]: ['./params.ts'],
  [`${SERVER}/jobs`]: ['./catalogue.ts'],
  [`${SERVER}/realtime`]: ['./signals.ts'],
};

const inside = (root, paths) => paths.map((path) => `${root}/${path}`);

/** Lists run from top to bottom, and no layer may import one that stands above it. */
function pointingDown(root, layers) {
  const order = layers.map((layer) => layer.join(', ')).join(' → ');
  return layers.flatMap((layer, depth) =>
    layers
      .slice(0, depth)
      .flat()
      .map((above) => ({
        target: inside(root, layer),
        from: `${root}/${above}`,
        except: OPEN_TO_ALL[`${root}/${above}`] ?? [],
        message: `Imports point down: ${order}.`,
      })),
  );
}

export const importZones = [
  ...pointingDown(APP, [
    ['navigation'],
    ['screens'],
    ['components'],
    ['hooks'],
    ['stores'],
    ['lib'],
    ['theme', 'locales'],
  ]),
  ...pointingDown(SERVER, [
    ['cli'],
    ['demo', 'backup'],
    ['routes'],
    ['realtime', 'jobs'],
    ['http'],
    ['services'],
    ['access'],
    ['db'],
    ['adapters'],
  ]),
  {
    target: inside(APP, ['screens', 'components']),
    from: `${APP}/lib/api/client.ts`,
    message: 'Screens and components reach the server through hooks.',
  },
  {
    target: `${APP}/lib`,
    from: 'packages/core/src',
    except: [
      ...['common', 'endpoint', 'errors', 'socket', 'system'].map((name) => `./api/${name}.ts`),
      './calendar.ts',
      './limits.ts',
    ],
    message: 'lib/ knows no feature. Move this to hooks/ or stores/, or have it handed in.',
  },
  {
    target: `${SERVER}/routes`,
    from: [`${SERVER}/db`, 'node_modules/drizzle-orm'],
    message: 'Routes reach the database through services.',
  },
  {
    // Every server file outside the folder itself.
    target: inside(SERVER, [
      '*',
      '!(services)/**',
      'services/*',
      'services/!(nearby)/**',
      'services/nearby/*',
      'services/nearby/!(dog-index)/**',
    ]),
    from: `${SERVER}/services/nearby/dog-index`,
    except: ['./index.ts'],
    message: "Nearby's index is used through its entry file alone.",
  },
  { target: APP, from: 'apps/api', message: 'The app and the server share only core.' },
  { target: 'apps/api', from: APP, message: 'The app and the server share only core.' },
  { target: 'packages/core', from: 'apps', message: 'Core knows no app.' },
  { target: 'scripts', from: 'bench', message: 'The benchmarks use the scripts, not the reverse.' },
];
