import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';

const VisibilityContext = createContext(true);

/** False while the caller is off screen, covered or in the background. Polling and animation must stop then. */
export function useIsVisible(): boolean {
  return use(VisibilityContext);
}

export function VisibilityScope({
  isVisible,
  children,
}: PropsWithChildren<{ isVisible: boolean }>): ReactNode {
  const isEffectivelyVisible = useIsVisible() && isVisible;
  return <VisibilityContext value={isEffectivelyVisible}>{children}</VisibilityContext>;
}
