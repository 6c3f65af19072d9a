import { useAppSelector, useRuntime } from "@/hooks/use-runtime";
import type { Formatter } from "@/lib/i18n/formatter";

export function useFormatter(): Formatter {
  return useAppSelector(useRuntime().selectFormatter);
}
