import { create } from 'zustand';

export const useConnectivity = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useConnectivity((state) => state.isOnline);
}
