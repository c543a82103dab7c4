import { useShallow } from 'zustand/react/shallow';

import type { BodyUnits } from '@/domain/habits/bodyUnits';
import { usePreferences } from '@/stores/preferences';

export function useBodyUnits(): BodyUnits {
  return usePreferences(
    useShallow(({ weightUnit, volumeUnit, heightUnit }) => ({ weightUnit, volumeUnit, heightUnit })),
  );
}
