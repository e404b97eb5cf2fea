import { PAGE_IDS } from '../pageIds';
import { getEnabledPageIds, setPageEnabled } from '../pageOrder';

const REVERSED_ORDER = [...PAGE_IDS].reverse();

test('returns the enabled pages in the stored order', () => {
  expect(getEnabledPageIds({ pageOrder: REVERSED_ORDER, enabledPages: ['today', 'home'] })).toEqual([
    'home',
    'today',
  ]);
});

test('enables the pages that the stored order does not list', () => {
  expect(getEnabledPageIds({ pageOrder: ['today'], enabledPages: ['today'] })).toEqual(PAGE_IDS);
});

test('ignores an unknown page identifier', () => {
  expect(getEnabledPageIds({ pageOrder: ['garden', ...PAGE_IDS], enabledPages: ['garden'] })).toEqual([
    'today',
  ]);
});

test('keeps the last enabled page on', () => {
  expect(setPageEnabled({ pageOrder: PAGE_IDS, enabledPages: ['home'] }, 'home', false).enabledPages).toEqual(
    ['home'],
  );
});
