import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getCurrentExplanation, requestExplanation } from '@/ai/explanations';
import type { Explanation } from '@/domain/lab/explanation';
import type { Marker } from '@/domain/records';
import type { StoredExplanation } from '@/storage/repositories/explanations';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useModelStatus } from './useModelStatus';
import { useRuntime } from './useRuntime';

interface ModelExplanation {
  /** Null when the model has not been asked. */
  status: StoredExplanation['status'] | null;
  parts: Explanation | null;
  retryRequest: () => void;
}

/** Returns the model's explanation of a marker and, with consent, requests it when there is none. */
export function useModelExplanation({ id, reportId }: Marker): ModelExplanation {
  const { database } = useRuntime();
  const { isModelEnabled } = useModelStatus();
  const { data } = useDatabaseQuery(['explanation', id, reportId], (session) =>
    getCurrentExplanation(session, { id, reportId }),
  );
  const { mutate, isError } = useMutation({
    mutationFn: () => database.write((transaction) => requestExplanation(transaction, { id, reportId })),
  });

  const isRequestNeeded = isModelEnabled && data === null;
  useEffect(() => {
    if (isRequestNeeded) mutate();
  }, [isRequestNeeded, mutate]);

  return {
    status: isError ? 'failed' : (data?.status ?? null),
    parts: data?.parts ?? null,
    retryRequest: () => mutate(),
  };
}
