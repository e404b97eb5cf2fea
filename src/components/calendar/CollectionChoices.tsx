import type { PropsWithChildren, ReactNode } from 'react';

import type { Collection } from '../../lib/calendar/event';
import { ChoiceRow } from '../FieldRow';
import { RowGroup } from '../RowGroup';
import { ColorDot } from './ColorMarks';

interface CollectionChoicesProps extends PropsWithChildren {
  title: string;
  footer?: string;
  collections: Collection[];
  selectedId: string | null;
  onSelect: (collectionId: string) => void;
}

/** A single choice among calendars or reminder lists. `children` are further rows. */
export function CollectionChoices({
  collections,
  selectedId,
  onSelect,
  children,
  ...groupProps
}: CollectionChoicesProps): ReactNode {
  return (
    <RowGroup {...groupProps}>
      {collections.map(({ id, title, color }) => (
        <ChoiceRow
          key={id}
          label={title}
          leading={<ColorDot color={color} />}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
      {children}
    </RowGroup>
  );
}
