import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RenderErrorCard, RetryBoundary } from './RetryBoundary';
import { Sheet } from './Sheet';
import { SheetIdContext } from '../hooks/ui/useSheets';
import { useSession } from '../store/appState';
import { ThemeScope } from '../theme/ThemeProvider';

function renderErrorSheet(onRetry: () => void): ReactNode {
  return (
    <Sheet title="" isTall isScrollable={false}>
      <RenderErrorCard onRetry={onRetry} />
    </Sheet>
  );
}

/** Renders the open sheets above `children`, in the view tree, so that overlays can cover them. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const sheets = useStore(useSession().sheets);
  return (
    <>
      <View aria-hidden={sheets.length > 0} style={StyleSheet.absoluteFill}>
        {children}
      </View>
      {sheets.map(({ id, content, accentName }, index) => (
        <View key={id} aria-hidden={index < sheets.length - 1} style={StyleSheet.absoluteFill}>
          <SheetIdContext value={id}>
            <ThemeScope accentName={accentName}>
              <RetryBoundary renderFallback={renderErrorSheet}>{content}</RetryBoundary>
            </ThemeScope>
          </SheetIdContext>
        </View>
      ))}
    </>
  );
}
