import { createElement, type ComponentType } from 'react';
import { create } from 'zustand';
import type * as LaterScreens from './later-screens';

const RETRY_MS = 2000;

// A store, not `lazy`: that suspends once for each screen, even when its code has arrived.
const useLaterScreens = create<{ screens?: typeof LaterScreens }>(() => ({}));

function download(): void {
  import('./later-screens').then(
    (screens) => useLaterScreens.setState({ screens }),
    () => setTimeout(download, RETRY_MS),
  );
}

requestAnimationFrame(() => setTimeout(download));

export function laterScreen<Props extends object = object>(
  name: keyof typeof LaterScreens,
): ComponentType<Props> {
  return function LaterScreen(props) {
    const screen = useLaterScreens(({ screens }) => screens?.[name]);
    return screen ? createElement(screen as ComponentType<Props>, props) : null;
  };
}
