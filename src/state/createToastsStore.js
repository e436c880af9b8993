import { createStore } from "zustand";

const DURATION_MS_BY_TONE = { info: 2500, success: 2500, error: 5000 };

/** Returns the store of visible toasts. Toasts with an action stack; one without replaces the previous one. */
export function createToastsStore() {
  let nextId = 1;

  return createStore((set, get) => ({
    toasts: [],

    /** `tone` is "info", "success" or "error". `action` is {label, onPress}. */
    showToast({ message, tone = "info", action, durationMs = DURATION_MS_BY_TONE[tone] }) {
      const id = nextId++;
      const retainedToasts = action ? get().toasts : get().toasts.filter((toast) => toast.action);
      set({ toasts: [...retainedToasts, { id, message, tone, action }] });
      setTimeout(() => get().dismissToast(id), durationMs);
    },

    dismissToast(toastId) {
      set({ toasts: get().toasts.filter(({ id }) => id !== toastId) });
    },
  }));
}
