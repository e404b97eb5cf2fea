import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimeNumerals } from '../../components/clock/TimeNumerals';
import { IconButton } from '../../components/IconButton';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { useSavedCityEdits } from '../../hooks/cities/useSavedCities';
import { useLocale } from '../../hooks/settings/useLocale';
import { useNow } from '../../hooks/time/useNow';
import type { SavedCity } from '../../lib/cities/city';
import { getCityTime } from '../../lib/clock/worldClock';
import { formatTime } from '../../lib/time/format';
import { CARD_PADDING, SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

export function WorldClockRow({ city }: { city: SavedCity }): ReactNode {
  const locale = useLocale();
  const { isPhone, isPortraitPhone, gap } = useScreenLayout();
  const { removeCity } = useSavedCityEdits();
  const { localTime, isDaytime, dayText, offsetText } = getCityTime(city, useNow(), locale);
  const detail = `${dayText}, ${offsetText}`;
  const wideTimeSize = isPhone ? 44 : 64;
  const detailText = (
    <Text variant={isPhone ? 'detail' : 'body'} color="muted" numberOfLines={1}>
      {detail}
    </Text>
  );

  return (
    <View style={[styles.row, styles.inset]}>
      <View
        accessible
        aria-label={`${city.name}, ${formatTime(localTime, locale)}, ${isDaytime ? 'day' : 'night'}, ${detail}`}
        style={styles.fill}
      >
        <View style={[styles.row, { gap: isPortraitPhone ? SPACING.sm : gap }]}>
          <IconDisc
            icon={isDaytime ? 'white-balance-sunny' : 'weather-night'}
            fill={isDaytime ? 'amber' : 'violet'}
            size={isPortraitPhone ? 28 : 48}
          />
          <View style={styles.fill}>
            <Text variant={isPhone ? 'body' : 'title'} weight="medium" numberOfLines={1}>
              {city.name}
            </Text>
            {isPortraitPhone ? null : detailText}
          </View>
          <TimeNumerals time={localTime} size={isPortraitPhone ? 30 : wideTimeSize} />
        </View>
        {isPortraitPhone ? detailText : null}
      </View>
      <IconButton
        icon="trash-can-outline"
        label={`Remove ${city.name}`}
        variant="plain"
        onPress={() => removeCity(city)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  inset: { gap: SPACING.sm, paddingLeft: CARD_PADDING },
  fill: { flex: 1 },
});
