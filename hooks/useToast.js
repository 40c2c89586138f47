import { create } from 'zustand';

export const useToast = create(() => ({ toast: null }));

/** Shows `{ message, actionLabel?, onAction? }` above every screen, replacing any earlier toast. */
export function showToast(toast) {
  useToast.setState({ toast });
}

export function hideToast() {
  useToast.setState({ toast: null });
}
