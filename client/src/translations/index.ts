import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { en } from "./en";
import { ko } from "./ko";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// eslint-disable-next-line import/no-named-as-default-member -- the shared instance, not its `use`
void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  lng: "ko",
  fallbackLng: "en",
  initAsync: false,
  // Strings go into Text, never into markup.
  interpolation: { escapeValue: false },
});

export { i18next as i18n };
