import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AddWidgetSheet } from './AddWidgetSheet';
import { EditorGrid } from './EditorGrid';
import { EditorToolbar } from './EditorToolbar';
import { createLayoutDraft } from './layoutDraft';
import { ScreenSurface } from '../../components/ScreenFrame';
import { useSaveLayout } from '../../hooks/layout/useStoredLayout';
import { useActiveProfileId } from '../../hooks/profiles/useActiveProfile';
import { useBackButton } from '../../hooks/system/useBackButton';
import { useConfirmAction } from '../../hooks/ui/useConfirmAction';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import type { ScreenProps } from '../../navigation/types';
import { useScreenLayout } from '../../theme/useScreenLayout';
import { useTodayLayout } from '../today/useTodayLayout';

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'Today will stay as it was.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

export function LayoutEditorScreen({ navigation, route }: ScreenProps<'LayoutEditor'>): ReactNode {
  const storedLayout = useTodayLayout();
  const saveLayout = useSaveLayout(useActiveProfileId());
  const confirmAction = useConfirmAction();
  const openSheet = useOpenSheet();
  const { isLandscape } = useScreenLayout();
  const [draft] = useState(() => createLayoutDraft(storedLayout));
  const hasChanges = useStore(draft.state, ({ history }) => history.length > 0);

  const openAddSheet = (): void => openSheet(<AddWidgetSheet draft={draft} />);
  const cancelEditing = async (): Promise<void> => {
    if (!hasChanges || (await confirmAction(DISCARD_CONFIRMATION))) navigation.goBack();
  };
  const finishEditing = (): void => {
    if (hasChanges) saveLayout(draft.state.getState().layout);
    navigation.goBack();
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
