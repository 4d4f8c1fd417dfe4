import { createElement, useEffect, type ComponentType } from 'react';
import { create } from 'zustand';
import type * as LaterScreens from './later-screens';

const RETRY_MS = 2000;
/** A worker hands these screens over at once, and running them would hold up Nearby's first cards. */
const HEAD_START_MS = navigator.serviceWorker?.controller ? 500 : 0;

// A store, not `lazy`: that suspends once for each screen, even when its code has arrived.
const useLaterScreens = create<{ screens?: typeof LaterScreens }>(() => ({}));

function download(): void {
  import('./later-screens').then(
    (screens) => useLaterScreens.setState({ screens }),
    () => setTimeout(download, RETRY_MS),
  );
}

let isWanted = false;

function want(): void {
  if (!isWanted) download();
  isWanted = true;
}

setTimeout(want, HEAD_START_MS);

export function laterScreen<Props extends object = object>(
  name: keyof typeof LaterScreens,
): ComponentType<Props> {
  return function LaterScreen(props) {
    const screen = useLaterScreens(({ screens }) => screens?.[name]);
    useEffect(want, []);
    return screen ? createElement(screen as ComponentType<Props>, props) : null;
  };
}
