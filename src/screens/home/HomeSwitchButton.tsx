import type { ReactNode } from 'react';

import { ChoiceRow } from '../../components/FieldRow';
import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useHomes } from '../../hooks/home/useHomes';
import { useUpdateHomeSettings } from '../../hooks/home/useHomeSettings';
import { useCloseSheet, useOpenSheet } from '../../hooks/ui/useSheets';

function HomeSwitchSheet(): ReactNode {
  const { homes = [], selectedHome } = useHomes();
  const updateSettings = useUpdateHomeSettings();
  const closeSheet = useCloseSheet();
  const selectHome = (selectedHomeId: string): void => {
    updateSettings({ selectedHomeId });
    closeSheet();
  };
  return (
    <Sheet title="Switch home">
      <RowGroup footer="Doorbell and camera alerts come from every home.">
        {homes.map(({ id, name }) => (
          <ChoiceRow
            key={id}
            label={name}
            isSelected={id === selectedHome?.id}
            onPress={() => selectHome(id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** Renders nothing unless there are several homes. */
export function HomeSwitchButton(): ReactNode {
  const { homes = [] } = useHomes();
  const openSheet = useOpenSheet();
  return homes.length > 1 ? (
    <IconButton
      icon="home-switch"
      label="Switch home"
      variant="tinted"
      onPress={() => openSheet(<HomeSwitchSheet />)}
    />
  ) : null;
}
