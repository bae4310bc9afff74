import { useLocales } from 'expo-localization';

/** The languages in the device's settings, the preferred one first, as codes such as "fr". */
export function useDeviceLanguages(): (string | null)[] {
  return useLocales().map(({ languageCode }) => languageCode);
}
