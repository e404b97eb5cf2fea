import { createContext, use, type ReactNode } from 'react';

import { useServices } from '../../services/useServices';
import { useSession } from '../../store/appState';
import { useTheme } from '../../theme/ThemeProvider';

export const SheetIdContext = createContext<string | null>(null);

/**
 * Returns a function that presents `content`, a component that renders a `Sheet`. The sheet outlives the
 * caller and its props never update, so it reads changing data through hooks.
 */
export function useOpenSheet(): (content: ReactNode) => void {
  const { crypto } = useServices();
  const { sheets } = useSession();
  const { accentName } = useTheme();
  return (content) =>
    sheets.setState((stack) => [...stack, { id: crypto.createId(), content, accentName }], true);
}

/** Returns a function that closes the sheet containing the caller. */
export function useCloseSheet(): () => void {
  const { sheets } = useSession();
  const sheetId = use(SheetIdContext);
  return () => sheets.setState((stack) => stack.filter(({ id }) => id !== sheetId), true);
}
