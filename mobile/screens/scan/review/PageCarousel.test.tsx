import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import type { ScanPage } from '@/lib/scan/pages';

import { PageCarousel } from './PageCarousel';

jest.mock('../PageImage', () => ({ PageImage: () => null }));

const SIZE = { width: 390, height: 500 };
const PAGES = [{ id: 'a' }, { id: 'b' }, { id: 'c' }] as ScanPage[];

function renderCarousel() {
  const onSelect = jest.fn();
  render(<PageCarousel pages={PAGES} selectedIndex={1} onSelect={onSelect} size={SIZE} />);
  return { onSelect, scrollView: screen.UNSAFE_getByType(ScrollView) };
}

function createScrollEvent(x: number) {
  return { nativeEvent: { contentOffset: { x, y: 0 } } };
}

test('scrolling to a page selects it', () => {
  const { onSelect, scrollView } = renderCarousel();

  fireEvent.scroll(scrollView, createScrollEvent(2 * SIZE.width));

  expect(onSelect).toHaveBeenCalledWith(2);
});

test('a scroll event that arrives after unmounting keeps the selection', () => {
  const { onSelect, scrollView } = renderCarousel();
  const { onScroll } = scrollView.props;
  screen.unmount();

  onScroll(createScrollEvent(0));

  expect(onSelect).not.toHaveBeenCalled();
});
