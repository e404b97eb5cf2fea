import type { Command } from '../../lib/commands/command';
import type { IconName } from '../Icon';
import type { DiscFill } from '../IconDisc';

interface CommandExample {
  /** Followed by "in Sconce", this is the App Shortcut's phrase. */
  title: string;
  icon: IconName;
  fill: DiscFill;
  phrase: string;
  link: string;
}

export const COMMAND_EXAMPLES: Record<Command['type'], CommandExample> = {
  setTimer: {
    title: 'Set a timer',
    icon: 'timer-outline',
    fill: 'orange',
    phrase: 'Set a pasta timer for ten minutes',
    link: 'sconce://timer?seconds=600&label=Pasta',
  },
  setAlarm: {
    title: 'Set an alarm',
    icon: 'alarm',
    fill: 'orange',
    phrase: 'Wake me at 6:30 on weekdays',
    link: 'sconce://alarm?time=06:30&days=weekdays',
  },
  playMusic: {
    title: 'Play music',
    icon: 'music-note',
    fill: 'pink',
    phrase: 'Play my dinner playlist',
    link: 'sconce://music?query=Dinner',
  },
  runScene: {
    title: 'Run a scene',
    icon: 'home-variant',
    fill: 'amber',
    phrase: 'Run the good night scene',
    link: 'sconce://scene?name=Good%20night',
  },
  openPage: {
    title: 'Open a page',
    icon: 'view-carousel',
    fill: 'blue',
    phrase: 'Show the weather',
    link: 'sconce://page?name=weather',
  },
  addReminder: {
    title: 'Add a reminder',
    icon: 'format-list-checks',
    fill: 'violet',
    phrase: 'Add milk to the shopping list',
    link: 'sconce://reminder?title=Milk&list=Shopping',
  },
  showRecipe: {
    title: 'Show a recipe',
    icon: 'silverware-fork-knife',
    fill: 'green',
    phrase: 'Show me a curry recipe',
    link: 'sconce://recipe?query=curry',
  },
};
