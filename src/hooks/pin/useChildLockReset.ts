import { StackActions, useNavigation } from '@react-navigation/native';

import { useHasChildLock } from './usePinLock';
import { useSession } from '../../store/appState';
import { useAppExit } from '../system/useAppExit';

const GUARDED_SCREEN_NAMES: (keyof ReactNavigation.RootParamList)[] = [
  'Settings',
  'LayoutEditor',
  'EventEditor',
];

/** Closes whatever the child lock's code may have opened when the user leaves the app. Forms keep their drafts. */
export function useChildLockReset(): void {
  const navigation = useNavigation();
  const { sheets } = useSession();
  const hasChildLock = useHasChildLock();

  useAppExit(() => {
    if (!hasChildLock) return;
    sheets.setState([], true);
    const openNames = navigation.getState()?.routes.map(({ name }) => name) ?? [];
    if (GUARDED_SCREEN_NAMES.some((name) => openNames.includes(name)))
      navigation.dispatch(StackActions.popToTop());
  });
}
