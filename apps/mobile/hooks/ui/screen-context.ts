import { createContext } from 'react';

interface Screen {
  isOnTab: boolean;
  isFocused: () => boolean;
}

/** What shared parts need of navigation. Sign-in uses them, and loads without that library. */
export const ScreenContext = createContext<Screen>({ isOnTab: false, isFocused: () => true });
