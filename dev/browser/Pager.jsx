import { Children, useEffect, useRef } from 'react';

const PAGE_STYLE = { display: 'flex', flex: '0 0 100%', minWidth: 0, scrollSnapAlign: 'start' };

export function Pager({ pageIndex, onPageChange, isScrollEnabled, children }) {
  const containerRef = useRef(null);

  useEffect(() => {
    containerRef.current.scrollTo({ left: pageIndex * containerRef.current.clientWidth });
  }, [pageIndex]);

  function handleScrollEnd() {
    const { scrollLeft, clientWidth } = containerRef.current;
    if (clientWidth > 0) onPageChange(Math.round(scrollLeft / clientWidth));
  }

  const style = {
    display: 'flex',
    flex: 1,
    minHeight: 0,
    overflowX: isScrollEnabled ? 'auto' : 'hidden',
    scrollSnapType: 'x mandatory',
    scrollbarWidth: 'none',
  };
  return (
    <div ref={containerRef} tabIndex={0} onScrollEnd={handleScrollEnd} style={style}>
      {Children.map(children, (child) => (
        <div style={PAGE_STYLE}>{child}</div>
      ))}
    </div>
  );
}
