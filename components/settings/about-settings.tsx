import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LabeledGroup } from "@/components/ui/labeled-group";
import { ListCard } from "@/components/ui/list-card";
import { LinkRow } from "@/components/ui/list-row";
import { version } from "@/package.json";

export function AboutSettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <LabeledGroup label={t("about.title")}>
      <ListCard>
        <LinkRow
          icon="information-outline"
          title={t("common.appName")}
          subtitle={t("about.privacy.title")}
          value={version}
          onPress={() => router.push("/about")}
        />
        <LinkRow
          icon="license"
          title={t("about.licenses")}
          subtitle={t("about.licensesDescription")}
          onPress={() => router.push("/licenses")}
        />
      </ListCard>
    </LabeledGroup>
  );
}
