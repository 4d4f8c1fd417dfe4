/** The brand mark on a 100 × 100 grid: a paw whose pad is a heart. */
export const mark = {
  pad: 'M50 83C37 74 28 67 28 57.5 28 50.5 33.3 46 39.2 46 44 46 48 48.8 50 53 52 48.8 56 46 60.8 46 66.7 46 72 50.5 72 57.5 72 67 63 74 50 83Z',
  toes: [
    { cx: 20.5, cy: 41, rx: 7, ry: 9.5, transform: 'rotate(-26 20.5 41)' },
    { cx: 39, cy: 27, rx: 8, ry: 11, transform: 'rotate(-9 39 27)' },
    { cx: 61, cy: 27, rx: 8, ry: 11, transform: 'rotate(9 61 27)' },
    { cx: 79.5, cy: 41, rx: 7, ry: 9.5, transform: 'rotate(26 79.5 41)' },
  ],
  gradient: ['#2E9BFF', '#0050B3'],
} as const;
