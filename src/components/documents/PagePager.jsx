import { useState } from 'react';
import { View } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';
import { usePreventScreenCapture } from '../../hooks/usePreventScreenCapture';
import { VaultPage } from './VaultPage';
import { ZoomablePage } from './ZoomablePage';

/**
 * Swipes through stored `pages`, with screen capture blocked. It decrypts the current page first,
 * then its two neighbours, and holds no others.
 */
export function PagePager({ pages, pageIndex, onPageChange, getLabel, skeletonFill }) {
  const { Pager } = useAdapters();
  const canDraw = usePreventScreenCapture();
  const [hasDrawnPage, setHasDrawnPage] = useState(false);
  const [zoomedPageId, setZoomedPageId] = useState(null);
  // Leaving a page ends its zoom.
  if (zoomedPageId && zoomedPageId !== pages[pageIndex].id) setZoomedPageId(null);
  const isMounted = (index) => canDraw && Math.abs(index - pageIndex) <= (hasDrawnPage ? 1 : 0);

  return (
    <Pager pageIndex={pageIndex} onPageChange={onPageChange} isScrollEnabled={!zoomedPageId}>
      {pages.map((page, index) => (
        <View key={page.id} collapsable={false} className="h-full w-full px-5">
          {isMounted(index) && (
            <ZoomablePage
              page={page}
              isZoomed={page.id === zoomedPageId}
              onZoomChange={(isZoomed) => setZoomedPageId(isZoomed ? page.id : null)}
            >
              <VaultPage
                page={page}
                label={getLabel(index)}
                skeletonFill={skeletonFill}
                onLoad={() => setHasDrawnPage(true)}
              />
            </ZoomablePage>
          )}
        </View>
      ))}
    </Pager>
  );
}
