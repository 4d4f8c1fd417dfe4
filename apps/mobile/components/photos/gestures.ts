// One entry for all that needs the gesture libraries: Metro would move code that two late
// downloads share into the first.
export { DraggableTiles } from './DraggableTiles';
export { ZoomingPager } from './ZoomingPager';
