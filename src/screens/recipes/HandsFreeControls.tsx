import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { MicrophoneDisc } from '../../components/commands/MicrophoneDisc';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import type { HandsFreeCooking, HandsFreePhase } from '../../hooks/speech/useHandsFreeCooking';
import { useRecognitionSupport } from '../../hooks/speech/useRecognitionSupport';
import { SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

export function HandsFreeSwitch({ isOn, toggleHandsFree }: HandsFreeCooking): ReactNode {
  const { isPortraitPhone } = useScreenLayout();
  const Control = isPortraitPhone ? IconButton : Button;
  return useRecognitionSupport() ? (
    <Control
      role="switch"
      aria-checked={isOn}
      label="Hands-free"
      icon={isOn ? 'microphone' : 'microphone-off'}
      variant={isOn ? 'primary' : 'secondary'}
      onPress={toggleHandsFree}
    />
  ) : null;
}

export function HandsFreeStatus({ phase }: { phase: HandsFreePhase }): ReactNode {
  const { isPhone } = useScreenLayout();
  const isListening = phase === 'listening';
  return (
    <View style={styles.status}>
      <MicrophoneDisc size={isPhone ? 28 : 40} isListening={isListening} idleIcon="volume-high" />
      <View style={styles.text}>
        <Text variant={isPhone ? 'detail' : 'heading'} weight="semibold">
          {isListening ? 'Listening' : 'Reading aloud'}
        </Text>
        <Text variant={isPhone ? 'caption' : 'body'} color="muted">
          Say next, back, repeat, start timer or stop
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
