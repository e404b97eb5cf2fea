import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { OptionButtons } from './OptionButtons';
import { PlainTextInput } from './PlainTextInput';
import { Button } from '../../src/components/Button';
import { COMMAND_EXAMPLES } from '../../src/components/commands/commandExamples';
import { RowGroup, FieldSection } from '../../src/components/RowGroup';
import { ToggleRow } from '../../src/components/ToggleRow';
import type { FakeServices } from '../fakes/createFakeServices';

const EXAMPLES = Object.values(COMMAND_EXAMPLES);

export function CommandControls({ services }: { services: FakeServices }): ReactNode {
  const { commands, lifecycle, permissions, speech } = services;
  const isSupported = useStore(speech.isSupported);
  const [link, setLink] = useState(COMMAND_EXAMPLES.setTimer.link);

  const openLink = (): void => {
    permissions.isSettingsOpen.setState(false);
    commands.openLink(link);
  };
  const changeSupport = (value: boolean): void => {
    lifecycle.setState('inactive');
    speech.isSupported.setState(value);
    lifecycle.setState('active');
  };

  return (
    <FieldSection title="Voice and links">
      <OptionButtons
        label="Example"
        values={EXAMPLES.map(({ title }) => title)}
        selectedValue={EXAMPLES.find((example) => example.link === link)?.title ?? ''}
        onSelect={(title) => setLink(EXAMPLES.find((example) => example.title === title)?.link ?? '')}
      />
      <PlainTextInput
        aria-label="Command link"

        value={link}
        onChangeText={setLink}
        onSubmitEditing={openLink}
      />
      <Button label="Open link" onPress={openLink} />
      <RowGroup>
        <ToggleRow label="On-device recognition" isOn={isSupported} onChange={changeSupport} />
      </RowGroup>
    </FieldSection>
  );
}
