import { render, screen } from '@testing-library/react-native';
import PagerView from 'react-native-pager-view';

import { Pager } from './Pager';

jest.mock('react-native-pager-view', () => jest.fn());

function renderPager() {
  const setPageWithoutAnimation = jest.fn();
  const showPage = (pageIndex) => screen.rerender(<Pager pageIndex={pageIndex} />);
  render(<Pager pageIndex={0} onPageChange={showPage} />);
  const [props] = PagerView.mock.lastCall;
  props.ref.current = { setPageWithoutAnimation };
  return { props, showPage, setPageWithoutAnimation };
}

test('moves to a page that its parent selects', () => {
  const { showPage, setPageWithoutAnimation } = renderPager();

  showPage(2);

  expect(setPageWithoutAnimation.mock.calls).toEqual([[2]]);
});

test('does not interrupt a swipe', () => {
  const { props, setPageWithoutAnimation } = renderPager();

  props.onPageSelected({ nativeEvent: { position: 1 } });

  expect(setPageWithoutAnimation).not.toHaveBeenCalled();
});
