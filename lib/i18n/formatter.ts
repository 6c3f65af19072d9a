import { createSelector } from "@reduxjs/toolkit";
import type { i18n as I18n } from "i18next";

import { createDateFormatter, type DateFormatter } from "@/lib/i18n/date-formatter";
import { buildIntlLocale } from "@/lib/i18n/languages";
import { createQuantityFormatter, type QuantityFormatter } from "@/lib/i18n/quantity-formatter";
import type { RootState } from "@/lib/store/create-store";

export type Formatter = DateFormatter & QuantityFormatter;

/** Returns a memoized selector of the formatter for the current settings and device locale. */
export function createFormatterSelector(i18n: I18n): (state: RootState) => Formatter {
  return createSelector(
    [
      (state: RootState) => state.settings.language,
      (state: RootState) => state.settings.units,
      (state: RootState) => state.settings.clock,
      // A date format keeps the time zone of its creation, so a new locale object replaces it.
      (state: RootState) => state.device.locale,
    ],
    (language, units, clock, deviceLocale) => {
      const locale = buildIntlLocale(language, deviceLocale.regionCode);
      const t = i18n.getFixedT(language);
      return {
        ...createDateFormatter(locale, { language, clock }, t),
        ...createQuantityFormatter(locale, units, t),
      };
    },
  );
}
