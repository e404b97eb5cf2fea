import type { ContactBirthday } from '../../lib/birthdays/birthday';
import { HOUR_MS } from '../../lib/time/durations';
import { useServices } from '../../services/useServices';
import { usePolledQuery, type PolledResult } from '../system/usePolledQuery';

export function useBirthdays(): PolledResult<ContactBirthday[]> {
  const { birthdays } = useServices();
  return usePolledQuery('contacts', ['birthdays'], birthdays.listBirthdays, { intervalMs: HOUR_MS });
}
