import type { ReactNode } from 'react';

import { FieldGroup, FieldSection } from '../../components/FieldGroup';
import { DisclosureRow } from '../../components/FieldRow';
import { IconDisc } from '../../components/IconDisc';
import { Sheet } from '../../components/Sheet';
import { Tabs } from '../../components/Tabs';
import { useActiveProfile, useUpdateActiveProfile } from '../../hooks/profiles/useActiveProfile';
import { useCloseSheet } from '../../hooks/ui/useSheets';
import { THEME_IDS } from '../../lib/appearance/appearance';
import { THEME_DEFINITIONS } from '../../theme/themes';
import { useOpenLayoutEditor } from '../layoutEditor/useOpenLayoutEditor';

const THEME_TABS = THEME_IDS.map((themeId) => ({ value: themeId, label: THEME_DEFINITIONS[themeId].name }));

export function ProfileSwitcherSheet(): ReactNode {
  const profile = useActiveProfile();
  const updateProfile = useUpdateActiveProfile();
  const closeSheet = useCloseSheet();
  const openLayoutEditor = useOpenLayoutEditor();

  const editToday = (): void => {
    closeSheet();
    openLayoutEditor();
  };

  return (
    <Sheet title={profile.name}>
      <FieldSection title="Theme">
        <Tabs
          tabs={THEME_TABS}
          selectedValue={profile.themeId}
          onSelect={(themeId) => updateProfile({ themeId })}
        />
      </FieldSection>
      <FieldGroup>
        <DisclosureRow
          label="Edit Today"
          leading={<IconDisc icon="view-dashboard-edit" fill="blue" />}
          onPress={editToday}
        />
      </FieldGroup>
    </Sheet>
  );
}
