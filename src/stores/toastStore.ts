import { createStore } from 'zustand';

export interface ToastMessage {
  text: string;
  detail?: string;
  kind: 'done' | 'note' | 'problem';
  action?: { label: string; onPress(): void };
}

export function createToastStore() {
  const store = createStore<{ toast: ToastMessage | null }>(() => ({ toast: null }));
  return {
    ...store,
    show: (toast: ToastMessage) => store.setState({ toast }),
    dismiss: () => store.setState({ toast: null }),
  };
}

export type ToastStore = ReturnType<typeof createToastStore>;
