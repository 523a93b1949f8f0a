import { createStore } from 'zustand';

export interface ToastMessage {
  text: string;
  detail?: string;
  kind: 'done' | 'note' | 'problem';
  action?: { label: string; onPress(): void };
  /** The deletions that `action` undoes. Deleting another `noun` extends the list. */
  undoGroup?: { noun: string; restorers: (() => void)[] };
}

export function createToastStore() {
  const store = createStore<{ toast: ToastMessage | null }>(() => ({ toast: null }));
  return {
    ...store,
    show: (toast: ToastMessage) => store.setState({ toast }),
    dismiss: () => store.setState({ toast: null }),
  };
}
