import { useAssets } from 'expo-asset';
import { useEffect } from 'react';
import { WebView } from 'react-native-webview';

import rendererPage from '../../assets/generated/renderer.html';

/** The WebView for the page in renderer/. `ref` receives `postMessage(text)`. */
export function RendererView({ ref, onMessage, onTerminate }) {
  const [assets, assetError] = useAssets(rendererPage);
  useEffect(() => {
    if (assetError) onTerminate();
  }, [assetError, onTerminate]);

  if (!assets) return null;
  const uri = assets[0].localUri;
  return (
    <WebView
      ref={ref}
      source={{ uri }}
      allowFileAccess
      allowingReadAccessToURL={uri}
      // A URL outside this list would open in the browser, so the next prop does the filtering.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:')}
      cacheEnabled={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onTerminate}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
    />
  );
}
