import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { RendererView } from './RendererView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn() }));
jest.mock('expo-asset', () => ({ useAssets: () => [[{ localUri: 'file:///renderer.html' }]] }));

function renderWebView(props) {
  render(<RendererView {...props} />);
  return WebView.mock.lastCall[0];
}

test.each([
  ['file:///renderer.html', true],
  ['https://criss.test/', false],
])('navigation to %s is allowed: %s', (url, isAllowed) => {
  expect(renderWebView().onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

test("forwards the page's messages", () => {
  const onMessage = jest.fn();

  renderWebView({ onMessage }).onMessage({ nativeEvent: { data: '{}' } });

  expect(onMessage).toHaveBeenCalledWith('{}');
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone', 'onError'])(
  'reports %s',
  (eventName) => {
    const onTerminate = jest.fn();

    renderWebView({ onTerminate })[eventName]();

    expect(onTerminate).toHaveBeenCalled();
  },
);
