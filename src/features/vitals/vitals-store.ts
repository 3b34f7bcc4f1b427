import { createContext, use } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  abortCount,
  type AbortedStatus,
  addTap,
  advanceCount,
  type BeatCount,
  createIdleCount,
  startCount,
} from '@/domain/vitals/beat-count';
import type { AgeGroup, VitalSign } from '@/domain/vitals/normal-ranges';

interface VitalsState {
  sign: VitalSign;
  count: BeatCount;
  ageGroup?: AgeGroup;
  isAsleep: boolean;
  /** Another sign or window discards the count, which would otherwise be read in the wrong terms. */
  selectSign(sign: VitalSign): void;
  selectWindow(windowSeconds: number): void;
  toggleAgeGroup(ageGroup: AgeGroup): void;
  setIsAsleep(isAsleep: boolean): void;
  startCount(): void;
  advanceCount(): void;
  addTap(): void;
  abortCount(status: AbortedStatus): void;
  resetCount(): void;
}

/** Breaths are few, so one more or less in a short window changes the rate too much. */
const DEFAULT_WINDOWS_SECONDS = { heart: 15, breathing: 60 };

export function createVitalsStore(getNowMs: () => number): StoreApi<VitalsState> {
  return createStore<VitalsState>((set, get) => ({
    sign: 'heart',
    count: createIdleCount(DEFAULT_WINDOWS_SECONDS.heart),
    isAsleep: false,
    selectSign(sign) {
      if (sign !== get().sign) set({ sign, count: createIdleCount(DEFAULT_WINDOWS_SECONDS[sign]) });
    },
    selectWindow(windowSeconds) {
      if (windowSeconds === get().count.windowSeconds) return;
      set({ count: createIdleCount(windowSeconds) });
    },
    toggleAgeGroup: (ageGroup) =>
      set({ ageGroup: ageGroup === get().ageGroup ? undefined : ageGroup }),
    setIsAsleep: (isAsleep) => set({ isAsleep }),
    startCount: () => set({ count: startCount(get().count.windowSeconds, getNowMs()) }),
    advanceCount: () => set({ count: advanceCount(get().count, getNowMs()) }),
    addTap: () => set({ count: addTap(get().count, getNowMs()) }),
    abortCount: (status) => set({ count: abortCount(get().count, status, getNowMs()) }),
    resetCount: () => set({ count: createIdleCount(get().count.windowSeconds) }),
  }));
}

export const VitalsStoreContext = createContext<StoreApi<VitalsState> | null>(null);

export function useVitalsStore(): StoreApi<VitalsState> {
  const store = use(VitalsStoreContext);
  if (!store) throw new Error('useVitalsStore requires a VitalsStoreContext provider');
  return store;
}

/** Subscribes to part of the state. The component renders when that part changes shallowly. */
export function useVitals<Selection>(select: (state: VitalsState) => Selection): Selection {
  return useStore(useVitalsStore(), useShallow(select));
}
