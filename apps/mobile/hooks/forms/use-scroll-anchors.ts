import { useRef, type RefCallback, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { space } from '@/theme/tokens';

interface ScrollAnchors<Name> {
  pageRef: RefObject<ScrollView | null>;
  /** For a view that wraps all of the page's content. */
  contentRef: RefObject<View | null>;
  anchor: (name: Name) => RefCallback<View>;
  scrollTo: (name: Name) => void;
}

/** Lets a page scroll to its parts by name. They are measured when needed, since they move. */
export function useScrollAnchors<Name>(): ScrollAnchors<Name> {
  const pageRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const views = useRef(new Map<Name, View | null>());

  function scrollTo(name: Name): void {
    // After the next layout, so that errors that are just appearing are counted.
    requestAnimationFrame(() => {
      if (!contentRef.current) return;
      views.current
        .get(name)
        ?.measureLayout(contentRef.current, (_x, y) =>
          pageRef.current?.scrollTo({ y: Math.max(0, y - space.sm) }),
        );
    });
  }

  return {
    pageRef,
    contentRef,
    anchor: (name) => (view) => void views.current.set(name, view),
    scrollTo,
  };
}
