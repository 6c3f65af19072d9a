import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceRow } from "@/components/ui/choice-row";
import { LabeledGroup } from "@/components/ui/labeled-group";
import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useSetting } from "@/hooks/use-setting";
import { LANGUAGE_CODES, LANGUAGE_PROFILES } from "@/lib/i18n/languages";
import { settingsSchema } from "@/lib/settings/settings-schema";

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting("language");
  const [units, setUnits] = useSetting("units");
  const [clock, setClock] = useSetting("clock");
  const [theme, setTheme] = useSetting("theme");
  const { shape } = settingsSchema;
  return (
    <LabeledGroup label={t("settings.display")}>
      <ListCard>
        <ChoiceRow
          icon="translate"
          title={t("settings.language")}
          choices={LANGUAGE_CODES}
          value={language}
          getLabel={(code) => LANGUAGE_PROFILES[code].nativeName}
          onChange={setLanguage}
        />
        <ListRow icon="ruler" title={t("settings.units")}>
          <SegmentedControl
            isCompact
            label={t("settings.units")}
            options={shape.units.options.map((value) => ({ value, label: t(`units.${value}`) }))}
            value={units}
            onChange={setUnits}
          />
        </ListRow>
        <ListRow icon="clock-outline" title={t("settings.clock.title")}>
          <SegmentedControl
            isCompact
            label={t("settings.clock.title")}
            options={shape.clock.options.map((value) => ({
              value,
              label: t(`settings.clock.${value}`),
            }))}
            value={clock}
            onChange={setClock}
          />
        </ListRow>
        <ChoiceRow
          icon="theme-light-dark"
          title={t("settings.theme.title")}
          choices={shape.theme.options}
          value={theme}
          getLabel={(choice) => t(`settings.theme.${choice}`)}
          onChange={setTheme}
        />
      </ListCard>
    </LabeledGroup>
  );
}
