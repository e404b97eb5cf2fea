import type { Coordinates } from '../../lib/cities/city';
import { ServiceError } from '../../lib/serviceError';
import { selectAlertProviders, type AlertProviderId } from '../../lib/weather/alertCoverage';
import type { AlertReport, WeatherAlert } from '../../lib/weather/alerts';
import type { HttpClient, QueryParameters } from '../httpClient';
import { parseBrightSkyAlerts } from './parseBrightSkyAlerts';
import { parseEcccAlerts } from './parseEcccAlerts';
import { parseNwsAlerts } from './parseNwsAlerts';

interface AlertProvider {
  buildParameters: (coordinates: Coordinates) => QueryParameters;
  parseAlerts: (raw: unknown) => WeatherAlert[];
  /** The HTTP status with which the provider answers for a point outside its area. */
  notCoveredStatus?: number;
}

const ALERT_PROVIDERS: Record<AlertProviderId, AlertProvider> = {
  nws: {
    buildParameters: ({ lat, lon }) => ({ point: `${lat},${lon}`, status: 'actual' }),
    parseAlerts: parseNwsAlerts,
    notCoveredStatus: 400,
  },
  eccc: {
    buildParameters: ({ lat, lon }) => ({ f: 'json', bbox: `${lon},${lat},${lon},${lat}` }),
    parseAlerts: parseEcccAlerts,
  },
  brightSky: {
    buildParameters: ({ lat, lon }) => ({ lat, lon }),
    parseAlerts: parseBrightSkyAlerts,
    notCoveredStatus: 404,
  },
};

/** Queries each provider that may cover `coordinates`, one after another, and merges their alerts. */
export async function fetchAlertReport(
  http: HttpClient,
  endpoints: Record<AlertProviderId, string>,
  coordinates: Coordinates,
): Promise<AlertReport> {
  const report: AlertReport = { status: 'notCovered', alerts: [] };
  for (const providerId of selectAlertProviders(coordinates)) {
    const { buildParameters, parseAlerts, notCoveredStatus } = ALERT_PROVIDERS[providerId];
    try {
      const raw = await http.fetchJson(endpoints[providerId], buildParameters(coordinates));
      report.alerts.push(...parseAlerts(raw));
      if (report.status === 'notCovered') report.status = 'checked';
    } catch (error) {
      if (!(error instanceof ServiceError && error.status === notCoveredStatus)) report.status = 'failed';
    }
  }
  return report;
}
