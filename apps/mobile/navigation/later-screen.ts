import type { ComponentType } from 'react';
import * as screens from './later-screens';

export const { BackgroundWork } = screens;

/** A phone has its whole bundle on disk, so nothing needs deferring. */
export function laterScreen<Props = object>(name: keyof typeof screens): ComponentType<Props> {
  // eslint-disable-next-line import/namespace -- The type of `name` already checks it.
  return screens[name] as ComponentType<Props>;
}
