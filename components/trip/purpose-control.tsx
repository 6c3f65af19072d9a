import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/ui/segmented-control";
import { type Purpose, PURPOSES } from "@/lib/domain/types";

interface PurposeControlProps {
  value: Purpose | null;
  onChange: (purpose: Purpose | null) => void;
}

/** Business or Personal. Pressing the selected purpose clears it. */
export function PurposeControl({ value, onChange }: PurposeControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t("trip.purpose.title")}
      options={PURPOSES.map((purpose) => ({ value: purpose, label: t(`trip.purpose.${purpose}`) }))}
      value={value}
      onChange={(purpose) => onChange(purpose === value ? null : purpose)}
    />
  );
}
