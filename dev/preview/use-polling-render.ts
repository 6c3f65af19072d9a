import { useEffect, useReducer } from "react";

const POLL_INTERVAL_MS = 200;

/** Re-renders the caller periodically, because the fakes are plain mutable objects. Returns a manual trigger. */
export function usePollingRender(): () => void {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return forceRender;
}
