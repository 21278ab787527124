// The page in the app's hidden WebView. It answers each `{operation, payload}` message with
// `{result}` or `{error}`, and has no network access.
import { flattenPng } from './canvas';
import { openPdf, renderPdfPage } from './pdf';
import { watermarkPage } from './watermark';

const OPERATIONS = { openPdf, renderPdfPage, flattenPng, watermarkPage };

const sendReply = (reply) => window.ReactNativeWebView.postMessage(JSON.stringify(reply));

async function handleMessage(event) {
  const { operation, payload } = JSON.parse(event.data);
  try {
    sendReply({ result: await OPERATIONS[operation](payload) });
  } catch (error) {
    sendReply({
      error: {
        code: error.name === 'AppError' ? error.code : 'renderer_failed',
        message: error.message,
      },
    });
  }
}

// Android dispatches the message on `document` and iOS on `window`; the capture phase sees both.
window.addEventListener('message', handleMessage, { capture: true });
sendReply({ result: 'ready' });
