import { createContext, use, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, TextInput, View } from 'react-native';
import { create } from 'zustand';
import { ScreenContext } from '@/hooks/ui/screen-context';
import { focusField } from '@/lib/device/focus-field';
import { space } from '@/theme/tokens';

/** React Native's types leave this method out. */
type Scroller = ScrollView & { getInnerViewRef: () => View };

interface FaultyField {
  view: View;
  input?: TextInput | null;
  scroller: Scroller;
}

/** The page or sheet that scrolls the fields inside it. */
export const ScrollerContext = createContext<RefObject<ScrollView | null> | null>(null);

const useIsErrorSought = create(() => false);
const faultyFields = new Set<FaultyField>();

/**
 * Scrolls the screen in front to its topmost field with an error, and focuses it. Call it when a
 * submit is refused: the errors need not have been drawn yet.
 */
export function revealFirstError(): void {
  useIsErrorSought.setState(true);
}

function measure(field: FaultyField): Promise<FaultyField & { top: number }> {
  return new Promise((resolve) =>
    field.view.measureLayout(field.scroller.getInnerViewRef(), (_left, top) =>
      resolve({ ...field, top }),
    ),
  );
}

async function revealTopmost(): Promise<void> {
  if (!useIsErrorSought.getState()) return;
  const measuring = Promise.all([...faultyFields].map(measure));
  useIsErrorSought.setState(false);
  const [first] = (await measuring).sort((a, b) => a.top - b.top);
  if (!first) return;
  // At once, because the keyboard that opens next scrolls on from wherever the page is.
  first.scroller.scrollTo({ y: Math.max(0, first.top - space.lg), animated: false });
  focusField(first.view, first.input);
}

/** Lets `revealFirstError` find a field. The result goes on the view that wraps it. */
export function useFieldRef(
  hasError: boolean,
  inputRef?: RefObject<TextInput | null>,
): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const scrollerRef = use(ScrollerContext);
  const { isFocused } = use(ScreenContext);
  const isSought = useIsErrorSought((isErrorSought) => isErrorSought && hasError);

  useEffect(() => {
    const view = viewRef.current;
    const scroller = scrollerRef?.current as Scroller | null | undefined;
    if (!isSought || !view || !scroller || !isFocused()) return;
    const field = { view, input: inputRef?.current, scroller };
    faultyFields.add(field);
    // By the next frame, every error of this submit has been laid out.
    const frame = requestAnimationFrame(() => void revealTopmost());
    return () => {
      faultyFields.delete(field);
      cancelAnimationFrame(frame);
    };
  }, [isSought, inputRef, isFocused, scrollerRef]);

  return viewRef;
}
