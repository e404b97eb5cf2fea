import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ClimateControls } from './ClimateControls';
import { EntryControls } from './EntryControls';
import { LevelControls } from './LevelControls';
import { FieldRow } from '../../../components/FieldRow';
import { AccessoryDisc } from '../../../components/home/AccessoryDisc';
import { useSetAccessoryState } from '../../../components/home/useHomeControls';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { StateMessage } from '../../../components/StateCard';
import { ToggleRow } from '../../../components/ToggleRow';
import { useAccessoryStatus } from '../../../hooks/home/useAccessories';
import type { TargetState } from '../../../lib/home/accessory';
import { getOptimisticState } from '../../../lib/home/targetState';
import { OfflineNotice } from '../OfflineNotice';

export function AccessorySheet({ accessoryId }: { accessoryId: string }): ReactNode {
  const status = useAccessoryStatus(accessoryId);
  const setAccessoryState = useSetAccessoryState();
  if (!status) {
    return (
      <Sheet title="Accessory">
        <StateMessage
          icon="home-remove"
          title="Removed"
          message="This accessory is no longer in your home."
        />
      </Sheet>
    );
  }

  const { accessory, statusText, tone } = status;
  const state = getOptimisticState(accessory);
  const onChange = (target: TargetState): void => setAccessoryState(accessory, target);
  const controlProps = { accessory, state, onChange };

  return (
    <Sheet title={accessory.name}>
      <RowGroup>
        <FieldRow
          label={statusText}
          labelColor={tone === 'attention' ? 'attention' : 'text'}
          detail={accessory.room}
          leading={<AccessoryDisc accessory={accessory} tone={tone} />}
        >
          {accessory.isSlow ? <ActivityIndicator aria-label="Waiting for a response" /> : null}
        </FieldRow>
        {state.isOn === undefined ? null : (
          <ToggleRow label="Power" isOn={state.isOn === true} onChange={(isOn) => onChange({ isOn })} />
        )}
      </RowGroup>
      {'mode' in state ? <ClimateControls {...controlProps} /> : null}
      <LevelControls {...controlProps} />
      <EntryControls {...controlProps} />
      <OfflineNotice />
    </Sheet>
  );
}
