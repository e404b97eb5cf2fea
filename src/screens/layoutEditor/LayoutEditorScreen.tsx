import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AddWidgetSheet } from './AddWidgetSheet';
import { EditorGrid } from './EditorGrid';
import { EditorToolbar } from './EditorToolbar';
import { useLayoutDraft } from './useLayoutDraft';
import { ScreenSurface } from '../../components/ScreenFrame';
import { useSaveLayout } from '../../hooks/layout/useStoredLayout';
import { useActiveProfileId } from '../../hooks/profiles/useActiveProfile';
import { useBackButton } from '../../hooks/system/useBackButton';
import { useConfirmAction } from '../../hooks/ui/useConfirmAction';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import type { ScreenProps } from '../../navigation/types';
import { useScreenLayout } from '../../theme/useScreenLayout';

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'Today will stay as it was.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

export function LayoutEditorScreen({ navigation, route }: ScreenProps<'LayoutEditor'>): ReactNode {
  const saveLayout = useSaveLayout(useActiveProfileId());
  const confirmAction = useConfirmAction();
  const openSheet = useOpenSheet();
  const { isLandscape } = useScreenLayout();
  const { draft, clearDraft } = useLayoutDraft();
  const hasChanges = useStore(draft.state, ({ history }) => history.length > 0);

  const openAddSheet = (): void => openSheet(<AddWidgetSheet draft={draft} />);
  const closeEditor = (): void => {
    clearDraft();
    navigation.goBack();
  };
  const cancelEditing = async (): Promise<void> => {
    if (!hasChanges || (await confirmAction(DISCARD_CONFIRMATION))) closeEditor();
  };
  const finishEditing = (): void => {
    if (hasChanges) saveLayout(draft.state.getState().layout);
    closeEditor();
  };

  const openRequestedSheet = useEffectEvent(() => {
    if (route.params?.opensAddSheet) openAddSheet();
  });
  useEffect(() => openRequestedSheet(), []);
  useBackButton(() => void cancelEditing());

  return (
    <ScreenSurface>
      <EditorToolbar
        canUndo={hasChanges}
        onCancel={() => void cancelEditing()}
        onUndo={draft.undoEdit}
        onAdd={openAddSheet}
        onDone={finishEditing}
      />
      {/* The key cancels a drag that is under way when the device rotates. */}
      <EditorGrid key={String(isLandscape)} draft={draft} />
    </ScreenSurface>
  );
}
