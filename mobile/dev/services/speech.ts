/**
 * Hears canned text. In the browser's local storage, `preview.speech.transcript` replaces the text
 * (empty: nothing is recognised), and `preview.speech.permission` can be `denied`.
 */
import type { SpeechInput, SpeechLocale } from '@/services/speech';

const LISTENING_MS = 1500;

const TRANSCRIPT_BY_LOCALE: Record<SpeechLocale, string> = {
  'en-US': 'Star Ferry',
  'zh-HK': '天星碼頭',
  'zh-CN': '天星码头',
};

function isDenied(): boolean {
  return localStorage.getItem('preview.speech.permission') === 'denied';
}

function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

export const cannedSpeech: SpeechInput = {
  getPermission: async () => (isDenied() ? 'denied' : 'granted'),
  requestPermission: async () => (isDenied() ? 'denied' : 'granted'),

  async listen({ locale, onPartialTranscript, signal }) {
    const transcript =
      localStorage.getItem('preview.speech.transcript') ?? TRANSCRIPT_BY_LOCALE[locale];
    await waitForDuration(LISTENING_MS / 2);
    if (!signal.aborted) {
      onPartialTranscript(transcript.slice(0, transcript.length / 2));
    }
    await waitForDuration(LISTENING_MS / 2);
    return signal.aborted || transcript === '' ? null : transcript;
  },
};
