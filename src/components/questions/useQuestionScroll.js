import { useEffect, useRef } from 'react';

const SCROLL_RETRY_DELAY_MS = 50;

/** Scrolls a virtualized list of questions. Spread `listProps` on its `ItemList`. */
export function useQuestionScroll(questionCount) {
  const listRef = useRef(null);
  const retryTimeoutRef = useRef(null);

  // The list throws for an index that is out of range, as a pending retry's can be after a removal.
  useEffect(() => () => clearTimeout(retryTimeoutRef.current), [questionCount]);

  function scrollToQuestion(index) {
    clearTimeout(retryTimeoutRef.current);
    listRef.current?.scrollToIndex({ index });
  }

  // A question that is not rendered yet has no position; moving toward it renders more of them.
  function scrollTowardQuestion({ index, averageItemLength }) {
    listRef.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
    retryTimeoutRef.current = setTimeout(() => scrollToQuestion(index), SCROLL_RETRY_DELAY_MS);
  }

  return {
    scrollToQuestion,
    scrollToTop: () => listRef.current?.scrollToOffset({ offset: 0 }),
    listProps: {
      ref: listRef,
      onScrollToIndexFailed: scrollTowardQuestion,
    },
  };
}
