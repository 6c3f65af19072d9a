import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { version } from "@/package.json";

export function AboutSettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow icon="information-outline" title={t("common.appName")} subtitle={version} />
    </ListCard>
  );
}
