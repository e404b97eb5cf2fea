import type { ReactNode } from 'react';
import { z } from 'zod';

import { SummaryCard } from './SummaryCard';
import { useHomeAvailability } from '../../hooks/home/useHomeAvailability';
import { AREA_ACCENTS } from '../../theme/palettes';
import { defineWidget, type WidgetProps } from '../defineWidget';
import { WidgetNotice, WidgetSkeleton } from '../WidgetNotice';

function HomeSummaryWidget({ size }: WidgetProps): ReactNode {
  const availability = useHomeAvailability();
  switch (availability.status) {
    case 'ready':
      return <SummaryCard homeId={availability.homeId} size={size} />;
    case 'loading':
      return <WidgetSkeleton size={size} />;
    case 'noHome':
    case 'noAccessories':
      return (
        <WidgetNotice size={size} icon="home-plus" title="No accessories" detail="Add them in the Home app" />
      );
    case 'failed':
      return (
        <WidgetNotice
          size={size}
          icon="home-alert"
          title="Can’t reach your home"
          detail="Try again"
          onPress={availability.reloadHomes}
        />
      );
  }
}

export const homeSummaryWidget = defineWidget({
  title: 'Home summary',
  description: 'What is on, and what needs attention',
  icon: 'home-variant',
  accentName: AREA_ACCENTS.home,
  sizeLimits: { minimum: { w: 2, h: 2 }, default: { w: 4, h: 3 }, maximum: { w: 6, h: 4 } },
  targetPageId: 'home',
  configSchema: z.object({}),
  getRequiredPermission: () => 'home',
  Content: HomeSummaryWidget,
});
