import type {ResultText} from '@ustapad/core/hooks/useResultText';
import {create} from 'zustand';

export interface Toast extends ResultText {
  isError?: boolean;
  action?: {label: string; run(): void};
  /** Offered as a button, and as Ctrl+Z. */
  undo?(): Promise<unknown>;
}

export const useToastStore = create<{toast: Toast | null}>(() => ({
  toast: null,
}));

export function showToast(toast: Toast): void {
  useToastStore.setState({toast});
}

export function hideToast(): void {
  useToastStore.setState({toast: null});
}
