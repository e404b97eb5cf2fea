import fc from 'fast-check';

import { EVERY_DAY, WEEKDAYS } from '../../../../test/builders/clock';
import { SAMPLE_TIME } from '../../../../test/time';
import { parseVoiceCommand } from '../parseVoiceCommand';

const NOW = new Date(SAMPLE_TIME);

test.each([
  ['set a pasta timer for ten minutes', 600, 'Pasta'],
  ['timer for an hour and a half', 5400, undefined],
  ['  Please SET a 10-minute   timer. ', 600, undefined],
  ['set a half hour timer', 1800, undefined],
  ['start a twenty five minute rice timer', 1500, 'Rice'],
  ['can you set a timer for 1 hour 5 minutes for the roast please', 3900, 'Roast'],
  ['set a timer for the eggs for 90 seconds', 90, 'Eggs'],
  ['set a timer called crème brûlée for 40 minutes', 2400, 'Crème brûlée'],
  ['set timer 5 minutes', 300, undefined],
])('“%s” sets a timer', (phrase, durationSec, label) => {
  expect(parseVoiceCommand(phrase, NOW)).toEqual({ type: 'setTimer', durationSec, label });
});

test.each([
  ['wake me at 6:30 on weekdays', '06:30', { repeatDays: WEEKDAYS }],
  ['wake me up at six thirty', '06:30', {}],
  ['wake me at seven oh five', '07:05', {}],
  ['wake me at 645', '06:45', {}],
  ['wake me at half six', '06:30', {}],
  ['wake me at 4', '04:00', {}],
  ['set an alarm for quarter to seven', '06:45', {}],
  ['set an alarm for twenty past eight in the evening', '20:20', {}],
  ['Set an alarm for 7 p.m.', '19:00', {}],
  ['set an alarm for 7:15am', '07:15', {}],
  ['set a 7 am alarm', '07:00', {}],
  ['alarm for 18:45', '18:45', {}],
  ['set an alarm for noon', '12:00', {}],
  ['set an alarm for midnight', '00:00', {}],
  ['set an alarm for ten to midnight', '23:50', {}],
  ['set an alarm for 9 o’clock tonight', '21:00', {}],
  ['set an alarm for 3:30', '15:30', {}],
  ['set an alarm for 03:30', '03:30', {}],
  ['set a gym alarm for 6 every Monday and Thursday', '06:00', { repeatDays: [1, 4], label: 'Gym' }],
  ['set an alarm for 8 pm called bins', '20:00', { label: 'Bins' }],
  ['wake me at 7 Monday to Friday', '07:00', { repeatDays: WEEKDAYS }],
  ['wake me at 9 at weekends', '09:00', { repeatDays: [0, 6] }],
  ['set an alarm for 10 every night', '22:00', { repeatDays: EVERY_DAY }],
  ['wake me every day at 7', '07:00', { repeatDays: EVERY_DAY }],
  ['wake me tomorrow morning at 7', '07:00', { date: '2027-04-10' }],
  ['wake me at 7 on Monday', '07:00', { date: '2027-04-12' }],
  ['wake me in 30 seconds', '07:43', { date: '2027-04-09' }],
  ['wake me at 6 am on weekday mornings', '06:00', { repeatDays: WEEKDAYS }],
  ['set an alarm for nineteen thirty', '19:30', {}],
  ['set an alarm for 6:30 am tomorrow', '06:30', { date: '2027-04-10' }],
  ['wake me in twenty minutes', '08:02', { date: '2027-04-09' }],
])('“%s” sets an alarm for %s', (phrase, time, fields) => {
  expect(parseVoiceCommand(phrase, NOW)).toEqual({ type: 'setAlarm', time, repeatDays: [], ...fields });
});

test('an hour without am or pm is in the evening when that is soon', () => {
  expect(parseVoiceCommand('set an alarm for 7', new Date('2027-04-09T18:00+01:00')).time).toBe('19:00');
});

test.each([
  ['add milk to the shopping list', { title: 'Milk', listName: 'shopping' }],
  ['put corn on the cob on my shopping list', { title: 'Corn on the cob', listName: 'shopping' }],
  ['add a 3 minute egg timer to the list', { title: 'A 3 minute egg timer' }],
  ['add stamps to my to do list', { title: 'Stamps', listName: 'to do' }],
  ['remind me to go to the bank tomorrow', { title: 'Go to the bank', dueDate: '2027-04-10' }],
  ['remind me on Tuesday to call Zoë', { title: 'Call Zoë', dueDate: '2027-04-13' }],
  ['remind me to call Mum at 5 pm', { title: 'Call Mum at 5 pm', dueDate: '2027-04-09' }],
  ['remind me to move the plant out of the sun', { title: 'Move the plant out of the sun' }],
  ['add a reminder to call April', { title: 'Call April' }],
])('“%s” adds a reminder', (phrase, fields) => {
  expect(parseVoiceCommand(phrase, NOW)).toEqual({ type: 'addReminder', ...fields });
});

test.each([
  ['show me a lasagne recipe', { type: 'showRecipe', query: 'lasagne' }],
  ['find a recipe for apple pie', { type: 'showRecipe', query: 'apple pie' }],
  ['How do I make pancakes?', { type: 'showRecipe', query: 'pancakes' }],
  ['show me a recipe', { type: 'openPage', pageId: 'recipes' }],
  ['go to the Calendar page', { type: 'openPage', pageId: 'calendar' }],
  ['show me my alarms', { type: 'openPage', pageId: 'clock', clockTabId: 'alarms' }],
  ['play some music', { type: 'playMusic' }],
  ['play The Estuary', { type: 'playMusic', query: 'The Estuary' }],
  ['play my dinner playlist', { type: 'playMusic', query: 'dinner', kind: 'playlist' }],
  ['play the album Low Tide', { type: 'playMusic', query: 'Low Tide', kind: 'album' }],
  ['run the good night scene', { type: 'runScene', name: 'good night' }],
  ['activate film night', { type: 'runScene', name: 'film night' }],
])('“%s” is %j', (phrase, expectedCommand) => {
  expect(parseVoiceCommand(phrase, NOW)).toEqual(expectedCommand);
});

test.each([
  '',
  'tell me a joke',
  'set a timer',
  'set a timer for -5 minutes',
  'cancel the 10 minute timer',
  'don’t set a timer for ten minutes',
  'add five minutes to the timer',
  'dinner is in ten minutes',
  'cancel alarm for 7 am',
  'wake me at 25:00',
  'wake me at 7 every day except Sunday',
  'open the front door',
  'remind me to',
])('“%s” is not a command', (phrase) => {
  expect(parseVoiceCommand(phrase, NOW)).toBeNull();
});

test('every spoken 12-hour time gives its 24-hour time', () => {
  fc.assert(
    fc.property(fc.nat(23), fc.nat(59), (hour, minute) => {
      const [hourText, minuteText] = [hour, minute].map((value) => String(value).padStart(2, '0'));
      const phrase = `set an alarm for ${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;

      expect(parseVoiceCommand(phrase, NOW).time).toBe(`${hourText}:${minuteText}`);
    }),
  );
});
