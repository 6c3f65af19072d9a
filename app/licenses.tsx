import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { ScrollContent, StackScreen } from "@/components/ui/screen";
import licenses from "@/constants/licenses.json";
import { isolateText, joinDetails } from "@/lib/i18n/text";

export default function LicensesRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("about.licenses")}>
      <ScrollContent>
        <ListCard>
          {licenses.map(({ name, license, copyright }) => (
            <ListRow
              key={name}
              title={isolateText(name)}
              subtitle={isolateText(joinDetails(license, copyright))}
            />
          ))}
        </ListCard>
      </ScrollContent>
    </StackScreen>
  );
}
