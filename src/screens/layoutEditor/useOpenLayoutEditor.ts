import { useNavigation } from '@react-navigation/native';

import { useChildLockGuard } from '../../components/pin/usePinGuards';
import type { RootStackParamList } from '../../navigation/types';

export function useOpenLayoutEditor(): (params?: RootStackParamList['LayoutEditor']) => void {
  const navigation = useNavigation();
  const requireChildLock = useChildLockGuard();
  return (params) => requireChildLock(() => navigation.navigate('LayoutEditor', params));
}
