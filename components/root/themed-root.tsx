import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useColorScheme, View } from "react-native";

import { PALETTES } from "@/constants/palettes";
import { AppearanceContext } from "@/hooks/use-appearance";
import { LANGUAGE_PROFILES } from "@/lib/i18n/languages";
import type { Settings } from "@/lib/settings/settings-schema";

const PALETTE_VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

interface ThemedRootProps extends Pick<Settings, "theme" | "language"> {
  children: ReactNode;
}

/** Applies the palette and the layout direction. Both change without a reload. */
export function ThemedRoot({ theme, language, children }: ThemedRootProps): ReactElement {
  const systemPaletteName = useColorScheme() === "dark" ? "dark" : "light";
  const paletteName = theme === "system" ? systemPaletteName : theme;
  const appearance = useMemo(
    () => ({ ...LANGUAGE_PROFILES[language], paletteName, palette: PALETTES[paletteName] }),
    [language, paletteName],
  );
  return (
    <AppearanceContext value={appearance}>
      <StatusBar style={paletteName === "dark" ? "light" : "dark"} />
      <View className="flex-1" style={PALETTE_VARIABLES[paletteName]}>
        <View className="flex-1 bg-screenBackground" style={{ direction: appearance.direction }}>
          {children}
        </View>
      </View>
    </AppearanceContext>
  );
}
