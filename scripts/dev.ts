// Runs the server and the web app, and reloads each on a saved edit. Arguments go to Expo.
import concurrently from 'concurrently';

const { result } = concurrently(
  [
    { name: 'server', command: 'node --import tsx scripts/watch-server.ts' },
    {
      name: 'web',
      command: 'expo start --web {@}',
      cwd: 'apps/mobile',
      // Expo stops watching files when CI is set.
      env: {
        BROWSER: 'none',
        CI: 'false',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_API_PORT: process.env.PORT,
      },
    },
  ],
  { killOthersOn: ['failure', 'success'], additionalArguments: process.argv.slice(2) },
);
await result.catch(() => (process.exitCode = 1));
