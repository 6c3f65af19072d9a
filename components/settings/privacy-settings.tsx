import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppLockRow } from "@/components/app-lock/app-lock-row";
import { StreetMapRow } from "@/components/street-map/street-map-row";
import { LabeledGroup } from "@/components/ui/labeled-group";
import { ListCard } from "@/components/ui/list-card";
import { LinkRow } from "@/components/ui/list-row";

export function PrivacySettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <LabeledGroup label={t("settings.privacy")}>
      <ListCard>
        <AppLockRow />
        <StreetMapRow />
        <LinkRow
          icon="database-outline"
          title={t("settings.yourData")}
          onPress={() => router.push("/data")}
        />
      </ListCard>
    </LabeledGroup>
  );
}
