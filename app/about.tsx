import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppLogo } from "@/components/transit/app-logo";
import { AppText } from "@/components/ui/app-text";
import { LabeledGroup } from "@/components/ui/labeled-group";
import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { ScrollContent, StackScreen } from "@/components/ui/screen";
import { version } from "@/package.json";

const PRIVACY_TOPICS = [
  { topic: "history", icon: "shield-lock-outline" },
  { topic: "files", icon: "export-variant" },
  { topic: "map", icon: "map-outline" },
] as const;

export default function AboutRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("about.title")}>
      <ScrollContent>
        <View className="items-center py-6">
          <AppLogo size={88} />
          <AppText variant="title" maxFontSizeMultiplier={1.5} className="pt-3">
            {t("common.appName")}
          </AppText>
          <AppText color="textSecondary">{t("about.version", { version })}</AppText>
        </View>
        <LabeledGroup label={t("about.privacy.title")}>
          <ListCard>
            {PRIVACY_TOPICS.map(({ topic, icon }) => (
              <ListRow
                key={topic}
                icon={icon}
                title={t(`about.privacy.${topic}.title`)}
                subtitle={t(`about.privacy.${topic}.body`)}
              />
            ))}
          </ListCard>
        </LabeledGroup>
      </ScrollContent>
    </StackScreen>
  );
}
