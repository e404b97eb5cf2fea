import { fireEvent, screen } from '@testing-library/react-native';

import { buildLayout } from '../../../../test/builders/layout';
import { buildSharedProfile } from '../../../../test/builders/profiles';
import {
  advanceTime,
  openPage,
  pressButton,
  runAction,
  setLifecycleState,
} from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import { recordRenders } from '../../../../test/renderRecorder';
import { ClockFace } from '../../../components/clock/ClockFace';
import { PAGE_IDS } from '../../../lib/pages/pageIds';

test('shows the enabled pages in the profile’s order', async () => {
  const profile = buildSharedProfile({ pageOrder: [...PAGE_IDS].reverse(), enabledPages: ['today', 'home'] });
  await renderApp({ records: { profiles: [profile] } });

  expect(screen.getAllByRole('tab', { name: / page$/ }).map((tab) => tab.props.accessibilityLabel)).toEqual([
    'Home page',
    'Today page',
  ]);
});

test('a long press on a widget opens the layout editor', async () => {
  await renderApp({ records: { widgets: buildLayout(['notes', 0, 0, 4, 2]) } });

  await runAction(() => fireEvent(screen.getByText('No notes'), 'longPress'));

  expect(screen.getByRole('heading', { name: 'Edit Today' })).toBeOnTheScreen();
});

test('keeps the display awake only while the app is in front', async () => {
  const services = await renderApp();
  expect(services.keepAwake.activeTags).toContain('display');

  await setLifecycleState(services, 'background');

  expect(services.keepAwake.activeTags.size).toBe(0);
});

test('a page that is off screen does not render as time passes', async () => {
  await renderApp({ accessStatus: 'denied', records: { widgets: buildLayout(['clock', 0, 0, 4, 3]) } });
  await openPage('Home');

  const renderedNames = await recordRenders(() => advanceTime(60_000));

  expect(renderedNames).toContain('HeaderClock');
  expect(renderedNames).not.toContain(ClockFace.name);
});

test('a page that the device cannot support can be hidden', async () => {
  await renderApp({ accessStatus: 'unsupported' });
  await openPage('Home');

  await pressButton('Hide this page');

  expect(screen.queryByRole('tab', { name: 'Home page' })).not.toBeOnTheScreen();
});
