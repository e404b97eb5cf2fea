import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

import { NativePagerView } from '../NativePagerView';

function renderPager() {
  const onPageIndexChange = jest.fn();
  const buildElement = (pageIndex) => (
    <NativePagerView pageIndex={pageIndex} onPageIndexChange={onPageIndexChange}>
      {['today', 'weather', 'home'].map((pageId) => (
        <View key={pageId} />
      ))}
    </NativePagerView>
  );
  render(buildElement(0));
  const pager = screen.UNSAFE_getByType(PagerView);
  const commands = [];
  for (const name of ['setPage', 'setPageWithoutAnimation'])
    jest.spyOn(pager.instance, name).mockImplementation((index) => commands.push([name, index]));
  return {
    pager,
    commands,
    onPageIndexChange,
    setPageIndex: (index) => screen.rerender(buildElement(index)),
  };
}

test.each([
  [1, 'setPage'],
  [2, 'setPageWithoutAnimation'],
])('a move of %i pages calls %s', (pageIndex, expectedCommand) => {
  const { commands, setPageIndex } = renderPager();

  setPageIndex(pageIndex);

  expect(commands).toEqual([[expectedCommand, pageIndex]]);
});

test('a swipe is reported and is not sent back to the native pager', () => {
  const { pager, commands, onPageIndexChange, setPageIndex } = renderPager();

  fireEvent(pager, 'pageSelected', { nativeEvent: { position: 1 } });
  setPageIndex(1);

  expect(onPageIndexChange.mock.calls).toEqual([[1]]);
  expect(commands).toEqual([]);
});
