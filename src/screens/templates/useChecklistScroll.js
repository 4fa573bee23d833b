import { useRef } from 'react';

const SCROLL_RETRY_DELAY_MS = 350;
const MAX_SCROLL_ATTEMPT_COUNT = 40;
// The list header ends with the first section's title and errors.
const VISIBLE_HEADER_HEIGHT = 200;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 75 };

/** Returns the functions that scroll the checklist, and the props that its list and header need. */
export default function useChecklistScroll() {
  const listRef = useRef(null);
  const headerHeightRef = useRef(0);
  const visibleRowIdsRef = useRef([]);
  const retryTimeoutIdRef = useRef(null);

  function cancelRetry() {
    clearTimeout(retryTimeoutIdRef.current);
  }

  function scrollToOffset(offset) {
    listRef.current?.scrollToOffset({ offset });
  }

  // The list only estimates the offset of a row that is not mounted, so one attempt can miss it.
  function scrollToRow(row, attemptNumber = 1) {
    cancelRetry();
    listRef.current?.scrollToItem({ item: row, viewPosition: 0.5 });
    retryTimeoutIdRef.current = setTimeout(() => {
      if (!visibleRowIdsRef.current.includes(row.id) && attemptNumber < MAX_SCROLL_ATTEMPT_COUNT) {
        scrollToRow(row, attemptNumber + 1);
      }
    }, SCROLL_RETRY_DELAY_MS);
  }

  return {
    scrollToRow,
    scrollToTop: () => scrollToOffset(0),
    scrollToFirstSection: () => scrollToOffset(headerHeightRef.current - VISIBLE_HEADER_HEIGHT),
    headerProps: {
      onLayout: ({ nativeEvent }) => {
        headerHeightRef.current = nativeEvent.layout.height;
      },
    },
    listProps: {
      ref: listRef,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: ({ viewableItems }) => {
        visibleRowIdsRef.current = viewableItems.map(({ key }) => key);
      },
      onScrollBeginDrag: cancelRetry,
      onScrollToIndexFailed: ({ index, averageItemLength }) =>
        listRef.current.scrollToOffset({
          offset: headerHeightRef.current + index * averageItemLength,
          animated: false,
        }),
    },
  };
}
