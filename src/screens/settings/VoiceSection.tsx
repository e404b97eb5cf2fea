import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMAND_EXAMPLES } from '../../components/commands/commandExamples';
import { PhraseSuggestions } from '../../components/commands/PhraseSuggestions';
import { FieldRow } from '../../components/FieldRow';
import { IconDisc } from '../../components/IconDisc';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useRecognitionSupport } from '../../hooks/speech/useRecognitionSupport';
import { useServices } from '../../services/useServices';
import { CARD_PADDING, SPACING } from '../../theme/tokens';

const EXAMPLES = Object.values(COMMAND_EXAMPLES);
const QUICK_ACTIONS_HINT = 'Touch and hold the Sconce icon for quick actions.';

function MicrophoneGroups(): ReactNode {
  if (useRecognitionSupport() === false) {
    return (
      <RowGroup title="Microphone button">
        <FieldRow
          leading={<IconDisc icon="microphone-off" fill="neutral" />}
          label="Not available on this device"
          detail="Sconce listens only where speech stays on the device. That needs English as the device’s language, its offline speech recognition installed and, on Android, version 13 or later."
        />
      </RowGroup>
    );
  }
  return (
    <>
      <PhraseSuggestions />
      <RowGroup title="While cooking">
        <FieldRow
          label="Turn on Hands-free in Cooking Mode"
          detail="Sconce reads each step aloud. Say “next”, “back”, “repeat”, “start timer” or “stop”."
        />
      </RowGroup>
    </>
  );
}

export function VoiceSection(): ReactNode {
  const { hasSiri } = useServices().commands;
  return (
    <>
      <MicrophoneGroups />
      {hasSiri ? (
        <RowGroup
          title="Ask Siri"
          footer={`Siri asks for the details, under its own privacy settings. Each is also in the Shortcuts app. ${QUICK_ACTIONS_HINT}`}
        >
          {EXAMPLES.map(({ title }) => (
            <FieldRow key={title} label={`“${title} in Sconce”`} />
          ))}
        </RowGroup>
      ) : (
        <RowGroup title="Other apps" footer={QUICK_ACTIONS_HINT}>
          <FieldRow
            label="Timers and alarms"
            detail="Choose Sconce when an app or assistant asks which clock to use."
          />
        </RowGroup>
      )}
      <RowGroup
        title="Links"
        footer="Any app can open these. A link asks before it runs a scene, and never skips a PIN or the child lock."
      >
        {EXAMPLES.map(({ title, link }) => (
          <View key={title} style={styles.link}>
            <Text>{title}</Text>
            <Text selectable variant="detail" color="muted">
              {link}
            </Text>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ link: { paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.md } });
