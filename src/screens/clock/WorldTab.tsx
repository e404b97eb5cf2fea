import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTabSize } from './useTabSize';
import { WorldClockRow } from './WorldClockRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { CitySearchSheet } from '../../components/cities/CitySearchSheet';
import { ClockFace } from '../../components/clock/ClockFace';
import { ActionRow } from '../../components/FieldRow';
import { Icon } from '../../components/Icon';
import { ReorderableList } from '../../components/ReorderableList';
import { RowGroup } from '../../components/RowGroup';
import { StateCard } from '../../components/StateCard';
import { useSaveCity, useSavedCities, useSavedCityEdits } from '../../hooks/cities/useSavedCities';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { useTheme } from '../../theme/ThemeProvider';
import { CARD_PADDING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

export function WorldTab(): ReactNode {
  const cities = useSavedCities();
  const saveCity = useSaveCity();
  const { moveCity } = useSavedCityEdits();
  const openSheet = useOpenSheet();
  const { fontScale } = useTheme();
  const { isPhone, isLandscape, gap } = useScreenLayout();
  const { width, height } = useTabSize();
  const faceSize = isLandscape
    ? { width: width * 0.29, height: height * 0.86 }
    : { width: width - 2 * CARD_PADDING, height: height * 0.36 };
  const openCitySearch = (): void => openSheet(<CitySearchSheet onSelect={saveCity} />);

  if (cities.length === 0) {
    return (
      <StateCard icon="earth" title="No cities yet" message="See the time wherever your people are.">
        <Button label="Add a city" variant="primary" onPress={openCitySearch} />
      </StateCard>
    );
  }
  return (
    <View style={[styles.filling, { gap, flexDirection: isLandscape ? 'row' : 'column' }]}>
      {isPhone ? null : (
        <Card>
          <CardLabel icon="map-marker" title="Here" />
          <ClockFace hasDate faceId="analogue" size={faceSize} />
        </Card>
      )}
      <ScrollView showsVerticalScrollIndicator={false} style={styles.filling}>
        <RowGroup footer="These cities also appear in Weather.">
          <ReorderableList
            items={cities}
            rowHeight={isPhone ? 76 * fontScale : 112}
            getKey={({ id }) => id}
            getLabel={({ name }) => name}
            renderItem={(city) => <WorldClockRow city={city} />}
            onMove={moveCity}
          />
          <ActionRow
            label="Add a city"
            labelColor="accent"
            leading={<Icon name="plus" color="accent" />}
            onPress={openCitySearch}
          />
        </RowGroup>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 } });
