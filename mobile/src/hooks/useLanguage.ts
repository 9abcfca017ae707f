import { useLocales } from 'expo-localization';

import type { Language } from '@/core/language';
import { useSettingsStore } from '@/stores/settingsStore';

/** The rider's choice, else the device's language. Index a `BilingualText` with it. */
export function useLanguage(): Language {
  const chosenLanguage = useSettingsStore((settings) => settings.language);
  const [{ languageCode }] = useLocales();
  return chosenLanguage ?? (languageCode === 'zh' || languageCode === 'yue' ? 'zh' : 'en');
}
