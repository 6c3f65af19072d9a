import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FileTaskSheet } from "@/components/data/file-task-sheet";
import { hasCountedRows, RangeCounts } from "@/components/data/range-counts";
import { RangeFields, useDayRangePresets } from "@/components/data/range-fields";
import { SheetRow } from "@/components/data/sheet-row";
import { AppText } from "@/components/ui/app-text";
import { LabeledGroup } from "@/components/ui/labeled-group";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useExportCountsQuery } from "@/hooks/queries/data-queries";
import { createExportFile } from "@/lib/export/create-export-file";
import { EXPORT_FORMATS, type ExportFormat } from "@/lib/export/write-export";
import { getDayRange } from "@/lib/time/days";

const FORMAT_NAMES: Record<ExportFormat, string> = {
  gpx: "GPX",
  kml: "KML",
  geojson: "GeoJSON",
  csv: "CSV",
};
const FORMAT_OPTIONS = EXPORT_FORMATS.map((value) => ({ value, label: FORMAT_NAMES[value] }));

function ExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [format, setFormat] = useState<ExportFormat>("gpx");
  const [range, setRange] = useState(useDayRangePresets().recent);
  const countsQuery = useExportCountsQuery(getDayRange(range.firstDayKey, range.lastDayKey));
  return (
    <FileTaskSheet
      kind="export"
      createFile={(monitor) => createExportFile(format, range, monitor)}
      isStartDisabled={!hasCountedRows(countsQuery)}
      onClose={onClose}
    >
      <LabeledGroup label={t("data.export.format")}>
        <SegmentedControl
          label={t("data.export.format")}
          options={FORMAT_OPTIONS}
          value={format}
          onChange={setFormat}
        />
        <AppText variant="secondary" color="textSecondary" className="px-1">
          {t(`data.export.formatHint.${format}`)}
        </AppText>
      </LabeledGroup>
      <RangeFields range={range} onChange={setRange} />
      <RangeCounts query={countsQuery} emptyMessage={t("data.export.empty")} />
      <AppText variant="secondary" color="textSecondary" className="px-1">
        {t("data.export.hiddenNote")}
      </AppText>
    </FileTaskSheet>
  );
}

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetRow
      icon="export-variant"
      title={t("data.export.title")}
      subtitle={t("data.export.subtitle")}
      renderSheet={(closeSheet) => <ExportSheet onClose={closeSheet} />}
    />
  );
}
