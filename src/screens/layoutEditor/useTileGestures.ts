import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { LayoutDraft } from './layoutDraft';
import { containsPoint, type Frame, type Point } from '../../lib/geometry';
import { resizeRect } from '../../lib/layout/grid';
import { getAdjustment, getRectFrame, type GridGeometry } from '../../lib/layout/gridGeometry';
import { adjustWidget, getAdjustedRect, removeWidget, type Adjustment } from '../../lib/layout/layoutEdits';
import type { WidgetPlacement } from '../../lib/layout/placement';
import { clampNumber } from '../../lib/math';
import { useServices } from '../../services/useServices';
import { SPRING_CONFIG } from '../../theme/tokens';
import { getSizeLimits } from '../../widgets/registry';

export interface TileGestureOptions {
  draft: LayoutDraft;
  placement: WidgetPlacement;
  geometry: GridGeometry;
  trashFrame: Frame;
}

interface TileGestures {
  frame: SharedValue<Frame>;
  moveGesture: PanGesture;
  resizeGesture: PanGesture;
}

/** The tile follows the finger on the UI thread. React hears of a drag only when its target changes. */
export function useTileGestures({
  draft,
  placement,
  geometry,
  trashFrame,
}: TileGestureOptions): TileGestures {
  const { haptics } = useServices();
  const limits = getSizeLimits(placement.type);
  const { x, y, width, height } = getRectFrame(placement, geometry);
  const minFrame = getRectFrame(resizeRect(placement, limits.minimum, limits), geometry);
  const maxFrame = getRectFrame(resizeRect(placement, limits.maximum, limits), geometry);

  const frame = useSharedValue<Frame>({ x, y, width, height });
  const touchStart = useSharedValue({ x: 0, y: 0, absoluteX: 0, absoluteY: 0 });
  const targetKey = useSharedValue('');

  useEffect(
    () => frame.set(withSpring({ x, y, width, height }, SPRING_CONFIG)),
    [frame, x, y, width, height],
  );

  const updateDrag = (adjustment: Adjustment, isOverTrash: boolean): void => {
    if (!draft.state.getState().drag) haptics.playEffect('grab');
    draft.setDrag({ placement, adjustment, isOverTrash });
  };

  const finishDrag = (isCompleted: boolean): void => {
    const { drag } = draft.state.getState();
    draft.setDrag(null);
    const isApplied =
      isCompleted &&
      drag?.placement === placement &&
      draft.applyEdit((layout) =>
        drag.isOverTrash
          ? removeWidget(layout, placement.id)
          : adjustWidget(layout, placement, drag.adjustment, limits),
      );
    haptics.playEffect('drop');
    const restingRect = isApplied ? getAdjustedRect(placement, drag.adjustment, limits) : placement;
    frame.set(withSpring(getRectFrame(restingRect, geometry), SPRING_CONFIG));
  };

  const followTouch = (kind: Adjustment['kind'], touch: Point): void => {
    'worklet';
    // Measured from the first contact, so that the gesture's activation distance is not lost.
    const start = touchStart.get();
    const translation = { x: touch.x - start.absoluteX, y: touch.y - start.absoluteY };
    const isMove = kind === 'move';
    frame.set({
      x: isMove ? x + translation.x : x,
      y: isMove ? y + translation.y : y,
      width: isMove ? width : clampNumber(width + translation.x, minFrame.width, maxFrame.width),
      height: isMove ? height : clampNumber(height + translation.y, minFrame.height, maxFrame.height),
    });

    const adjustment = getAdjustment(kind, translation, geometry);
    const isOverTrash =
      isMove && containsPoint(trashFrame, { x: x + start.x + translation.x, y: y + start.y + translation.y });
    const nextKey = [adjustment.columnDelta, adjustment.rowDelta, isOverTrash].join();
    if (nextKey === targetKey.get()) return;
    targetKey.set(nextKey);
    scheduleOnRN(updateDrag, adjustment, isOverTrash);
  };

  const createGesture = (kind: Adjustment['kind']): PanGesture =>
    Gesture.Pan()
      .withTestId(`${kind}-${placement.type}`)
      .maxPointers(1)
      .minDistance(4)
      .onBegin((event) => {
        touchStart.set({ x: event.x, y: event.y, absoluteX: event.absoluteX, absoluteY: event.absoluteY });
        targetKey.set('');
      })
      .onStart((event) => followTouch(kind, { x: event.absoluteX, y: event.absoluteY }))
      .onUpdate((event) => followTouch(kind, { x: event.absoluteX, y: event.absoluteY }))
      .onEnd((_event, isCompleted) => scheduleOnRN(finishDrag, isCompleted));

  return { frame, moveGesture: createGesture('move'), resizeGesture: createGesture('resize') };
}
