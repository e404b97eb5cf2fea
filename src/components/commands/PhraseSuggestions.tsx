import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMAND_EXAMPLES } from './commandExamples';
import { SPACING } from '../../theme/tokens';
import { Card } from '../Card';
import { IconDisc } from '../IconDisc';
import { FieldSection } from '../RowGroup';
import { Text } from '../Text';

export function PhraseSuggestions(): ReactNode {
  return (
    <FieldSection
      title="Try saying"
      footer="Sconce listens only after a tap, and no audio leaves this device."
    >
      <Card style={styles.card}>
        {Object.values(COMMAND_EXAMPLES).map(({ phrase, icon, fill }) => (
          <View key={phrase} style={styles.row}>
            <IconDisc icon={icon} fill={fill} size={30} />
            <Text style={styles.phrase}>{`“${phrase}”`}</Text>
          </View>
        ))}
      </Card>
    </FieldSection>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  phrase: { flex: 1 },
});
