import { test as base, expect } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

import { ROOT_DIRECTORY } from './config';
import { SAMPLE_TIME } from '../../test/time';

export { expect, SAMPLE_TIME };

export const test = base.extend({
  previewUrl: [
    async ({}, provideFixture) => {
      const server = createServer(sirv(path.join(ROOT_DIRECTORY, 'dev/dist'))).listen(0, '127.0.0.1');
      await once(server, 'listening');
      await provideFixture(`http://127.0.0.1:${server.address().port}`);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provideFixture) => provideFixture(previewUrl),
  page: async ({ page }, provideFixture) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack || error.message));
    await provideFixture(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Starts the page's clock at `time`. It then runs, and `page.clock` can advance it. */
export async function installClock(page, time) {
  await page.clock.install({ time });
  // Playwright's Date ignores new.target, which breaks subclasses such as TZDate.
  await page.addInitScript(() => {
    const FakeDate = Date;
    globalThis.Date = new Proxy(FakeDate, {
      construct: (target, args, newTarget) => {
        const date = new target(...args);
        return newTarget === globalThis.Date ? date : Object.setPrototypeOf(date, newTarget.prototype);
      },
    });
  });
}

/**
 * Opens the dev entry. `records` replaces whole stores of the scenario, `time: null` keeps the real clock,
 * and the other options are link parameters.
 */
export async function openApp(page, { time = SAMPLE_TIME, records = {}, ...parameters } = {}) {
  if (time) await installClock(page, time);
  await page.addInitScript((value) => (globalThis.recordOverrides = value), records);
  await page.goto(`/?${new URLSearchParams({ controlPanel: 'off', ...parameters })}`);
  await page.getByRole('heading').first().waitFor();
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function openPage(page, title) {
  await page.getByRole('tab', { name: `${title} page` }).click();
}

export async function openLayoutEditor(page) {
  await pressButton(page, /^Profile menu/);
  await pressButton(page, 'Edit Today');
  await page.getByTestId('trash-target').waitFor();
}

export async function openSettings(page, sectionTitle) {
  await pressButton(page, /^Profile menu/);
  await pressButton(page, 'Settings');
  if (sectionTitle) await pressButton(page, sectionTitle);
}
