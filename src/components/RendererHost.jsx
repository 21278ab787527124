import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { useAdapters } from '../context/AdaptersContext';

/** Mounts the renderer's hidden WebView while the `renderer` service has a session. */
export function RendererHost() {
  const { renderer, crypto, RendererView } = useAdapters();
  const [sessionId, setSessionId] = useState(null);
  const viewRef = useRef(null);

  useEffect(() => {
    renderer.attachHost({
      mountPage: () => setSessionId(crypto.createId()),
      unmountPage: () => setSessionId(null),
      postMessage: (message) => viewRef.current.postMessage(message),
    });
  }, [renderer, crypto]);

  if (!sessionId) return null;
  return (
    <View aria-hidden className="pointer-events-none absolute h-px w-px overflow-hidden opacity-0">
      <RendererView
        key={sessionId}
        ref={viewRef}
        onMessage={renderer.handleMessage}
        onTerminate={renderer.handleTermination}
      />
    </View>
  );
}
