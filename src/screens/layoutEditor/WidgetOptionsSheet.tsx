import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { LayoutDraft } from './layoutDraft';
import { Button } from '../../components/Button';
import { FieldRow } from '../../components/FieldRow';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useCloseSheet } from '../../hooks/ui/useSheets';
import type { Point } from '../../lib/geometry';
import { orientAdjustment } from '../../lib/layout/gridGeometry';
import { configureWidget, removeWidget, stepWidget, type Adjustment } from '../../lib/layout/layoutEdits';
import { useScreenLayout } from '../../theme/useScreenLayout';
import { WIDGET_REGISTRY } from '../../widgets/registry';

interface WidgetOptionsSheetProps {
  draft: LayoutDraft;
  widgetId: string;
}

/** A widget's own options, and buttons for everything that a drag can do. */
export function WidgetOptionsSheet({ draft, widgetId }: WidgetOptionsSheetProps): ReactNode {
  const closeSheet = useCloseSheet();
  const { isGridTransposed } = useScreenLayout();
  const layout = useStore(draft.state, (state) => state.layout);
  const placement = layout.find(({ id }) => id === widgetId);
  if (!placement) return null;
  const { title, sizeLimits, applyConfig } = WIDGET_REGISTRY[placement.type];

  const renderStepButton = (
    label: string,
    icon: IconName,
    kind: Adjustment['kind'],
    cells: Point,
  ): ReactNode => {
    const nextLayout = stepWidget(
      layout,
      placement,
      orientAdjustment(kind, cells, isGridTransposed),
      sizeLimits,
    );
    return (
      <IconButton
        label={label}
        icon={icon}
        disabled={nextLayout === layout}
        onPress={() => draft.applyEdit(() => nextLayout)}
      />
    );
  };
  const deleteWidget = (): void => {
    closeSheet();
    draft.applyEdit((current) => removeWidget(current, widgetId));
  };

  return (
    <Sheet title={title}>
      {applyConfig(placement.config).renderOptions((config) =>
        draft.applyEdit((current) => configureWidget(current, widgetId, config)),
      )}
      <RowGroup title="Position and size">
        <FieldRow label="Move">
          {renderStepButton('Move left', 'arrow-left', 'move', { x: -1, y: 0 })}
          {renderStepButton('Move up', 'arrow-up', 'move', { x: 0, y: -1 })}
          {renderStepButton('Move down', 'arrow-down', 'move', { x: 0, y: 1 })}
          {renderStepButton('Move right', 'arrow-right', 'move', { x: 1, y: 0 })}
        </FieldRow>
        <FieldRow label="Width" value={String(isGridTransposed ? placement.h : placement.w)}>
          {renderStepButton('Narrower', 'minus', 'resize', { x: -1, y: 0 })}
          {renderStepButton('Wider', 'plus', 'resize', { x: 1, y: 0 })}
        </FieldRow>
        <FieldRow label="Height" value={String(isGridTransposed ? placement.w : placement.h)}>
          {renderStepButton('Shorter', 'minus', 'resize', { x: 0, y: -1 })}
          {renderStepButton('Taller', 'plus', 'resize', { x: 0, y: 1 })}
        </FieldRow>
      </RowGroup>
      <Button label="Remove widget" icon="trash-can-outline" variant="destructive" onPress={deleteWidget} />
    </Sheet>
  );
}
