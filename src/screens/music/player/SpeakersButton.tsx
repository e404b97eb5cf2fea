import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconDisc } from '../../../components/IconDisc';
import { RetryButton } from '../../../components/RetryButton';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { SkeletonRows } from '../../../components/Skeleton';
import { StateMessage } from '../../../components/StateCard';
import { ToggleRow } from '../../../components/ToggleRow';
import { useOutputs } from '../../../hooks/music/useOutputs';
import { usePlayerState } from '../../../hooks/music/usePlayer';
import { useOpenSheet } from '../../../hooks/ui/useSheets';
import { describeOutputs } from '../../../lib/music/descriptions';
import type { OutputList } from '../../../services/music';
import { useServices } from '../../../services/useServices';

function SpeakerSwitches({ outputList }: { outputList: OutputList }): ReactNode {
  const { data, isError, retryRequest, setOutputSelected } = useOutputs(outputList);
  if (isError) {
    return (
      <StateMessage
        icon="speaker-off"
        title="Can’t find your speakers"
        message="Check that they’re on the same Wi-Fi."
      >
        <RetryButton onPress={retryRequest} />
      </StateMessage>
    );
  }
  if (!data) return <SkeletonRows rowCount={3} />;
  return (
    <RowGroup footer="Music plays on every speaker that’s switched on here.">
      {data.map(({ id, name, isSelected }) => (
        <ToggleRow
          key={id}
          label={name}
          leading={<IconDisc icon="speaker" />}
          isOn={isSelected}
          onChange={(isOn) => setOutputSelected(id, isOn)}
        />
      ))}
    </RowGroup>
  );
}

/** Names the current outputs, and opens the source's list of them or else the system's picker. */
export function SpeakersButton(): ReactNode {
  const { outputList, OutputPicker } = useServices().music;
  const openSheet = useOpenSheet();
  const label = usePlayerState((state) => describeOutputs(state.outputNames));
  const accessibleLabel = `Speakers, ${label}`;

  const openSpeakers = (): void => {
    if (!outputList) return;
    openSheet(
      <Sheet title="Speakers">
        <SpeakerSwitches outputList={outputList} />
      </Sheet>,
    );
  };

  return (
    <View style={styles.container}>
      <View aria-hidden={OutputPicker !== null}>
        <Button icon="speaker-multiple" label={label} aria-label={accessibleLabel} onPress={openSpeakers} />
      </View>
      {OutputPicker ? <OutputPicker label={accessibleLabel} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
