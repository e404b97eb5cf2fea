import { AppState } from 'react-native';

import type { LifecycleSource, LifecycleState } from '../services/system';

function getState(): LifecycleState {
  const { currentState } = AppState;
  return currentState === 'background' || currentState === 'inactive' ? currentState : 'active';
}

export const deviceLifecycle: LifecycleSource = {
  getState,
  subscribe: (listener) => {
    const subscription = AppState.addEventListener('change', () => listener(getState()));
    return () => subscription.remove();
  },
};
