import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button, type LabeledAction } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { Sheet } from "@/components/ui/sheet";
import { SheetActions } from "@/components/ui/sheet-actions";
import { useAppSelector, useRuntime } from "@/hooks/use-runtime";
import type { StartObstacle } from "@/lib/recording/start-flow";

const PERMISSION_FACTS = [
  { icon: "gesture-tap", textKey: "recording.permissionFacts.selfStarted" },
  { icon: "shield-lock-outline", textKey: "timeline.privacyNote" },
  { icon: "bell-outline", textKey: "recording.permissionFacts.notification" },
] as const;

/** Explains why Start did not start a line, and offers the action that resolves it. */
export function StartObstacleSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { startFlow, services } = useRuntime();
  const obstacle = useAppSelector((state) => state.recording.startObstacle);
  if (obstacle === null) return null;

  const openAppSettings = {
    label: t("common.openSettings"),
    onPress: services.systemSettings.openAppSettings,
  };
  const retryStart = { label: t("common.retry"), onPress: startFlow.requestStart };
  const resolutions: Record<StartObstacle, LabeledAction> = {
    undetermined: { label: t("common.continue"), onPress: startFlow.requestPermissionAndStart },
    denied: openAppSettings,
    blocked: openAppSettings,
    approximate: openAppSettings,
    serviceDisabled: {
      label: t("recording.turnOn"),
      onPress: services.systemSettings.openLocationSettings,
    },
    locationError: retryStart,
    storageError: retryStart,
  };

  return (
    <Sheet title={t(`recording.obstacle.${obstacle}.title`)} onClose={startFlow.cancelStart}>
      <AppText color="textSecondary">{t(`recording.obstacle.${obstacle}.body`)}</AppText>
      {obstacle === "undetermined" &&
        PERMISSION_FACTS.map(({ icon, textKey }) => (
          <View key={icon} className="flex-row items-center gap-3">
            <IconTile icon={icon} />
            <AppText className="flex-1">{t(textKey)}</AppText>
          </View>
        ))}
      <View className="gap-1 pt-1">
        {obstacle === "denied" && (
          <Button
            variant="outlined"
            label={t("recording.askAgain")}
            onPress={startFlow.requestPermissionAndStart}
          />
        )}
        <SheetActions
          secondary={{ label: t("common.notNow"), onPress: startFlow.cancelStart }}
          primary={resolutions[obstacle]}
        />
      </View>
    </Sheet>
  );
}
