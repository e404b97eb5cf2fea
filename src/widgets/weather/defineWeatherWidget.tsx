import type { ComponentType, ReactNode } from 'react';

import { CityOptions } from './CityOptions';
import { useForecast, type AvailableForecast } from '../../hooks/weather/useForecast';
import { selectWeatherCity } from '../../hooks/weather/useWeatherLocation';
import { getLocationName } from '../../lib/cities/city';
import type { Size } from '../../lib/geometry';
import { cityConfigSchema, type CityConfig } from '../../lib/weather/locations';
import { defineWidget, type WidgetDefinition, type WidgetProps } from '../defineWidget';
import { WidgetNotice, WidgetSkeleton } from '../WidgetNotice';

export interface WeatherContentProps extends AvailableForecast {
  locationName: string;
  size: Size;
}

interface ContentProps {
  Content: ComponentType<WeatherContentProps>;
}

function ForecastGate({ config, size, Content }: WidgetProps<CityConfig> & ContentProps): ReactNode {
  const state = useForecast(config.city);
  if (state.status === 'ready') {
    const { forecast, isStale } = state;
    return (
      <Content
        forecast={forecast}
        isStale={isStale}
        locationName={getLocationName(config.city)}
        size={size}
      />
    );
  }
  return state.status === 'unavailable' ? (
    <WidgetNotice
      size={size}
      icon="cloud-off-outline"
      title="Weather unavailable"
      detail="Try again"
      onPress={state.retryRequest}
    />
  ) : (
    <WidgetSkeleton size={size} />
  );
}

/** Defines a widget that has a city option, renders `Content` once it has data, and opens Weather on its city. */
export function defineWeatherWidget({
  Content,
  ...metadata
}: Omit<WidgetDefinition, 'applyConfig' | 'targetPageId'> & ContentProps): WidgetDefinition {
  return defineWidget({
    ...metadata,
    targetPageId: 'weather',
    configSchema: cityConfigSchema,
    getRequiredPermission: ({ city }) => (city ? null : 'location'),
    prepareTargetPage: ({ city }, { session }) => selectWeatherCity(session, city),
    Content: (props: WidgetProps<CityConfig>) => <ForecastGate {...props} Content={Content} />,
    Options: CityOptions,
  });
}
