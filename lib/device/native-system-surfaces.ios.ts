import AsyncStorage from "@react-native-async-storage/async-storage";
import * as QuickActions from "expo-quick-actions";
import { Linking } from "react-native";

import { PALETTES } from "@/constants/palettes";
import { logError } from "@/lib/logging/log-error";
import type {
  SurfaceCommand,
  SurfaceContent,
  SystemSurfaces,
} from "@/lib/services/system-surfaces";
import { createWidgetLinks } from "@/lib/system-surfaces/widget-links";
import { type IosSystemModule, requireSystemModule } from "@/modules/metromio-system";
import { START_SHORTCUT_ID } from "@/modules/metromio-system/identifiers";
import { recordingWidget } from "@/modules/metromio-system/recording-widget";

export function createNativeSystemSurfaces(): SystemSurfaces {
  const systemModule = requireSystemModule<IosSystemModule>();
  const widgetLinks = createWidgetLinks(AsyncStorage, () => systemModule.generateToken());
  let shownContent: SurfaceContent | null = null;

  async function showContent(content: SurfaceContent): Promise<void> {
    shownContent = content;
    const command = content.state === "idle" ? "start" : "end";
    const commandUrl = await widgetLinks.buildUrl(command);
    recordingWidget.updateSnapshot({ ...content, command, commandUrl, palettes: PALETTES });
  }

  return {
    showContent,
    setTapListener(listener) {
      const deliverTap = (command: SurfaceCommand): void =>
        listener({ command, uptimeMs: systemModule.getUptimeMs() });

      function handleShortcut(action: QuickActions.Action | undefined): void {
        if (action?.id === START_SHORTCUT_ID) deliverTap("start");
      }

      async function handleUrl(url: string | null): Promise<void> {
        const command = url === null ? null : await widgetLinks.redeemUrl(url);
        if (command === null) return;
        deliverTap(command);
        // The widget needs the new token even if the command changes nothing.
        if (shownContent) await showContent(shownContent);
      }

      QuickActions.addListener(handleShortcut);
      handleShortcut(QuickActions.initial);
      Linking.addEventListener("url", ({ url }) => void handleUrl(url).catch(logError));
      Linking.getInitialURL().then(handleUrl).catch(logError);
    },
  };
}
