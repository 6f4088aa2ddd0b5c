// A FlashList that loads the pages of its query as it scrolls. Only visible rows are mounted.
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

// How far beyond the viewport rows are mounted, in points.
const DRAW_DISTANCE = 250;
const ANCHORED = { disabled: false };
const UNANCHORED = { disabled: true };

/**
 * Other props go to FlashList.
 * @param props.query A result of useLiveQuery or usePagedQuery.
 */
export default function QueryList({ query, ...listProps }) {
  const { loadNext, loadPrevious, canDropPages } = query;
  const [isAtStart, setIsAtStart] = useState(true);
  // The visible rows must not move when pages before them are dropped or loaded. At the start of the list they must
  // move, so that a new first row is visible after a save.
  const contentPosition = canDropPages && !isAtStart ? ANCHORED : UNANCHORED;

  function trackScrollOffset({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    setIsAtStart(!loadPrevious && contentOffset.y < layoutMeasurement.height);
  }

  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      onEndReached={loadNext}
      onEndReachedThreshold={1}
      onStartReached={loadPrevious}
      onStartReachedThreshold={2}
      onScroll={canDropPages ? trackScrollOffset : undefined}
      maintainVisibleContentPosition={contentPosition}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
