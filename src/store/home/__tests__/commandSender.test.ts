import { createFakeContext, SLOW_RESPONSE_MS } from '../../../../dev/fakes/fakeContext';
import { createFakeHome } from '../../../../dev/fakes/home';
import { installFakeTimers } from '../../../../test/time';
import { trackAccessories } from '../../../lib/home/tracking';
import { createHomeSession } from '../homeSession';

/** The session receives no reports, and each write takes `SLOW_RESPONSE_MS`. */
async function createSlowSession() {
  installFakeTimers();
  const context = createFakeContext('sample', true);
  const home = createFakeHome(context);
  const session = createHomeSession(home);
  session.accessories.setState(trackAccessories(await home.listHomes(), new Map(), 0), true);
  context.faultModes.setState({ home: 'slow' });
  return { ...session, listTargets: () => home.commands.map(({ target }) => target) };
}

test('merges the changes made during a write into one more write', async () => {
  const { sendCommand, listTargets } = await createSlowSession();

  for (const target of [{ level: 30 }, { level: 40 }, { hue: 10 }, { level: 50 }])
    sendCommand('reading-lamp', target);
  await jest.runAllTimersAsync();

  expect(listTargets()).toEqual([{ level: 30 }, { level: 50, hue: 10 }]);
});

test('refuses to queue an unlock', async () => {
  const { sendCommand, listTargets } = await createSlowSession();
  sendCommand('back-door', { lockTarget: 'locked' });

  expect(await sendCommand('back-door', { lockTarget: 'unlocked' })).toBe('busy');

  await jest.runAllTimersAsync();
  expect(listTargets()).toEqual([{ lockTarget: 'locked' }]);
});

test('an unlock that the lock never reports fails, and is not retried', async () => {
  const { sendCommand, listTargets } = await createSlowSession();

  const outcome = sendCommand('front-door', { lockTarget: 'unlocked' });
  await jest.runAllTimersAsync();

  expect(await outcome).toBe('noResponse');
  expect(listTargets()).toHaveLength(1);
});

test('a garage door may take 40 s to report', async () => {
  const { sendCommand, accessories } = await createSlowSession();
  const outcome = sendCommand('garage-door', { doorTarget: 'open' });
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS + 40_000);

  accessories.updateAccessory('garage-door', () => ({ state: { door: 'open' } }));
  await jest.runAllTimersAsync();

  expect(await outcome).toBeNull();
});

test('locking does not wait for the report of an earlier unlock', async () => {
  const { sendCommand, listTargets } = await createSlowSession();
  sendCommand('front-door', { lockTarget: 'unlocked' });
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

  sendCommand('front-door', { lockTarget: 'locked' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(listTargets().at(-1)).toEqual({ lockTarget: 'locked' });
});
