import type { RootStackParamList } from './types';

// Types `useNavigation()` everywhere without an import.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
