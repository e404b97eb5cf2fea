import fc from 'fast-check';

import { buildLayout } from '../../../../test/builders/layout';
import { getSizeLimits } from '../../../widgets/registry';
import { addWidget, adjustWidget, removeWidget, resolveOverlaps, stepWidget } from '../layoutEdits';
import { WIDGET_TYPES } from '../widgetTypes';

const LIMITS = { minimum: { w: 2, h: 2 }, default: { w: 4, h: 3 }, maximum: { w: 6, h: 4 } };
const NEW_WIDGET = { id: 'new', profileId: 'shared', type: 'notes', config: {} };

describe('addWidget', () => {
  test('takes the first free area in reading order', () => {
    expect(addWidget(buildLayout(['clock', 0, 0, 4, 3]), NEW_WIDGET, LIMITS)[1]).toMatchObject({
      x: 4,
      y: 0,
      w: 4,
      h: 3,
    });
  });

  test('shrinks the widget to the largest size that fits', () => {
    expect(addWidget(buildLayout(['clock', 0, 0, 9, 8]), NEW_WIDGET, LIMITS)[1]).toMatchObject({
      x: 9,
      y: 0,
      w: 3,
      h: 3,
    });
  });

  test('rejects a widget whose minimum size does not fit', () => {
    const layout = buildLayout(['clock', 0, 0, 11, 8]);

    expect(addWidget(layout, NEW_WIDGET, LIMITS)).toBe(layout);
  });
});

describe('adjustWidget', () => {
  const layout = buildLayout(['notes', 0, 0, 4, 3]);

  test.each([
    ['maximum', 9, { w: 6, h: 4 }],
    ['minimum', -9, { w: 2, h: 2 }],
  ])('snaps a resize to the %s size', (_limit, delta, expectedSize) => {
    expect(
      adjustWidget(layout, layout[0], { kind: 'resize', columnDelta: delta, rowDelta: delta }, LIMITS)[0],
    ).toMatchObject(expectedSize);
  });

  test('rejects a move out of the grid', () => {
    expect(adjustWidget(layout, layout[0], { kind: 'move', columnDelta: 9, rowDelta: 0 }, LIMITS)).toBe(
      layout,
    );
  });
});

test('stepWidget moves past a widget that blocks the next cell', () => {
  const layout = buildLayout(['notes', 0, 0, 2, 2], ['clock', 2, 0, 4, 2]);

  expect(stepWidget(layout, layout[0], { kind: 'move', columnDelta: 1, rowDelta: 0 }, LIMITS)[0].x).toBe(6);
});

test('resolveOverlaps moves the later of two overlapping placements', () => {
  const layout = resolveOverlaps(buildLayout(['clock', 0, 0, 4, 3], ['notes', 1, 1, 4, 3]), () => LIMITS);

  expect(layout).toMatchObject([
    { x: 0, y: 0 },
    { x: 4, y: 0 },
  ]);
});

test('no sequence of edits yields an overlap, a widget outside the grid or a size outside its limits', () => {
  const delta = fc.integer({ min: -12, max: 12 });
  const edit = fc.record({
    action: fc.constantFrom('add', 'add', 'adjust', 'adjust', 'step', 'remove'),
    type: fc.constantFrom(...WIDGET_TYPES),
    index: fc.nat(),
    adjustment: fc.record({ kind: fc.constantFrom('move', 'resize'), columnDelta: delta, rowDelta: delta }),
  });

  function applyEdit(layout, { action, type, index, adjustment }, id) {
    const placement = layout[index % layout.length];
    if (action === 'add' || !placement)
      return addWidget(layout, { ...NEW_WIDGET, id, type }, getSizeLimits(type));
    if (action === 'remove') return removeWidget(layout, placement.id);
    return (action === 'step' ? stepWidget : adjustWidget)(
      layout,
      placement,
      adjustment,
      getSizeLimits(placement.type),
    );
  }

  function isValidLayout(layout) {
    const cells = layout.flatMap(({ x, y, w, h }) =>
      Array.from({ length: w * h }, (_, index) => [x + (index % w), y + Math.floor(index / w)]),
    );
    const hasValidSize = ({ type, w, h }) => {
      const { minimum, maximum } = getSizeLimits(type);
      return w >= minimum.w && w <= maximum.w && h >= minimum.h && h <= maximum.h;
    };
    return (
      new Set(cells.map(String)).size === cells.length &&
      cells.every(([x, y]) => x >= 0 && x < 12 && y >= 0 && y < 8) &&
      layout.every(hasValidSize)
    );
  }

  fc.assert(
    fc.property(fc.array(edit, { minLength: 30, maxLength: 60 }), (edits) => {
      let layout = [];
      for (const [index, nextEdit] of edits.entries()) {
        layout = applyEdit(layout, nextEdit, `widget-${index}`);
        expect(isValidLayout(layout)).toBe(true);
      }
    }),
  );
});
