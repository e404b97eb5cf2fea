import { openClockTab } from '../clockInteractions';
import { advanceTime, pressButton, setLifecycleState } from '../interactions';
import { readStoredRecords, renderApp } from '../renderApp';

test('a timer in the background notifies at zero and is done', async () => {
  const services = await renderApp();
  await openClockTab('Timers');
  await pressButton('1 min');
  await setLifecycleState(services, 'background');

  await advanceTime(59_999);
  expect(services.notifications.listDelivered()).toEqual([]);
  await advanceTime(1);

  expect(services.notifications.listDelivered()).toMatchObject([{ title: '1 min timer' }]);
  expect(await readStoredRecords(services, 'timers')).toMatchObject([{ state: 'done' }]);
});
