import { DAY_MS, SECOND_MS } from '../../lib/time/durations';
import { isSunUp } from '../../lib/weather/daylight';
import type { Forecast, DailyReading, HourlyReading } from '../../lib/weather/forecast';
import { parseResponse } from '../parseResponse';
import { forecastResponseSchema, readMetricValue, type ResponseTime } from './forecastResponse';

/** The provider marks polar night with equal times, and polar day with times 24 hours apart. */
function mapSunTimes(
  sunrise: number | null,
  sunset: number | null,
): Pick<DailyReading, 'sunrise' | 'sunset' | 'polarPeriod'> {
  const daylightMs = sunrise === null || sunset === null ? null : sunset - sunrise;
  return daylightMs === 0 || daylightMs === DAY_MS
    ? { sunrise: null, sunset: null, polarPeriod: daylightMs === 0 ? 'night' : 'day' }
    : { sunrise, sunset, polarPeriod: null };
}

/** Maps a reply of Open-Meteo's forecast endpoint, in any time format and units, to metric values and instants. */
export function parseForecast(raw: unknown): Forecast {
  const response = parseResponse(forecastResponseSchema, raw);
  const timeZone = response.timezone;
  // The provider applies one offset to a whole reply, also across a daylight saving change.
  const offsetMs = response.utc_offset_seconds * SECOND_MS;
  const parseInstant = (time: ResponseTime): number =>
    typeof time === 'number' ? time * SECOND_MS : Date.parse(`${time}Z`) - offsetMs;
  const parseOptionalInstant = (time?: ResponseTime | null): number | null =>
    time ? parseInstant(time) : null;
  const parseDate = (time: ResponseTime): string =>
    (typeof time === 'number' ? new Date(parseInstant(time) + offsetMs).toISOString() : time).slice(0, 10);

  const daily = response.daily.time.map((time, index): DailyReading => {
    const readValue = (name: string): number | null =>
      readMetricValue(name, response.daily[name]?.[index], response.daily_units[name]);
    return {
      date: parseDate(time),
      weatherCode: readValue('weather_code'),
      highC: readValue('temperature_2m_max'),
      lowC: readValue('temperature_2m_min'),
      precipitationProbability: readValue('precipitation_probability_max'),
      precipitationMm: readValue('precipitation_sum'),
      windSpeedKmh: readValue('wind_speed_10m_max'),
      windDirectionDeg: readValue('wind_direction_10m_dominant'),
      uvIndex: readValue('uv_index_max'),
      ...mapSunTimes(
        parseOptionalInstant(response.daily.sunrise?.[index]),
        parseOptionalInstant(response.daily.sunset?.[index]),
      ),
    };
  });

  const resolveIsDay = (flag: number | null, time: number | null): boolean | null => {
    if (flag !== null) return flag === 1;
    return time === null ? null : isSunUp({ daily, timeZone }, time);
  };

  const hourly = response.hourly.time.map(parseInstant).map((time, index): HourlyReading => {
    const readValue = (name: string): number | null =>
      readMetricValue(name, response.hourly[name]?.[index], response.hourly_units[name]);
    return {
      time,
      temperatureC: readValue('temperature_2m'),
      weatherCode: readValue('weather_code'),
      isDay: resolveIsDay(readValue('is_day'), time),
      precipitationProbability: readValue('precipitation_probability'),
      precipitationMm: readValue('precipitation'),
      windGustKmh: readValue('wind_gusts_10m'),
    };
  });

  const readValue = (name: string): number | null =>
    readMetricValue(name, response.current[name], response.current_units[name]);
  const current = {
    temperatureC: readValue('temperature_2m'),
    apparentTemperatureC: readValue('apparent_temperature'),
    weatherCode: readValue('weather_code'),
    isDay: resolveIsDay(readValue('is_day'), parseOptionalInstant(response.current.time)),
    humidityPercent: readValue('relative_humidity_2m'),
    windSpeedKmh: readValue('wind_speed_10m'),
    windDirectionDeg: readValue('wind_direction_10m'),
    uvIndex: readValue('uv_index'),
  };

  return { timeZone, current, hourly, daily };
}
