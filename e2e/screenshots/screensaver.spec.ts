import { defineScreenshot } from '../support/screenshots';

defineScreenshot('screensaver-clock', {}, (page) => page.clock.fastForward('11:00'));
