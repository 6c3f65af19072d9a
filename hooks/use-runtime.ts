import { createContext, useContext } from "react";
import { useDispatch, useSelector } from "react-redux";

import type { AppRuntime } from "@/lib/runtime/app-runtime";
import type { AppDispatch, RootState } from "@/lib/store/create-store";

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) throw new Error("useRuntime requires a RuntimeProvider ancestor");
  return runtime;
}

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
