import { openPage, pressButton } from '../support/fixtures';
import { defineScreenshot, isPhoneViewport, setAccessStatus, setFaultModes } from '../support/screenshots';

function defineMusicScreenshot(name, prepareScreen = async () => {}, scenario = 'household') {
  defineScreenshot(`music-${name}`, { scenario }, async (page) => {
    await openPage(page, 'Music');
    await prepareScreen(page);
  });
}

function definePlayerScreenshot(name, prepareScreen) {
  defineMusicScreenshot(name, async (page) => {
    if (isPhoneViewport(page)) await pressButton(page, /^Now playing/);
    await prepareScreen(page);
  });
}

async function searchMusic(page, text) {
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByLabel('Songs, albums and artists').fill(text);
  await page.clock.runFor(400);
}

async function startSleepTimer(page) {
  await pressButton(page, 'Sleep timer');
  await page.getByRole('radio', { name: '15 minutes' }).click();
}

defineMusicScreenshot('library');
for (const scenario of ['empty', 'denied', 'offline']) defineMusicScreenshot(scenario, undefined, scenario);
defineMusicScreenshot('unsubscribed', (page) =>
  page.evaluate(() => globalThis.fakeServices.music.isSubscribed.setState(false)),
);
defineMusicScreenshot('unsupported', (page) => setAccessStatus(page, 'music', 'unsupported'));
for (const mode of ['slow', 'failing']) {
  defineMusicScreenshot(mode, async (page) => {
    await page.getByRole('heading', { name: 'Recently played' }).waitFor();
    await setFaultModes(page, { music: mode });
    await searchMusic(page, 'night');
  });
}
defineMusicScreenshot('section', (page) => pressButton(page, 'See all, Playlists'));
defineMusicScreenshot('playlist', async (page) => {
  await pressButton(page, 'Dinner, Playlist');
  await pressButton(page, 'More for Paper Boats');
});
defineMusicScreenshot('radio', async (page) => {
  await page.getByRole('tab', { name: 'Radio' }).click();
  await pressButton(page, 'Signal One, Live');
});
defineMusicScreenshot('search', (page) => searchMusic(page, 'light'));
definePlayerScreenshot('player', async (page) => {
  await pressButton(page, 'Play');
  await page.getByRole('switch', { name: 'Shuffle' }).click();
  await startSleepTimer(page);
});
definePlayerScreenshot('queue', (page) => pressButton(page, 'Queue'));
definePlayerScreenshot('speakers', (page) => pressButton(page, /^Speakers/));
definePlayerScreenshot('sleep-timer', async (page) => {
  await startSleepTimer(page);
  await pressButton(page, /^Sleep timer/);
});
defineScreenshot('music-screensaver', {}, async (page) => {
  await page.evaluate(() => globalThis.fakeServices.music.player.resumePlayback());
  await page.clock.fastForward('11:00');
  await page.evaluate(() => {
    const { player } = globalThis.fakeServices.music;
    return player.skipToEntry(player.getState().upNext.find(({ title }) => title.length > 30).id);
  });
});
