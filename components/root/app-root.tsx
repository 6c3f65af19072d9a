import "@/global.css";

import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useCallback, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";

import { FailureScreen } from "@/components/root/failure-screen";
import { RuntimeProvider } from "@/components/root/runtime-provider";
import { ThemedRoot } from "@/components/root/themed-root";
import { FONT_ASSETS } from "@/constants/font-assets";
import { createI18n } from "@/lib/i18n/create-i18n";
import { logError } from "@/lib/logging/log-error";
import type { AppRuntime } from "@/lib/runtime/app-runtime";
import type { RuntimeLoader } from "@/lib/runtime/runtime-loader";

const routeContext = require.context("../../app");

SplashScreen.preventAutoHideAsync().catch(logError);

/** The root of both entry points. The splash screen stays until the fonts and the runtime are ready. */
export function AppRoot({ runtimeLoader }: { runtimeLoader: RuntimeLoader }): ReactElement | null {
  const { loadRuntime, deviceLanguage } = runtimeLoader;
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [launchResult, setLaunchResult] = useState<AppRuntime | "failed" | null>(null);
  const isReady = launchResult !== null && (areFontsLoaded || fontError !== null);

  const attemptLaunch = useCallback(() => {
    loadRuntime().then(setLaunchResult, () => setLaunchResult("failed"));
  }, [loadRuntime]);

  useEffect(() => attemptLaunch(), [attemptLaunch]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (launchResult === "failed") {
    return (
      <I18nextProvider i18n={createI18n(deviceLanguage)}>
        <ThemedRoot theme="system" language={deviceLanguage}>
          <FailureScreen onRetry={attemptLaunch} />
        </ThemedRoot>
      </I18nextProvider>
    );
  }
  return (
    <RuntimeProvider runtime={launchResult}>
      <ExpoRoot context={routeContext} />
    </RuntimeProvider>
  );
}
