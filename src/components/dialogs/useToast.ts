import { createContext, useContext } from 'react';

export interface Toast {
  tone: 'success' | 'error' | 'warning' | 'neutral';
  message: string;
  /** A next step that can also be reached another way, since the toast disappears. */
  action?: { label: string; onPress: () => void };
}

export const ToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('useToast requires a ToastProvider ancestor');
});

/** Returns the function that shows a toast, announces it and plays its haptic. */
export function useToast(): (toast: Toast) => void {
  return useContext(ToastContext);
}

/** Returns a function that runs a store action and shows `failureMessage` as a toast if it rejects. */
export function useReportFailure(): (action: Promise<unknown>, failureMessage: string) => void {
  const showToast = useToast();
  return (action, failureMessage) => {
    action.catch(() => showToast({ tone: 'error', message: failureMessage }));
  };
}
