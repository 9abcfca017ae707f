/**
 * Hears canned text. In the browser's local storage, `preview.speech.transcript` replaces the text
 * (empty: nothing is recognised), `preview.speech.durationMs` sets how long it listens, and
 * `preview.speech.permission` can be `denied`.
 */
import type { SpeechInput, SpeechLocale } from '@/services/speech';

const DEFAULT_DURATION_MS = 1500;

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
    const durationMs = Number(
      localStorage.getItem('preview.speech.durationMs') ?? DEFAULT_DURATION_MS,
    );
    await waitForDuration(durationMs / 2);
    if (!signal.aborted) {
      onPartialTranscript(transcript.slice(0, transcript.length / 2));
    }
    await waitForDuration(durationMs / 2);
    return signal.aborted || transcript === '' ? null : transcript;
  },
};
