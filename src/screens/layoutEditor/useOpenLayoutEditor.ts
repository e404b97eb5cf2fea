import { useNavigation } from '@react-navigation/native';

import type { RootStackParamList } from '../../navigation/types';

export function useOpenLayoutEditor(): (params?: RootStackParamList['LayoutEditor']) => void {
  const navigation = useNavigation();
  return (params) => navigation.navigate('LayoutEditor', params);
}
