import { z } from 'zod';

import { isInsideGrid } from './grid';
import { WIDGET_TYPES } from './widgetTypes';

export const widgetPlacementSchema = z
  .object({
    id: z.string().min(1),
    profileId: z.string().min(1),
    type: z.enum(WIDGET_TYPES),
    x: z.int(),
    y: z.int(),
    w: z.int().min(2),
    h: z.int().min(1),
    config: z.record(z.string(), z.unknown()),
  })
  .refine(isInsideGrid);

export type WidgetPlacement = z.infer<typeof widgetPlacementSchema>;

export type WidgetConfig = WidgetPlacement['config'];

export type Layout = readonly WidgetPlacement[];
