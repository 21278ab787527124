import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

const MAX_SCALE = 6;
const MIN_ZOOMED_SCALE = 1.02;

/** Fits `children` to the proportions of `page`, with pinch and double-tap zoom. */
export function ZoomablePage({ page, isZoomed, onZoomChange, children }) {
  const zoomRef = useRef(null);
  const [containerSize, setContainerSize] = useState({ width: 1, height: 1 });
  const handleGestureEnd = () => onZoomChange(zoomRef.current?.getState().scale > MIN_ZOOMED_SCALE);

  useEffect(() => {
    if (!isZoomed) zoomRef.current.reset(false);
  }, [isZoomed]);

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
    >
      {/* Panning is off until zoomed, so that a swipe reaches the pager or the scroll view. */}
      <ResumableZoom
        ref={zoomRef}
        extendGestures
        maxScale={MAX_SCALE}
        panEnabled={isZoomed}
        onGestureEnd={handleGestureEnd}
      >
        <View style={fitContainer(page.width / page.height, containerSize)}>{children}</View>
      </ResumableZoom>
    </View>
  );
}
