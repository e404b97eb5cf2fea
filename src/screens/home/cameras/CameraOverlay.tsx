import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FeedPicture, FeedStatus } from './CameraFeed';
import { CameraHeader } from './CameraHeader';
import { TalkButton } from './TalkButton';
import { Button } from '../../../components/Button';
import { IconDisc } from '../../../components/IconDisc';
import { useAccessoryMap } from '../../../hooks/home/useAccessories';
import { useCameraFeed } from '../../../hooks/home/useCameraMedia';
import { useSession } from '../../../store/appState';
import type { CameraView } from '../../../store/home/cameraPresenter';
import { AREA_ACCENTS, SPLASH_COLOR } from '../../../theme/palettes';
import { ThemeScope, useTheme } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';
import { useScreenLayout } from '../../../theme/useScreenLayout';
import { CLEAR_COLOR, SCRIM_COLOR } from '../homeColors';

function CameraScreen({ view, children }: PropsWithChildren<{ view: CameraView }>): ReactNode {
  const { accessoryId, kind } = view;
  const { home, idleMonitor } = useSession();
  const { dismissView, recordTouch } = home.cameraPresenter;
  const { colors } = useTheme();
  const { isPortraitPhone, isPhone, safePadding, margin } = useScreenLayout();
  const accessory = useAccessoryMap((accessories) => accessories.get(accessoryId));
  const camera = accessory?.camera;
  const feed = useCameraFeed(accessoryId, Boolean(camera));
  const isLive = feed.stream.status === 'live';
  const minHeight = isPhone ? 60 : 84;

  useEffect(() => idleMonitor.inhibitScreensaver(), [idleMonitor]);

  return (
    <View
      testID="camera-overlay"
      style={[styles.screen, safePadding]}
      onAccessibilityEscape={dismissView}
      onStartShouldSetResponderCapture={() => {
        recordTouch();
        return false;
      }}
    >
      <View style={styles.layer}>
        <FeedPicture {...feed} />
      </View>
      <LinearGradient
        colors={[SCRIM_COLOR, CLEAR_COLOR, CLEAR_COLOR, SCRIM_COLOR]}
        locations={[isPhone ? 0.2 : 0.11, 0.32, 0.7, 1]}
        style={styles.layer}
      />
      <View style={[styles.content, { paddingVertical: margin }]}>
        <CameraHeader view={view} accessory={accessory} isLive={isLive} />
        {children ? <View style={styles.accessories}>{children}</View> : null}
        <View style={styles.status}>
          {camera ? <FeedStatus {...feed} /> : <IconDisc icon="bell-ring" size={isPhone ? 110 : 220} />}
        </View>
        <View style={[styles.actions, { flexDirection: isPortraitPhone ? 'column' : 'row' }]}>
          {camera?.hasSpeaker && feed.stream.status !== 'failed' ? (
            // A new key ends Talk when the stream ends.
            <TalkButton
              key={feed.stream.status}
              accessoryId={accessoryId}
              disabled={!isLive}
              style={[styles.talk, { minHeight }]}
            />
          ) : null}
          <Button
            isLarge
            label={kind === 'manual' ? 'Close' : 'Dismiss'}
            icon="close"
            style={[styles.dismiss, { minHeight, backgroundColor: colors.surface }]}
            onPress={dismissView}
          />
        </View>
      </View>
    </View>
  );
}

/** A camera alert or live view, or nothing. `children` go under the header, clear of Talk and Dismiss. */
export function CameraOverlay({ children }: PropsWithChildren): ReactNode {
  const view = useStore(useSession().home.cameraPresenter.view);
  return view ? (
    <ThemeScope isDark accentName={AREA_ACCENTS.home}>
      <CameraScreen key={view.accessoryId} view={view}>
        {children}
      </CameraScreen>
    </ThemeScope>
  ) : null;
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, backgroundColor: SPLASH_COLOR },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  content: { flex: 1, gap: SPACING.sm },
  accessories: { alignItems: 'center' },
  status: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  actions: { justifyContent: 'center', gap: 16 },
  talk: { minWidth: 330 },
  dismiss: { minWidth: 210 },
});
