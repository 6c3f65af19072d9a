import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "@/components/ui/screen";

export default function NetworkRoute(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t("tabs.network")}>{null}</TabScreen>;
}
