import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { EditorTile } from './EditorTile';
import type { LayoutDraft } from './layoutDraft';
import { TrashTarget } from './TrashTarget';
import { isAreaFree, isInsideGrid, listPositions } from '../../lib/layout/grid';
import { createGridGeometry, getRectFrame, type GridGeometry } from '../../lib/layout/gridGeometry';
import { canPlaceWidget, getAdjustedRect } from '../../lib/layout/layoutEdits';
import { applyOpacity } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { HEADER_HEIGHT, RADIUS } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';
import { getSizeLimits } from '../../widgets/registry';

const TRASH_WIDTH = 320;

interface LayerProps {
  draft: LayoutDraft;
  geometry: GridGeometry;
  cornerRadius: number;
}

function FreeCells({ draft, geometry, cornerRadius }: LayerProps): ReactNode {
  const { colors } = useTheme();
  const layout = useStore(draft.state, (state) => state.layout);
  const draggedId = useStore(draft.state, ({ drag }) => drag?.placement.id);
  const restingWidgets = layout.filter(({ id }) => id !== draggedId);
  const cellStyle = { borderRadius: cornerRadius / 2, backgroundColor: applyOpacity(colors.text, 0.045) };

  return listPositions({ w: 1, h: 1 })
    .filter((cell) => isAreaFree(cell, restingWidgets))
    .map((cell) => {
      const { x, y, ...size } = getRectFrame(cell, geometry);
      return <View key={`${cell.x},${cell.y}`} style={[styles.cell, cellStyle, size, { left: x, top: y }]} />;
    });
}

/** Outlines where the dragged widget would land: in the accent if it fits, in the attention colour if not. */
function DropTarget({ draft, geometry, cornerRadius }: LayerProps): ReactNode {
  const { colors } = useTheme();
  const { layout, drag } = useStore(draft.state);
  if (!drag || drag.isOverTrash) return null;

  const rect = getAdjustedRect(drag.placement, drag.adjustment, getSizeLimits(drag.placement.type));
  if (!isInsideGrid(rect)) return null;
  const { x, y, ...size } = getRectFrame(rect, geometry);
  const color = canPlaceWidget(layout, drag.placement.id, rect) ? colors.accent : colors.attention;
  return (
    <View
      testID="drop-target"
      style={[
        styles.dropTarget,
        size,
        {
          left: x,
          top: y,
          borderRadius: cornerRadius,
          borderColor: color,
          backgroundColor: applyOpacity(color, 0.14),
        },
      ]}
    />
  );
}

export function EditorGrid({ draft }: { draft: LayoutDraft }): ReactNode {
  const { isPhone, isGridTransposed, safeSize, gap } = useScreenLayout();
  const layout = useStore(draft.state, (state) => state.layout);
  useEffect(() => () => draft.setDrag(null), [draft]);

  const trashHeight = isPhone ? 60 : 72;
  const gridSize = { width: safeSize.width, height: safeSize.height - HEADER_HEIGHT - trashHeight };
  const trashFrame = {
    x: (gridSize.width - TRASH_WIDTH) / 2,
    y: gridSize.height,
    width: TRASH_WIDTH,
    height: trashHeight,
  };
  const layerProps = {
    draft,
    geometry: createGridGeometry(gridSize, isPhone ? 4 : gap, isGridTransposed),
    cornerRadius: isPhone ? 12 : RADIUS.card,
  };

  return (
    <View style={styles.grid}>
      <FreeCells {...layerProps} />
      <DropTarget {...layerProps} />
      {layout.map((placement) => (
        <EditorTile
          key={placement.id}
          {...layerProps}
          placement={placement}
          trashFrame={trashFrame}
          isCompact={isPhone}
        />
      ))}
      <TrashTarget draft={draft} frame={trashFrame} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  cell: { position: 'absolute' },
  dropTarget: { position: 'absolute', zIndex: 1, borderWidth: 2, pointerEvents: 'none' },
});
