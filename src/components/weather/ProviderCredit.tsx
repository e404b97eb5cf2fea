import type { ReactNode } from 'react';

import { WebLink } from '../WebLink';

export function ProviderCredit(): ReactNode {
  return <WebLink label="Data: Open-Meteo.com, CAMS" url="https://open-meteo.com/" color="text" />;
}
