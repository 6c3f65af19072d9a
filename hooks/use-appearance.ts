import { createContext, useContext } from "react";

import { type Palette, type PaletteName, PALETTES } from "@/constants/palettes";
import { LANGUAGE_PROFILES, type LanguageProfile } from "@/lib/i18n/languages";

interface Appearance extends LanguageProfile {
  paletteName: PaletteName;
  palette: Palette;
}

export const AppearanceContext = createContext<Appearance>({
  ...LANGUAGE_PROFILES.en,
  paletteName: "light",
  palette: PALETTES.light,
});

export function useAppearance(): Appearance {
  return useContext(AppearanceContext);
}
