import { laterModule } from '@/lib/later-module';

/** The gesture libraries are large. Until they load, or if they cannot, buttons do the same work. */
export const laterGestures = laterModule(() => import('./gestures'));
