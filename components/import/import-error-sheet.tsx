import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Sheet } from "@/components/ui/sheet";
import { SheetActions } from "@/components/ui/sheet-actions";
import { isolateText } from "@/lib/i18n/text";
import type { ImportError } from "@/lib/import/import-error";
import { MAX_FILE_SIZE_GB } from "@/lib/import/limits";

interface ImportErrorSheetProps {
  /** Null when the device failed, and not the file. */
  refusal: ImportError | null;
  onChooseFile: () => void;
  onClose: () => void;
}

export function ImportErrorSheet({
  refusal,
  onChooseFile,
  onClose,
}: ImportErrorSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = refusal ? t("import.refusal.title") : t("common.unexpectedError");
  const cause = refusal
    ? t(`import.refusal.${refusal.reason}`, { maxSizeGb: MAX_FILE_SIZE_GB })
    : t("common.saveError");

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText role="alert">{cause}</AppText>
      <Card className="flex-row items-center gap-3 py-3">
        <IconTile icon="file-alert-outline" tone="danger" />
        <View className="flex-1">
          {refusal && <AppText variant="label">{isolateText(refusal.fileName)}</AppText>}
          <AppText variant="secondary" color="textSecondary">
            {t("import.historyUnchanged")}
          </AppText>
        </View>
      </Card>
      <SheetActions
        secondary={{ label: t("common.close"), onPress: onClose }}
        primary={{ label: t("import.chooseAgain"), onPress: onChooseFile }}
      />
    </Sheet>
  );
}
