import { createContext, useContext } from "react";

export interface ToastMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const ToastContext = createContext<(message: ToastMessage) => void>(() => undefined);

/** Returns the function that shows a toast. */
export function useToast(): (message: ToastMessage) => void {
  return useContext(ToastContext);
}
