import { useTranslation } from "react-i18next";

import { useToast } from "@/hooks/use-toast";
import { logError } from "@/lib/logging/log-error";

/** Returns a function that awaits a write, shows a toast if it fails, and resolves to whether it succeeded. */
export function useSaveReporter(): (write: Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const showToast = useToast();
  return async (write) => {
    try {
      await write;
      return true;
    } catch (error) {
      logError(error);
      showToast({ text: t("common.saveError") });
      return false;
    }
  };
}
