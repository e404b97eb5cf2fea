import type { ReactNode } from 'react';

import { useCommandRunner } from '../../hooks/commands/useCommandRunner';
import { useCloseSheet, useOpenSheet } from '../../hooks/ui/useSheets';
import { CommandError } from '../../lib/commands/command';
import { DisclosureRow, type FieldRowProps } from '../FieldRow';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';

interface ChoiceSheetProps<Item> {
  title: string;
  items: readonly Item[];
  describeItem: (item: Item) => FieldRowProps;
  onChoose: (item: Item) => Promise<void>;
}

function ChoiceSheet<Item>({ title, items, describeItem, onChoose }: ChoiceSheetProps<Item>): ReactNode {
  const closeSheet = useCloseSheet();
  const runStage = useCommandRunner();
  const chooseItem = (item: Item): void => {
    closeSheet();
    runStage(() => onChoose(item));
  };
  return (
    <Sheet title={title}>
      <RowGroup>
        {items.map((item, index) => (
          <DisclosureRow key={index} {...describeItem(item)} onPress={() => chooseItem(item)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** Returns a function that chooses the only item, offers several in a sheet, or rejects with `emptyMessage`. */
export function useResolveChoice(): <Item>(
  choice: ChoiceSheetProps<Item>,
  emptyMessage: string,
) => Promise<void> {
  const openSheet = useOpenSheet();
  return async (choice, emptyMessage) => {
    const [firstItem] = choice.items;
    if (firstItem === undefined) throw new CommandError(emptyMessage);
    if (choice.items.length === 1) await choice.onChoose(firstItem);
    else openSheet(<ChoiceSheet {...choice} />);
  };
}
