import { Fragment, type PropsWithChildren, type ReactNode } from 'react';

import { useTimeSelector } from '../hooks/time/useNow';

/** One instant in each half of a year. Their offsets identify a zone, and do not change with daylight saving. */
const REFERENCE_INSTANTS = [Date.UTC(2026, 0), Date.UTC(2026, 6)];

function getTimeZoneKey(): string {
  return REFERENCE_INSTANTS.map((instant) => new Date(instant).getTimezoneOffset()).join();
}

/** Remounts `children` when the device's time zone changes, because memoised text shows times in the old one. */
export function TimeZoneScope({ children }: PropsWithChildren): ReactNode {
  return <Fragment key={useTimeSelector(getTimeZoneKey)}>{children}</Fragment>;
}
