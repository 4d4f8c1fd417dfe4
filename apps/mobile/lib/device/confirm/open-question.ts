import { create } from 'zustand';
import type { Question } from './question';

/** The question that a browser is showing. It has no alert that we could word or style. */
export const useOpenQuestion = create<{ open?: Question & { answer: (yes: boolean) => void } }>(
  () => ({}),
);
