import { useState, type ReactNode } from 'react';

import { useCitySearchQuery } from '../../hooks/cities/useCitySearchQuery';
import { useSearchQuery } from '../../hooks/ui/useSearchQuery';
import { useCloseSheet } from '../../hooks/ui/useSheets';
import type { City } from '../../lib/cities/city';
import { FieldRow } from '../FieldRow';
import { IconDisc } from '../IconDisc';
import { RetryButton } from '../RetryButton';
import { RowGroup } from '../RowGroup';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { SkeletonRows } from '../Skeleton';
import { StateMessage } from '../StateCard';
import { Touchable } from '../Touchable';

// The provider matches nothing for a single character.
const MIN_QUERY_LENGTH = 2;

interface CitySearchProps {
  onSelect: (city: City) => void;
}

function CityResults({ query, onSelect }: CitySearchProps & { query: string }): ReactNode {
  const { data: results, isError, refetch } = useCitySearchQuery(query);

  if (isError) {
    return (
      <StateMessage
        icon="wifi-off"
        title="Can’t search right now"
        message="Finding a city needs an internet connection."
      >
        <RetryButton onPress={() => void refetch()} />
      </StateMessage>
    );
  }
  if (!results) return <SkeletonRows rowCount={4} />;
  if (results.length === 0) {
    return (
      <StateMessage
        icon="map-marker-question"
        title="No places found"
        message="Check the spelling, or try a larger town nearby."
      />
    );
  }
  return (
    <RowGroup footer="Places from GeoNames, through Open-Meteo.">
      {results.map(({ id, city, region }) => (
        <Touchable
          key={id}
          aria-label={region ? `${city.name}, ${region}` : city.name}
          onPress={() => onSelect(city)}
        >
          <FieldRow label={city.name} detail={region} leading={<IconDisc icon="map-marker" />} />
        </Touchable>
      ))}
    </RowGroup>
  );
}

export function CitySearchSheet({ onSelect }: CitySearchProps): ReactNode {
  const [text, setText] = useState('');
  const { query, error } = useSearchQuery(text);
  const closeSheet = useCloseSheet();

  const selectCity = (city: City): void => {
    closeSheet();
    onSelect(city);
  };

  return (
    <Sheet title="Find a city" isTall>
      <SearchField autoFocus label="Town or city" value={text} error={error} onChangeText={setText} />
      {query.length >= MIN_QUERY_LENGTH ? (
        <CityResults query={query} onSelect={selectCity} />
      ) : (
        <StateMessage
          icon="earth"
          title="Anywhere in the world"
          message="Type a name, such as Lisbon or Paris, France."
        />
      )}
    </Sheet>
  );
}
