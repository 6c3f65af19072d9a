import { AppRoot } from "@/components/root/app-root";
import { PALETTES } from "@/constants/palettes";
import { LANGUAGE_PROFILES } from "@/lib/i18n/languages";
import type { RuntimeLoader } from "@/lib/runtime/runtime-loader";
import type { Settings } from "@/lib/settings/settings-schema";
import { observeStore } from "@/lib/store/observe-store";
import { format } from "date-fns/format";
import { memo, type ReactElement, useEffect, useState } from "react";
import { useColorScheme, View } from "react-native";

import type { DevSession } from "@/dev/preview/dev-session";
import { emulateFontScale } from "@/dev/preview/font-scale";
import { usePollingRender } from "@/dev/preview/use-polling-render";

function useObservedSettings({ loadRuntime }: RuntimeLoader): Settings | null {
  const [settings, setSettings] = useState<Settings | null>(null);
  useEffect(() => {
    loadRuntime().then(
      ({ store }) => observeStore(store, (state) => state.settings, setSettings),
      () => setSettings(null),
    );
  }, [loadRuntime]);
  return settings;
}

/** ExpoRoot remounts every screen when it renders again. */
const MemoizedAppRoot = memo(AppRoot);

export function PhoneFrame({ session }: { session: DevSession }): ReactElement {
  usePollingRender();
  const { device, runtimeLoader, launchCount, fontScale } = session;
  const { language = "en", theme = "system" } = useObservedSettings(runtimeLoader) ?? {};
  const systemTheme = useColorScheme() === "dark" ? "dark" : "light";
  const { direction } = LANGUAGE_PROFILES[language];
  const color = PALETTES[theme === "system" ? systemTheme : theme].textPrimary;
  useEffect(() => emulateFontScale(fontScale), [fontScale]);
  return (
    <main className="phone" dir={direction} lang={language} style={{ color }}>
      {/* react-native-web mirrors by the `dir` attribute, which React Native's types lack. */}
      <View testID="app" style={{ flex: 1 }} {...{ dir: direction }}>
        <MemoizedAppRoot key={launchCount} runtimeLoader={runtimeLoader} />
      </View>
      <div className="status-bar" aria-hidden>
        <span>{format(device.clock.getNowMs(), "HH:mm")}</span>
        <span
          className="battery"
          style={{ backgroundSize: `${device.hardware.batteryPercent}% 100%` }}
        />
      </div>
      <div className="home-indicator" />
      {device.appLifecycle.getState() === "background" && (
        <div className="background-cover">In the background</div>
      )}
    </main>
  );
}
