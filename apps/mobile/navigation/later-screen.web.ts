import { createElement, type ComponentType, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLaterModule } from '@/hooks/ui/use-later-module';
import { laterModule } from '@/lib/later-module';
import type * as LaterScreens from './later-screens';

/** A worker hands these screens over at once, and running them would hold up Nearby's first cards. */
const HEAD_START_MS = navigator.serviceWorker?.controller ? 500 : 0;

const screens = laterModule(() => import('./later-screens'));

setTimeout(screens.load, HEAD_START_MS);

/** Unlike a screen, it waits out the head start. */
export function BackgroundWork(): ReactNode {
  const work = useStore(screens, ({ module }) => module?.BackgroundWork);
  return work ? createElement(work) : null;
}

export function laterScreen<Props extends object = object>(
  name: keyof typeof LaterScreens,
): ComponentType<Props> {
  return function LaterScreen(props) {
    const screen = useLaterModule(screens)?.[name];
    return screen ? createElement(screen as ComponentType<Props>, props) : null;
  };
}
