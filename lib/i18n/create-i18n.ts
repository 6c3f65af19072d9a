import { createInstance, type i18n as I18n } from "i18next";

import { buildIntlLocale, type LanguageCode } from "@/lib/i18n/languages";
import ar from "@/lib/i18n/locales/ar.json";
import bn from "@/lib/i18n/locales/bn.json";
import en from "@/lib/i18n/locales/en.json";
import es from "@/lib/i18n/locales/es.json";
import fr from "@/lib/i18n/locales/fr.json";
import hi from "@/lib/i18n/locales/hi.json";
import pt from "@/lib/i18n/locales/pt.json";
import ru from "@/lib/i18n/locales/ru.json";
import ur from "@/lib/i18n/locales/ur.json";
import zh from "@/lib/i18n/locales/zh.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const TRANSLATIONS: Record<LanguageCode, object> = { en, ar, bn, zh, fr, hi, pt, ru, es, ur };

export function createI18n(language: LanguageCode): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: "en",
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([code, translation]) => [code, { translation }]),
    ),
  });
  i18n.services.formatter?.addCached("number", (code) => {
    const numberFormat = new Intl.NumberFormat(buildIntlLocale(code as LanguageCode));
    return (value) => numberFormat.format(value);
  });
  return i18n;
}
