import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';

export interface Toast {
  message: string;
  /** For example Undo or Retry. */
  action?: { label: string; onPress: () => void };
}

/** Replaces the visible toast; null hides it. */
type ShowToast = (toast: Toast | null) => void;

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

// Two contexts, so that showing a toast does not render the screens that can show one.
const VisibleToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <VisibleToastContext value={toast}>{children}</VisibleToastContext>
    </ShowToastContext>
  );
}

/** The toast appears on the focused screen or its open sheet, and stays visible across navigation. */
export function useShowToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useShowToast must be called below ToastProvider');
  return showToast;
}

export function useVisibleToast(): Toast | null {
  return useContext(VisibleToastContext);
}
