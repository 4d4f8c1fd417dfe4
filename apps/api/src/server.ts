import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { createHttpApp } from './http/app';
import type { Routes } from './http/handle';
import { openContext, type ContextOverrides, type OpenContext } from './open-context';
import { OperatorError } from './operator-error';
import { allRoutes } from './routes';
import { warmUpNearby } from './services/nearby/dog-index';
import type { Settings } from './settings';

export interface ServerOverrides extends ContextOverrides {
  /** Leaves jobs queued until `jobQueue.runDue` is called. */
  holdsJobs?: boolean;
  extraRoutes?: Routes[];
}

export interface RunningServer extends OpenContext {
  /** Such as `http://127.0.0.1:3000`. */
  url: string;
  app: FastifyInstance;
}

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<string> {
  await app.ready();
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop the program that has it, or set PORT.`
        : `Cannot listen on HOST ${host} and PORT ${port}: ${error.code}`,
    );
  });
  const reachableHost = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
  const urlHost = reachableHost.includes(':') ? `[${reachableHost}]` : reachableHost;
  return `http://${urlHost}:${(app.server.address() as AddressInfo).port}`;
}

export async function startServer(
  settings: Settings,
  { holdsJobs = false, extraRoutes = [], ...overrides }: ServerOverrides = {},
): Promise<RunningServer> {
  const { context, jobQueue, close } = await openContext(settings, overrides);
  try {
    const app = await createHttpApp(context, [...allRoutes, ...extraRoutes]);
    await warmUpNearby(context.db);
    const url = await listen(app, settings);
    if (!holdsJobs) await jobQueue.startWorkers(context);
    return { url, app, context, jobQueue, close: () => app.close().then(close) };
  } catch (error) {
    await close();
    throw error;
  }
}
