import { screen } from '@testing-library/react-native';

import { openPage, pressElement, runAction } from './interactions';
import { renderApp } from './renderApp';

export async function renderHomePage(options) {
  const services = await renderApp(options);
  await openPage('Home');
  return services;
}

export function pressLabel(label) {
  return pressElement(screen.getByLabelText(label));
}

export function reportState(services, ...args) {
  return runAction(() => services.home.reportState(...args));
}

export function ringDoorbell(services) {
  return runAction(() => services.home.emitAlert('doorbell'));
}
