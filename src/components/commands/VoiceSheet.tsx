import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MicrophoneDisc } from './MicrophoneDisc';
import { PhraseSuggestions } from './PhraseSuggestions';
import { useExecuteCommand } from './useExecuteCommand';
import { useResolveAccess } from '../../hooks/permissions/usePermissions';
import { usePhraseRecognition, type RecognitionState } from '../../hooks/speech/usePhraseRecognition';
import { useCloseSheet } from '../../hooks/ui/useSheets';
import { useIsVisible } from '../../hooks/ui/visibility';
import { parseVoiceCommand } from '../../lib/commands/parseVoiceCommand';
import { SPACING } from '../../theme/tokens';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { StateMessage } from '../StateCard';
import { Text } from '../Text';

function describeState({ status, transcript }: RecognitionState): { headline: string; detail: string } {
  switch (status) {
    case 'listening':
      return { headline: transcript || 'Go ahead', detail: 'Listening…' };
    case 'ended':
      return transcript
        ? { headline: transcript, detail: 'Sconce doesn’t know that one.' }
        : { headline: 'Didn’t hear anything', detail: 'Move closer and try again.' };
    case 'failed':
      return { headline: 'Couldn’t listen', detail: 'Another app may be using the microphone.' };
    default:
      return { headline: 'One moment', detail: 'Opening the microphone…' };
  }
}

function AccessMessage(): ReactNode {
  const resolveAccess = useResolveAccess('microphone');
  const closeSheet = useCloseSheet();
  const openSettings = (): void => {
    resolveAccess();
    closeSheet();
  };
  return (
    <StateMessage
      icon="microphone-off"
      title="The microphone is off"
      message="Allow it to set timers, play music and more by voice. No audio leaves this device."
    >
      <Button label="Allow access in Settings" variant="primary" onPress={openSettings} />
    </StateMessage>
  );
}

function RecognitionAttempt({ onRetry }: { onRetry: () => void }): ReactNode {
  const executeCommand = useExecuteCommand();
  const closeSheet = useCloseSheet();
  const isVisible = useIsVisible();
  const state = usePhraseRecognition((transcript) => {
    const command = parseVoiceCommand(transcript, new Date());
    if (!command) return;
    closeSheet();
    executeCommand(command, 'user');
  });
  const { status } = state;

  // Closing releases the microphone. While `starting`, Android's permission prompt backgrounds the app.
  useEffect(() => {
    if (!isVisible && status !== 'starting') closeSheet();
  }, [closeSheet, isVisible, status]);

  if (status === 'denied') return <AccessMessage />;
  const { headline, detail } = describeState(state);
  return (
    <>
      <View style={styles.status}>
        <MicrophoneDisc size={56} isListening={status === 'listening'} idleIcon="microphone-off" />
        <View style={styles.text}>
          <Text variant="title" numberOfLines={4}>
            {headline}
          </Text>
          <Text aria-live="polite" color="muted">
            {detail}
          </Text>
        </View>
      </View>
      {status === 'ended' || status === 'failed' ? (
        <Button isLarge icon="microphone" label="Try again" variant="primary" onPress={onRetry} />
      ) : null}
      <PhraseSuggestions />
    </>
  );
}

export function VoiceSheet(): ReactNode {
  const [attemptIndex, setAttemptIndex] = useState(0);
  return (
    <Sheet title="Speak to Sconce">
      <RecognitionAttempt key={attemptIndex} onRetry={() => setAttemptIndex(attemptIndex + 1)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, minHeight: 96 },
  text: { flex: 1 },
});
