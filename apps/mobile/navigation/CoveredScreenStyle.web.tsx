import type { ReactNode } from 'react';

const RULE = `[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}`;

/**
 * The web stack takes a covered screen out of the layout. A recycling list then measures every row
 * as empty and loses its place, so this keeps such a screen laid out and only hides it.
 */
export function CoveredScreenStyle(): ReactNode {
  return <style>{RULE}</style>;
}
