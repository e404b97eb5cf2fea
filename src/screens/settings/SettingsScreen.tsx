import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SECTION_REGISTRY } from './sectionRegistry';
import { Card } from '../../components/Card';
import { DisclosureRow } from '../../components/FieldRow';
import { FormScrollView } from '../../components/FormScrollView';
import { IconDisc } from '../../components/IconDisc';
import { RowGroup } from '../../components/RowGroup';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SETTINGS_SECTION_IDS, type SettingsSectionId } from '../../lib/settings/sectionIds';
import type { ScreenProps } from '../../navigation/types';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

const SECTIONS = SETTINGS_SECTION_IDS.map((id) => ({ id, ...SECTION_REGISTRY[id] }));

interface SidebarProps {
  selectedId: SettingsSectionId;
  onSelect: (sectionId: SettingsSectionId) => void;
}

function Sidebar({ selectedId, onSelect }: SidebarProps): ReactNode {
  const { colors } = useTheme();
  const { isLandscape } = useScreenLayout();
  return (
    <Card style={[styles.sidebar, { width: isLandscape ? 320 : 270 }]}>
      <ScrollView alwaysBounceVertical={false}>
        {SECTIONS.map(({ id, title, icon, fill }) => (
          <Touchable
            key={id}
            aria-label={title}
            aria-selected={id === selectedId}
            style={[
              styles.sidebarRow,
              { backgroundColor: id === selectedId ? colors.control : 'transparent' },
            ]}
            onPress={() => onSelect(id)}
          >
            <IconDisc icon={icon} fill={fill} />
            <Text weight={id === selectedId ? 'semibold' : 'regular'} style={styles.flexible}>
              {title}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Card>
  );
}

function SectionForm({ sectionId }: { sectionId: SettingsSectionId }): ReactNode {
  const { Section } = SECTION_REGISTRY[sectionId];
  return (
    <View key={sectionId} style={styles.flexible}>
      <FormScrollView>
        <Section />
      </FormScrollView>
    </View>
  );
}

/** A split view on a tablet. On a phone the list pushes this screen again with a `sectionId`. */
export function SettingsScreen({ navigation, route }: ScreenProps<'Settings'>): ReactNode {
  const { isPhone } = useScreenLayout();
  const sectionId = route.params?.sectionId;

  if (!isPhone) {
    return (
      <ScreenFrame title="Settings" onClose={() => navigation.popToTop()}>
        <View style={styles.splitView}>
          <Sidebar
            selectedId={sectionId ?? 'look'}
            onSelect={(id) => navigation.setParams({ sectionId: id })}
          />
          <SectionForm sectionId={sectionId ?? 'look'} />
        </View>
      </ScreenFrame>
    );
  }
  if (sectionId) {
    return (
      <ScreenFrame isNested title={SECTION_REGISTRY[sectionId].title} onClose={() => navigation.goBack()}>
        <SectionForm sectionId={sectionId} />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame title="Settings" onClose={() => navigation.goBack()}>
      <FormScrollView>
        <RowGroup>
          {SECTIONS.map(({ id, title, icon, fill }) => (
            <DisclosureRow
              key={id}
              label={title}
              leading={<IconDisc icon={icon} fill={fill} />}
              onPress={() => navigation.push('Settings', { sectionId: id })}
            />
          ))}
        </RowGroup>
      </FormScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  splitView: { flex: 1, flexDirection: 'row', gap: SPACING.xl },
  sidebar: { padding: 10 },
  sidebarRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  flexible: { flex: 1 },
});
