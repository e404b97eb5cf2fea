import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../services/useServices';
import { useIsVisible } from '../ui/visibility';

/** Whether speech is recognised on the device. Undefined until read; read again on each return to the foreground. */
export function useRecognitionSupport(): boolean | undefined {
  const { speech } = useServices();
  return useQuery({
    queryKey: ['speech', 'support'],
    queryFn: () => speech.checkRecognitionSupport().catch(() => false),
    subscribed: useIsVisible(),
    staleTime: Infinity,
    gcTime: Infinity,
    refetchOnWindowFocus: 'always',
  }).data;
}
