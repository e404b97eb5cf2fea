import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { useSelectPage } from '../../hooks/pages/usePages';
import type { Frame } from '../../lib/geometry';
import type { WidgetPlacement } from '../../lib/layout/placement';
import { useAppState } from '../../store/appState';
import { WIDGET_REGISTRY } from '../../widgets/registry';
import { WidgetView } from '../../widgets/WidgetView';

interface WidgetTileProps {
  placement: WidgetPlacement;
  frame: Frame;
}

export function WidgetTile({
  placement: { type, config },
  frame: { x, y, width, height },
}: WidgetTileProps): ReactNode {
  const appState = useAppState();
  const selectPage = useSelectPage();
  const { title, targetPageId, applyConfig } = WIDGET_REGISTRY[type];
  const style = [styles.tile, { left: x, top: y, width, height }];
  const content = <WidgetView type={type} config={config} width={width} height={height} />;

  if (!targetPageId)
    return (
      <View testID={`widget-${type}`} style={style}>
        {content}
      </View>
    );

  const openTargetPage = (): void => {
    applyConfig(config).prepareTargetPage(appState);
    selectPage(targetPageId);
  };

  // An accessible container would hide the widget's own controls from screen readers, so they get a sibling button.
  return (
    <Touchable
      testID={`widget-${type}`}
      accessible={false}
      role="none"
      style={style}
      onPress={openTargetPage}
    >
      <Touchable aria-label={`Open ${title}`} style={StyleSheet.absoluteFill} onPress={openTargetPage} />
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({ tile: { position: 'absolute' } });
