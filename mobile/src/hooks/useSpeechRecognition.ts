import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { SpeechLocale } from '@/services/speech';

interface SpeechRecognition {
  partialTranscript: string;
  hasFailed: boolean;
}

/** Listens once, from mount until the rider stops speaking or the component unmounts. */
export function useSpeechRecognition(
  locale: SpeechLocale,
  onTranscript: (transcript: string) => void,
): SpeechRecognition {
  const { speech } = useServices();
  const [partialTranscript, setPartialTranscript] = useState('');
  const [hasFailed, setHasFailed] = useState(false);

  const handleResult = useEffectEvent((transcript: string | null) =>
    transcript ? onTranscript(transcript) : setHasFailed(true),
  );

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    void speech
      .listen({ locale, signal, onPartialTranscript: setPartialTranscript })
      .then((transcript) => {
        if (!signal.aborted) {
          handleResult(transcript);
        }
      });
    return () => controller.abort();
  }, [locale, speech]);

  return { partialTranscript, hasFailed };
}
