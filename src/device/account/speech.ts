import { getAvailableVoicesAsync, speak, type SpeechOptions } from 'expo-speech';
import { Platform } from 'react-native';

import type { Locale } from '@/core/contract/profile';
import type { Speech } from '@/services/account/ports';

/** Voice languages, the preferred first. Cantonese is `zh-HK` on iOS and `yue-HK` on Android. */
const LANGUAGE_PATTERNS: Record<Locale, RegExp[]> = {
  'zh-Hant': [/^yue/i, /^zh.HK/i],
  en: [/^en.GB/i, /^en/i],
};

async function selectVoice(locale: Locale): Promise<SpeechOptions> {
  // An Android voice named `-network` sends the text to its vendor, and fails in a tunnel.
  const voices = (await getAvailableVoicesAsync()).filter(
    ({ identifier }) => !identifier.endsWith('-network'),
  );
  const [voice] = LANGUAGE_PATTERNS[locale].flatMap((pattern) =>
    voices.filter(({ language }) => pattern.test(language)),
  );
  if (!voice) throw new Error(`No installed voice for locale ${locale}`);
  // On Android, expo-speech replaces a `language` that has a region with the system's language.
  return Platform.OS === 'android' ? { voice: voice.identifier } : { language: voice.language };
}

export const systemSpeech: Speech = {
  async speakText(text, locale) {
    // With an audio session of its own, iOS lowers the radio or navigation instead of stopping it.
    speak(text, { ...(await selectVoice(locale)), useApplicationAudioSession: false });
  },
};
