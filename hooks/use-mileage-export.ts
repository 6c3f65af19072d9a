import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "@/hooks/use-runtime";
import { useToast } from "@/hooks/use-toast";
import { logError } from "@/lib/logging/log-error";
import { shareMileageCsv } from "@/lib/reports/mileage-csv";
import type { MileageRequest } from "@/lib/reports/mileage-log";

interface MileageExport {
  isExporting: boolean;
  /** Reports a failure to the user. */
  exportMileage(request: MileageRequest): Promise<void>;
}

export function useMileageExport(): MileageExport {
  const { t } = useTranslation();
  const { database, services } = useRuntime();
  const showToast = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportMileage(request: MileageRequest): Promise<void> {
    setIsExporting(true);
    try {
      await shareMileageCsv(database, services.fileService, request, t);
    } catch (error) {
      logError(error);
      showToast({ text: t("mileage.exportError") });
    }
    setIsExporting(false);
  }

  return { isExporting, exportMileage };
}
