import { use, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { Entrance } from './Entrance';
import { TitleBar, type TitleBarProps } from './TitleBar';
import { useBackButton } from '../hooks/system/useBackButton';
import { SheetIdContext, useCloseSheet } from '../hooks/ui/useSheets';
import { useSession } from '../store/appState';
import { applyOpacity, BLACK } from '../theme/palettes';
import { useTheme } from '../theme/ThemeProvider';
import { CARD_PADDING, RADIUS, SPACING } from '../theme/tokens';
import { useScreenLayout } from '../theme/useScreenLayout';

interface SheetProps extends PropsWithChildren<Omit<TitleBarProps, 'onClose'>> {
  isWide?: boolean;
  /** Keeps one height while the content changes, as search results do. */
  isTall?: boolean;
  /** Pass false when `children` contain their own scrolling list. */
  isScrollable?: boolean;
}

/** A centred card on a tablet, and a panel that rises from the bottom on a phone. Present it with `useOpenSheet`. */
export function Sheet({
  isWide = false,
  isTall = false,
  isScrollable = true,
  children,
  ...titleBarProps
}: SheetProps): ReactNode {
  const { colors } = useTheme();
  const { isPhone, safePadding, margin } = useScreenLayout();
  const closeSheet = useCloseSheet();
  const sheetId = use(SheetIdContext);
  const isCovered = useStore(useSession().sheets, (sheets) =>
    sheets.slice(0, -1).some(({ id }) => id === sheetId),
  );
  useBackButton(closeSheet);

  const panelStyle: ViewStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
    maxWidth: isWide ? 980 : 560,
    height: isTall ? 620 : undefined,
    marginTop: safePadding.paddingTop + margin,
    marginBottom: isPhone ? 0 : margin,
    paddingBottom: isPhone ? safePadding.paddingBottom : 0,
  };
  const sidePadding = isPhone ? safePadding.paddingLeft - margin : margin;

  return (
    <>
      <Entrance style={styles.backdrop}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={closeSheet} />
      </Entrance>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[
          styles.container,
          { justifyContent: isPhone ? 'flex-end' : 'center', paddingHorizontal: sidePadding },
          isCovered ? styles.covered : null,
        ]}
      >
        <Entrance
          role="dialog"
          aria-label={titleBarProps.title}
          offsetY={isPhone ? 240 : 24}
          onAccessibilityEscape={closeSheet}
          style={[styles.panel, isPhone ? styles.phonePanel : null, panelStyle]}
        >
          <View style={styles.titleBar}>
            <TitleBar titleVariant="heading" onClose={closeSheet} {...titleBarProps} />
          </View>
          {isScrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fixedContent]}>{children}</View>
          )}
        </Entrance>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: applyOpacity(BLACK, 0.55) },
  container: { flex: 1, alignItems: 'center' },
  covered: { opacity: 0 },
  panel: { flexShrink: 1, width: '100%', borderWidth: 1, borderRadius: RADIUS.card + 4, overflow: 'hidden' },
  phonePanel: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
  titleBar: { paddingHorizontal: CARD_PADDING, paddingTop: SPACING.xs },
  content: { gap: SPACING.lg, padding: CARD_PADDING, paddingTop: SPACING.xs },
  fixedContent: { flexGrow: 1, flexShrink: 1 },
});
