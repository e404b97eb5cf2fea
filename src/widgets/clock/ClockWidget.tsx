import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { ClockFace } from '../../components/clock/ClockFace';
import { RowGroup } from '../../components/RowGroup';
import { ToggleRow } from '../../components/ToggleRow';
import { defineWidget, type WidgetOptionsProps, type WidgetProps } from '../defineWidget';

const MIN_CENTERED_WIDTH = 600;

const configSchema = z.object({ hasDate: z.boolean().default(true) });

type ClockConfig = z.infer<typeof configSchema>;

function ClockWidget({ config, size }: WidgetProps<ClockConfig>): ReactNode {
  const padding = Math.min(size.width, size.height, 140) * 0.1;
  return (
    <View style={{ paddingHorizontal: padding, paddingVertical: padding / 2 }}>
      <ClockFace
        size={{ width: size.width - 2 * padding, height: size.height - padding }}
        hasDate={config.hasDate}
        isCentered={size.width >= MIN_CENTERED_WIDTH}
      />
    </View>
  );
}

function ClockOptions({ config, onChange }: WidgetOptionsProps<ClockConfig>): ReactNode {
  return (
    <RowGroup>
      <ToggleRow label="Show the date" isOn={config.hasDate} onChange={(hasDate) => onChange({ hasDate })} />
    </RowGroup>
  );
}

export const clockWidget = defineWidget({
  title: 'Clock',
  description: 'The time and date',
  icon: 'clock-outline',
  accentName: null,
  sizeLimits: { minimum: { w: 2, h: 1 }, default: { w: 4, h: 3 }, maximum: { w: 12, h: 8 } },
  targetPageId: 'clock',
  configSchema,
  Content: ClockWidget,
  Options: ClockOptions,
});
