import { useAppDispatch, useAppSelector } from "@/hooks/use-runtime";
import { useSaveReporter } from "@/hooks/use-save-reporter";
import type { Settings } from "@/lib/settings/settings-schema";
import { changeSettings } from "@/lib/store/settings-slice";

/** Returns one setting and its setter, which applies the value at once and stores it. */
export function useSetting<Field extends keyof Settings>(
  field: Field,
): [Settings[Field], (value: Settings[Field]) => void] {
  const dispatch = useAppDispatch();
  const reportSave = useSaveReporter();
  const value = useAppSelector((state) => state.settings[field]);
  return [value, (nextValue) => void reportSave(dispatch(changeSettings({ [field]: nextValue })))];
}
