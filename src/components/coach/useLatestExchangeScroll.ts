import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';

import { spacing } from '@/theme/metrics';

// A question and its chip stay in view above a long reply while they take at most this fraction of the list.
const MAX_QUESTION_HEIGHT_RATIO = 0.55;

interface Heights {
  list: number;
  footer: number;
  question: number;
  reply: number;
}

interface LatestExchangeScroll {
  updateHeights: (heights: Partial<Heights>) => void;
  stopFollowing: () => void;
}

function computeOffset({ list, footer, question, reply }: Heights): number {
  const visibleQuestionHeight = question <= list * MAX_QUESTION_HEIGHT_RATIO ? question : 0;
  return Math.max(0, footer + reply + visibleQuestionHeight + spacing.xs - list);
}

/** Keeps the start of the latest exchange in view until the user scrolls. An inverted list would show its end. */
export function useLatestExchangeScroll(
  listRef: RefObject<FlatList | null>,
  latestId: string | undefined,
): LatestExchangeScroll {
  const heightsRef = useRef<Heights>({ list: Infinity, footer: 0, question: 0, reply: 0 });
  const isFollowingRef = useRef(true);

  useEffect(() => {
    isFollowingRef.current = true;
    listRef.current?.scrollToOffset({ offset: computeOffset(heightsRef.current), animated: false });
  }, [latestId, listRef]);

  return {
    updateHeights(heights) {
      heightsRef.current = { ...heightsRef.current, ...heights };
      if (isFollowingRef.current)
        listRef.current?.scrollToOffset({ offset: computeOffset(heightsRef.current), animated: false });
    },
    stopFollowing() {
      isFollowingRef.current = false;
    },
  };
}
