import { createStore, type StoreApi } from 'zustand';

import type { Adjustment } from '../../lib/layout/layoutEdits';
import type { Layout, WidgetPlacement } from '../../lib/layout/placement';

/** A move or resize that is under way. */
export interface Drag {
  placement: WidgetPlacement;
  adjustment: Adjustment;
  isOverTrash: boolean;
}

interface DraftState {
  layout: Layout;
  /** Earlier layouts, oldest first. */
  history: Layout[];
  drag: Drag | null;
}

/** The unsaved layout of one visit to the editor. */
export interface LayoutDraft {
  state: StoreApi<DraftState>;
  /** Returns whether `editLayout` changed the layout. */
  applyEdit: (editLayout: (layout: Layout) => Layout) => boolean;
  undoEdit: () => void;
  setDrag: (drag: Drag | null) => void;
}

export function createLayoutDraft(initialLayout: Layout): LayoutDraft {
  const state = createStore<DraftState>(() => ({ layout: initialLayout, history: [], drag: null }));
  return {
    state,
    applyEdit: (editLayout) => {
      const { layout, history } = state.getState();
      const nextLayout = editLayout(layout);
      if (nextLayout === layout) return false;
      state.setState({ layout: nextLayout, history: [...history, layout] });
      return true;
    },
    undoEdit: () =>
      state.setState(({ layout, history }) => ({
        layout: history.at(-1) ?? layout,
        history: history.slice(0, -1),
      })),
    setDrag: (drag) => state.setState({ drag }),
  };
}
