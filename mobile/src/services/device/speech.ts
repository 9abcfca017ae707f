import { ExpoSpeechRecognitionModule as Recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { ListenOptions, SpeechInput, SpeechLocale } from '../speech';
import { createPermissionMethods } from './permissions';

/** iOS keeps listening for as long as nothing is said. */
const LISTENING_TIMEOUT_MS = 10_000;

/** Google's recogniser names the spoken language, where Apple's names the region. */
const ANDROID_LANGUAGE_TAGS: Record<SpeechLocale, string> = {
  'zh-HK': 'yue-Hant-HK',
  'zh-CN': 'cmn-Hans-CN',
  'en-US': 'en-US',
};

const permissionMethods = createPermissionMethods(
  () => Recognizer.getPermissionsAsync(),
  () => Recognizer.requestPermissionsAsync(),
);

/** A session always closes with `end`, also after an error, so the last transcript is the result. */
function runSession({
  locale,
  onPartialTranscript,
  signal,
}: ListenOptions): Promise<string | null> {
  if (signal.aborted) {
    return Promise.resolve(null);
  }
  return new Promise((resolve) => {
    let transcript = '';
    const abort = (): void => Recognizer.abort();
    const timeout = setTimeout(() => Recognizer.stop(), LISTENING_TIMEOUT_MS);
    const resultSubscription = Recognizer.addListener('result', ({ results }) => {
      transcript = results[0]?.transcript.trim() || transcript;
      onPartialTranscript(transcript);
    });
    const endSubscription = Recognizer.addListener('end', () => {
      clearTimeout(timeout);
      signal.removeEventListener('abort', abort);
      resultSubscription.remove();
      endSubscription.remove();
      resolve(signal.aborted || transcript === '' ? null : transcript);
    });
    signal.addEventListener('abort', abort);
    Recognizer.start({
      lang: Platform.OS === 'android' ? ANDROID_LANGUAGE_TAGS[locale] : locale,
      interimResults: true,
      maxAlternatives: 1,
      iosTaskHint: 'search',
    });
  });
}

let latestSession: Promise<unknown> = Promise.resolve();

/** Events do not name their session, so the `end` of an aborted one would also end its successor. */
function listen(options: ListenOptions): Promise<string | null> {
  const session = latestSession.then(() => runSession(options));
  latestSession = Promise.allSettled([session]);
  return session;
}

export const deviceSpeech: SpeechInput = {
  async getPermission() {
    // Every iPhone has a recogniser; there the check only describes the device's own language.
    const hasRecognizer = Platform.OS !== 'android' || Recognizer.isRecognitionAvailable();
    return hasRecognizer ? permissionMethods.getPermission() : 'denied';
  },
  requestPermission: permissionMethods.requestPermission,
  listen,
};
