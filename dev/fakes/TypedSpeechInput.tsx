import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { FakeSpeech } from './speech';
import { FLOATING_SHADOW, HEADER_HEIGHT } from '../../src/theme/tokens';
import { PlainTextInput } from '../controlPanel/PlainTextInput';

/** Takes a typed phrase whenever the app listens. */
export function TypedSpeechInput({ speech }: { speech: FakeSpeech }): ReactNode {
  const microphone = useStore(speech.microphone);
  return microphone ? (
    <PlainTextInput
      autoFocus
      selectTextOnFocus
      aria-label="Microphone stand-in"
      placeholder="Type a phrase, then press Enter"
      style={styles.input}
      onChangeText={microphone.updateTranscript}
      onSubmitEditing={({ nativeEvent }) => microphone.finishPhrase(nativeEvent.text)}
    />
  ) : null;
}

const styles = StyleSheet.create({
  input: {
    position: 'absolute',
    top: HEADER_HEIGHT,
    alignSelf: 'center',
    width: 320,
    boxShadow: FLOATING_SHADOW,
  },
});
