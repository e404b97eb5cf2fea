import type { ReactNode } from 'react';

import { VoiceSheet } from './VoiceSheet';
import { useRecognitionSupport } from '../../hooks/speech/useRecognitionSupport';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { IconButton } from '../IconButton';

/** Absent unless recognition is certain to stay on the device. */
export function MicrophoneButton(): ReactNode {
  const openSheet = useOpenSheet();
  return useRecognitionSupport() ? (
    <IconButton icon="microphone" label="Speak to Sconce" onPress={() => openSheet(<VoiceSheet />)} />
  ) : null;
}
