import { useEffect, useRef, useState } from 'react';
import PagerView from 'react-native-pager-view';

/** A controlled pager. Each child is one page. */
export function Pager({ pageIndex, onPageChange, isScrollEnabled, children }) {
  const pagerRef = useRef(null);
  const visibleIndexRef = useRef(pageIndex);
  const [initialPageIndex] = useState(pageIndex);

  useEffect(() => {
    // After a swipe the pager is already moving to `pageIndex`, and a jump would interrupt it.
    if (visibleIndexRef.current === pageIndex) return;
    visibleIndexRef.current = pageIndex;
    pagerRef.current.setPageWithoutAnimation(pageIndex);
  }, [pageIndex]);

  function handlePageSelected({ nativeEvent }) {
    visibleIndexRef.current = nativeEvent.position;
    onPageChange(nativeEvent.position);
  }

  return (
    <PagerView
      ref={pagerRef}
      style={{ flex: 1 }}
      initialPage={initialPageIndex}
      scrollEnabled={isScrollEnabled}
      onPageSelected={handlePageSelected}
    >
      {children}
    </PagerView>
  );
}
