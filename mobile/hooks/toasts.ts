import { create } from 'zustand';

import { getErrorMessage } from '@/lib/errorMessages';
import { playLightHaptic } from '@/lib/haptics';

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  playLightHaptic();
  useToastStore.setState({ toast });
}

/** Generic, so that passing it as `onError` leaves the error type of a mutation as it is. */
export function showErrorToast<Failure>(error: Failure): void {
  showToast({ message: getErrorMessage(error), isError: true });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
