import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from './Button';
import { Entrance } from './Entrance';
import { Text } from './Text';
import { useUnreadableDataNotice } from '../hooks/system/useUnreadableDataNotice';
import { useAppState, useSession } from '../store/appState';
import type { Toast } from '../store/session/session';
import { ThemeScope, useTheme } from '../theme/ThemeProvider';
import { FLOATING_SHADOW, HEADER_HEIGHT, SPACING } from '../theme/tokens';
import { useScreenLayout } from '../theme/useScreenLayout';

const TOAST_DURATION_MS = 6000;

export function ToastView({ message, action }: Toast): ReactNode {
  const { colors } = useTheme();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Entrance
      offsetY={16}
      style={[styles.toast, { backgroundColor: colors.surface, borderColor: colors.control }]}
    >
      <Text role="alert" weight="medium" style={styles.message}>
        {message}
      </Text>
      {action ? <Button label={action.label} variant="tinted" onPress={action.onPress} /> : null}
    </Entrance>
  );
}

function TransientToast(): ReactNode {
  const toastStore = useSession().toast;
  const toast = useStore(toastStore);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(() => toastStore.setState(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, toastStore]);

  if (!toast) return null;
  const { message, action } = toast;
  const runAction = (): void => {
    toastStore.setState(null);
    action?.onPress();
  };
  return (
    <ToastView message={message} action={action ? { label: action.label, onPress: runAction } : undefined} />
  );
}

/** Storage problems stay on screen until they are resolved or acknowledged. */
function StorageNotice(): ReactNode {
  const { writeQueue } = useAppState();
  const hasFailedWrite = useStore(writeQueue.status, (status) => status.hasFailedWrite);
  const [hasUnreadableData, acknowledgeNotice] = useUnreadableDataNotice();

  if (hasFailedWrite) {
    return (
      <ToastView
        message="Couldn’t save your latest changes. Check that this device has free space."
        action={{ label: 'Try again', onPress: () => void writeQueue.flushWrites() }}
      />
    );
  }
  return hasUnreadableData ? (
    <ToastView
      message="Some saved items couldn’t be opened. They have been kept."
      action={{ label: 'OK', onPress: acknowledgeNotice }}
    />
  ) : null;
}

/** `children` are notices that stay until they are dismissed. */
export function ToastHost({ children }: PropsWithChildren): ReactNode {
  const { safePadding } = useScreenLayout();
  return (
    <ThemeScope isDark>
      <View style={[styles.host, safePadding]}>
        {children}
        <StorageNotice />
        <TransientToast />
      </View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: HEADER_HEIGHT,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: 58,
    padding: 6,
    borderWidth: 1,
    borderRadius: 29,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 16, paddingVertical: SPACING.sm },
});
