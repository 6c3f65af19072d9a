import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";

interface PlaceSummaryProps {
  title: string;
  details: string;
  isUnnamed: boolean;
  isEditable: boolean;
}

/** The content of a stay or endpoint row. */
export function PlaceSummary({
  title,
  details,
  isUnnamed,
  isEditable,
}: PlaceSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="max-w-full">
          <AppText variant="name" color={isUnnamed ? "textSecondary" : "textPrimary"}>
            {title}
          </AppText>
          {details !== "" && (
            <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
              {details}
            </AppText>
          )}
        </View>
        {isEditable && isUnnamed && <Chip label={t("timeline.nameIt")} />}
      </View>
      {isEditable && !isUnnamed && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </View>
  );
}
