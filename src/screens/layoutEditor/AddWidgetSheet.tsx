import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LayoutDraft } from './layoutDraft';
import { IconDisc } from '../../components/IconDisc';
import { ItemLabel } from '../../components/ItemLabel';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { useActiveProfileId } from '../../hooks/profiles/useActiveProfile';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { useCloseSheet } from '../../hooks/ui/useSheets';
import { useShowToast } from '../../hooks/ui/useShowToast';
import { countFittingItems, divideLength } from '../../lib/geometry';
import { addWidget } from '../../lib/layout/layoutEdits';
import { WIDGET_TYPES, type WidgetType } from '../../lib/layout/widgetTypes';
import { useServices } from '../../services/useServices';
import { SPACING } from '../../theme/tokens';
import { WIDGET_REGISTRY } from '../../widgets/registry';
import { WidgetPreview } from '../../widgets/WidgetPreview';

const MIN_PREVIEW_SIZE = { width: 290, height: 166 };
const DEFAULT_CONFIG = {};

interface WidgetChoiceProps {
  type: WidgetType;
  width: number;
  onPress: () => void;
}

function WidgetChoice({ type, width, onPress }: WidgetChoiceProps): ReactNode {
  const { title, description } = WIDGET_REGISTRY[type];
  // The preview can contain buttons, and a button must not contain another, so only the caption has the role.
  return (
    <Touchable accessible={false} role="none" style={{ width }} onPress={onPress}>
      <WidgetPreview type={type} config={DEFAULT_CONFIG} width={width} height={MIN_PREVIEW_SIZE.height} />
      <Touchable
        aria-label={`Add ${title}`}
        accessibilityHint={description}
        style={styles.caption}
        onPress={onPress}
      >
        <ItemLabel title={title} detail={description} style={styles.captionText} />
        <IconDisc icon="plus" />
      </Touchable>
    </Touchable>
  );
}

export function AddWidgetSheet({ draft }: { draft: LayoutDraft }): ReactNode {
  const { crypto } = useServices();
  const profileId = useActiveProfileId();
  const closeSheet = useCloseSheet();
  const showToast = useShowToast();
  const [{ width }, onLayout] = useMeasuredSize(MIN_PREVIEW_SIZE);
  const previewWidth = Math.floor(
    divideLength(width, countFittingItems(width, MIN_PREVIEW_SIZE.width, SPACING.lg), SPACING.lg),
  );

  const addWidgetOfType = (type: WidgetType): void => {
    const { title, sizeLimits } = WIDGET_REGISTRY[type];
    const widget = { id: crypto.createId(), profileId, type, config: DEFAULT_CONFIG };
    const isAdded = draft.applyEdit((layout) => addWidget(layout, widget, sizeLimits));
    if (!isAdded) showToast({ message: `There’s no room for ${title}. Shrink or remove a widget first.` });
    closeSheet();
  };

  return (
    <Sheet title="Add a widget" isWide>
      <View style={styles.choices} onLayout={onLayout}>
        {WIDGET_TYPES.map((type) => (
          <WidgetChoice key={type} type={type} width={previewWidth} onPress={() => addWidgetOfType(type)} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  captionText: { flex: 1 },
});
