import { createContext } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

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
import { useRequiredContext } from '@/services/use-required-context';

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
  return createStore<VitalsState>((setState, getState) => ({
    sign: 'heart',
    count: createIdleCount(DEFAULT_WINDOWS_SECONDS.heart),
    isAsleep: false,
    selectSign(sign) {
      if (sign !== getState().sign)
        setState({ sign, count: createIdleCount(DEFAULT_WINDOWS_SECONDS[sign]) });
    },
    selectWindow(windowSeconds) {
      if (windowSeconds === getState().count.windowSeconds) return;
      setState({ count: createIdleCount(windowSeconds) });
    },
    toggleAgeGroup: (ageGroup) =>
      setState({ ageGroup: ageGroup === getState().ageGroup ? undefined : ageGroup }),
    setIsAsleep: (isAsleep) => setState({ isAsleep }),
    startCount: () => setState({ count: startCount(getState().count.windowSeconds, getNowMs()) }),
    advanceCount: () => setState({ count: advanceCount(getState().count, getNowMs()) }),
    addTap: () => setState({ count: addTap(getState().count, getNowMs()) }),
    abortCount: (status) => setState({ count: abortCount(getState().count, status, getNowMs()) }),
    resetCount: () => setState({ count: createIdleCount(getState().count.windowSeconds) }),
  }));
}

export const VitalsStoreContext = createContext<StoreApi<VitalsState> | null>(null);

export function useVitalsStore(): StoreApi<VitalsState> {
  return useRequiredContext(VitalsStoreContext, 'VitalsStoreContext');
}

export function useVitals<Selection>(select: (state: VitalsState) => Selection): Selection {
  return useStore(useVitalsStore(), select);
}
