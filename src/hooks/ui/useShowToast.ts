import { useSession } from '../../store/appState';
import type { Toast } from '../../store/session/session';

export function useShowToast(): (toast: Toast) => void {
  const session = useSession();
  return (toast) => session.toast.setState(toast, true);
}
