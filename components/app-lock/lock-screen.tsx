import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppLogo } from "@/components/transit/app-logo";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { useContentPadding } from "@/components/ui/screen";
import { useRuntime } from "@/hooks/use-runtime";

const LOGO_SIZE = 96;

/** Stands in for the screens while the app is not active. */
export function PrivacyCover(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center">
      <AppLogo size={LOGO_SIZE} />
    </View>
  );
}

export function LockScreen({ hasFailed }: { hasFailed: boolean }): ReactElement {
  const { t } = useTranslation();
  const { appLock } = useRuntime();
  const padding = { ...useContentPadding(), paddingTop: useSafeAreaInsets().top };

  // Neither the keyboard nor Android Back may reach the screens behind the lock.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ ...padding, flexGrow: 1 }}>
      <View className="grow items-center justify-center gap-2 py-6">
        <AppLogo size={LOGO_SIZE} />
        <AppText
          role="heading"
          variant="title"
          isCentered
          maxFontSizeMultiplier={1.3}
          className="max-w-full pt-3"
        >
          {t("appLock.lockedTitle")}
        </AppText>
        <AppText color="textSecondary" isCentered className="max-w-72">
          {t("appLock.instruction")}
        </AppText>
      </View>
      <Button
        icon="fingerprint"
        label={t(hasFailed ? "common.retry" : "appLock.unlock")}
        onPress={appLock.requestUnlock}
        className="min-h-[52px]"
      />
    </ScrollView>
  );
}
