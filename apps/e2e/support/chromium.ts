import { chromium, type Browser } from '@playwright/test';
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function onPath(...names: string[]): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find((path) => existsSync(path));
}

/** CHROMIUM_PATH, or a Chromium on PATH, or else Playwright's own, which is installed if missing. */
function chromiumPath(): string {
  const path = process.env.CHROMIUM_PATH ?? onPath('chromium', 'chromium-browser', 'google-chrome');
  if (path) return path;
  if (!existsSync(chromium.executablePath()))
    execSync('npx playwright install chromium', { stdio: 'inherit' });
  return chromium.executablePath();
}

/** Prefers the headless shell, which is lighter than the full browser but has no notifications. */
export function lightChromiumPath(): string {
  return process.env.CHROMIUM_PATH ?? onPath('chromium-headless-shell') ?? chromiumPath();
}

/** For `test.use` at the top of a file whose tests need notifications. */
export function fullBrowser(): { launchOptions: { executablePath: string } } {
  return { launchOptions: { executablePath: chromiumPath() } };
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: chromiumPath() });
}
