import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useMissedRingText } from '../../../hooks/home/useCameraAlert';
import { useShowToast } from '../../../hooks/ui/useShowToast';
import { useSession } from '../../../store/appState';
import { DISC_COLORS } from '../../../theme/palettes';
import { useTheme } from '../../../theme/ThemeProvider';
import { useScreenLayout } from '../../../theme/useScreenLayout';

/** For the screensaver. */
export function MissedRingChip(): ReactNode {
  const text = useMissedRingText();
  return text ? (
    <Chip icon="bell-ring" iconTint={DISC_COLORS.amber}>
      <Text weight="medium">{text}</Text>
    </Chip>
  ) : null;
}

/** For a page's header. A press clears the notice; a narrow header has only the icon, and shows the text then. */
export function MissedRingButton(): ReactNode {
  const { missedRingAt } = useSession().home.cameraPresenter;
  const { accents } = useTheme();
  const { isPortraitPhone } = useScreenLayout();
  const showToast = useShowToast();
  const text = useMissedRingText();
  if (!text) return null;

  const clearNotice = (): void => {
    missedRingAt.setState(null);
    if (isPortraitPhone) showToast({ message: text });
  };
  const buttonProps = {
    label: text,
    iconTint: accents.amber,
    accessibilityHint: 'Clears this notice',
    onPress: clearNotice,
  };
  return isPortraitPhone ? (
    <IconButton icon="bell-ring" {...buttonProps} />
  ) : (
    <Button icon="bell-ring" style={styles.button} {...buttonProps} />
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
