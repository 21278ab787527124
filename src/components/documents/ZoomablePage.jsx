import { useRef, useState } from 'react';
import { View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

const MAX_SCALE = 6;
const MIN_ZOOMED_SCALE = 1.02;

/** Fits `children` to the proportions of `page`, with pinch and double-tap zoom. */
export function ZoomablePage({ page, onZoomChange, children }) {
  const zoomRef = useRef(null);
  const [containerSize, setContainerSize] = useState({ width: 1, height: 1 });
  const [isZoomed, setIsZoomed] = useState(false);

  function handleGestureEnd() {
    const isNowZoomed = zoomRef.current?.getState().scale > MIN_ZOOMED_SCALE;
    setIsZoomed(isNowZoomed);
    onZoomChange?.(isNowZoomed);
  }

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
