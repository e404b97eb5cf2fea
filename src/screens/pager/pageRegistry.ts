import type { ComponentType } from 'react';

import type { IconName } from '../../components/Icon';
import type { AccentName } from '../../lib/appearance/appearance';
import type { PageId } from '../../lib/pages/pageIds';
import { AREA_ACCENTS } from '../../theme/palettes';
import { CalendarPage } from '../calendar/CalendarPage';
import { ClockPage } from '../clock/ClockPage';
import { HomePage } from '../home/HomePage';
import { MusicPage } from '../music/MusicPage';
import { PhotosPage } from '../photos/PhotosPage';
import { RecipesPage } from '../recipes/RecipesPage';
import { TodayPage } from '../today/TodayPage';
import { WeatherPage } from '../weather/WeatherPage';

interface PageDefinition {
  title: string;
  icon: IconName;
  /** Null uses the theme's accent. */
  accentName: AccentName | null;
  /** Whether the page draws its own dark background in every theme. */
  isDark?: boolean;
  /** Renders a `PageFrame`. */
  Page: ComponentType;
}

export const PAGE_REGISTRY: Record<PageId, PageDefinition> = {
  today: { title: 'Today', icon: 'view-dashboard', accentName: null, Page: TodayPage },
  home: { title: 'Home', icon: 'home-variant', accentName: AREA_ACCENTS.home, Page: HomePage },
  music: { title: 'Music', icon: 'music-note', accentName: AREA_ACCENTS.music, Page: MusicPage },
  photos: { title: 'Photos', icon: 'image-multiple', accentName: AREA_ACCENTS.photos, Page: PhotosPage },
  calendar: {
    title: 'Calendar',
    icon: 'calendar-blank',
    accentName: AREA_ACCENTS.calendar,
    Page: CalendarPage,
  },
  weather: {
    title: 'Weather',
    icon: 'weather-partly-cloudy',
    accentName: 'blue',
    isDark: true,
    Page: WeatherPage,
  },
  recipes: { title: 'Recipes', icon: 'chef-hat', accentName: AREA_ACCENTS.recipes, Page: RecipesPage },
  clock: { title: 'Clock', icon: 'clock-outline', accentName: AREA_ACCENTS.clock, Page: ClockPage },
};
