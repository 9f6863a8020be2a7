import { createRequiredContext } from './createRequiredContext';

export interface Toast {
  message: string;
  tone?: 'success' | 'danger';
  action?: { label: string; onPress: () => void };
}

export const [ToastContext, useShowToast] =
  createRequiredContext<(toast: Toast) => void>('ToastContext');
