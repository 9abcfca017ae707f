import type { PermissionState } from './location';

/** Cantonese, Mandarin and English. */
export type SpeechLocale = 'zh-HK' | 'zh-CN' | 'en-US';

export interface ListenOptions {
  locale: SpeechLocale;
  onPartialTranscript: (transcript: string) => void;
  /** Aborting discards what was heard. */
  signal: AbortSignal;
}

export interface SpeechInput {
  /** Also `denied` where the device has no recogniser. */
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Resolves to the transcript, or to null when nothing was recognised or `signal` aborted. */
  listen(options: ListenOptions): Promise<string | null>;
}
