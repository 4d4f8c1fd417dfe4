import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { LaterModule } from '@/lib/later-module';

/** Undefined until it has arrived. */
export function useLaterModule<Module>(later: LaterModule<Module>): Module | undefined {
  useEffect(() => void later.load(), [later]);
  return useStore(later, ({ module }) => module);
}
