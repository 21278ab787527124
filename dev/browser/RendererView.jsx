import { useEffect, useImperativeHandle, useRef, useState } from 'react';

// The bridge that react-native-webview injects.
const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') }</script>`;

let pagePromise = null;

/** Runs the phone's renderer page, unchanged, in an iframe. */
export function RendererView({ ref, onMessage, onTerminate }) {
  const frameRef = useRef(null);
  const [html, setHtml] = useState();

  useImperativeHandle(ref, () => ({
    postMessage: (text) => frameRef.current.contentWindow.postMessage(text, '*'),
  }));

  useEffect(() => {
    pagePromise ??= fetch('/generated/renderer.html').then((response) => response.text());
    pagePromise.then(
      (page) => setHtml(page.replace('<meta', `${BRIDGE_SCRIPT}<meta`)),
      onTerminate,
    );

    function handleMessage({ source, data }) {
      if (source === frameRef.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage, onTerminate]);

  return html ? <iframe ref={frameRef} title="Renderer" tabIndex={-1} srcDoc={html} /> : null;
}
