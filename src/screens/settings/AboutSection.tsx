import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import appConfig from '../../../app.json';
import appIcon from '../../../assets/icon.png';
import { DisclosureRow, FieldRow } from '../../components/FieldRow';
import { IconDisc } from '../../components/IconDisc';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { WebLink } from '../../components/WebLink';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { DATA_CREDITS, DATA_RECIPIENTS } from '../../lib/about/providers';
import { CARD_PADDING, SPACING } from '../../theme/tokens';

function PrivacySheet(): ReactNode {
  return (
    <Sheet title="Privacy">
      <Text>
        Sconce has no account, ads, tracking or server of its own. Your profiles, notes and settings are
        stored on this device.
      </Text>
      <RowGroup
        title="Everything that leaves this device"
        footer="Like any website, these services can see your internet address."
      >
        {DATA_RECIPIENTS.map(({ name, disclosure }) => (
          <FieldRow key={name} label={name} detail={disclosure} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function AboutSection(): ReactNode {
  const openSheet = useOpenSheet();
  return (
    <>
      <RowGroup title="This app">
        <FieldRow
          label={appConfig.expo.name}
          value={`Version ${appConfig.expo.version}`}
          leading={<Image source={appIcon} style={styles.icon} />}
        />
        <DisclosureRow
          label="Privacy"
          detail="What leaves this device"
          leading={<IconDisc icon="shield-lock" fill="green" />}
          onPress={() => openSheet(<PrivacySheet />)}
        />
      </RowGroup>
      <RowGroup title="Data credits">
        {DATA_CREDITS.map((credit) => (
          <View key={credit.url} style={styles.credit}>
            <WebLink {...credit} color="text" />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  icon: { width: 38, height: 38, borderRadius: 9 },
  credit: { paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.sm },
});
