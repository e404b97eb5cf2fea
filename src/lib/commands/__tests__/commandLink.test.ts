import { buildCommandLink, parseCommandLink } from '../commandLink';

test.each([
  ['SCONCE://Timer/?Seconds=90&label=', { type: 'setTimer', durationSec: 90 }],
  [
    'sconce://alarm?time=6:30&days=Fri-Mon,+weds',
    { type: 'setAlarm', time: '06:30', repeatDays: [0, 1, 3, 5, 6] },
  ],
  ['sconce://music', { type: 'playMusic' }],
  ['sconce://page?name=%20WorldClock', { type: 'openPage', pageId: 'clock', clockTabId: 'world' }],
  [
    'sconce://reminder?title=Bins&due=2027-04-30',
    { type: 'addReminder', title: 'Bins', dueDate: '2027-04-30' },
  ],
])('%s is accepted', (link, command) => {
  expect(parseCommandLink(link)).toEqual({ command });
});

test.each([
  ['https://timer?seconds=60', /isn’t written correctly/],
  ['sconce://timer?seconds=60&seconds=90', /isn’t written correctly/],
  ['sconce://reminder?title=%E0%A4%A', /isn’t written correctly/],
  ['sconce://reminder?title=Flat#2', /isn’t written correctly/],
  ['sconce://constructor', /doesn’t know that link/],
  ['sconce://timer', /“seconds”/],
  ['sconce://timer?seconds=-5', /“seconds”/],
  ['sconce://timer?seconds=1e3', /“seconds”/],
  ['sconce://alarm?time=24:30', /“time”/],
  ['sconce://alarm?time=07:00&days=mon,someday', /“days”/],
  ['sconce://scene?name=Dinner&confirm=no', /“confirm”/],
  ['sconce://page?name=settings', /“name” of a page/],
  ['sconce://reminder?title=%20', /“title”/],
  ['sconce://reminder?title=Bins&due=2027-02-30', /“due”/],
])('%s is refused with its cause', (link, expectedMessage) => {
  expect(parseCommandLink(link)).toEqual({ error: expect.stringMatching(expectedMessage) });
});

test('a link can have 2,000 characters and no more', () => {
  const link = 'sconce://recipe?query=soup'.padEnd(2000, '+');

  expect(parseCommandLink(link).command).toEqual({ type: 'showRecipe', query: 'soup' });
  expect(parseCommandLink(`${link}+`).error).toMatch(/2,000 characters/);
});

test('reserved characters stay text in a built link', () => {
  const title = 'Crème & 100% juice + #2 🍊 &list=Work';

  expect(parseCommandLink(buildCommandLink('reminder', { title })).command).toEqual({
    type: 'addReminder',
    title,
  });
});
