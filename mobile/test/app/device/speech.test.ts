import { EventEmitter } from 'node:events';

import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { deviceSpeech } from '@/services/device/speech';

const mockEvents = new EventEmitter();

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener(name: string, listener: () => void) {
      mockEvents.on(name, listener);
      return { remove: () => mockEvents.off(name, listener) };
    },
    start: jest.fn(),
    stop: jest.fn(() => mockEvents.emit('end')),
    abort: jest.fn(() => mockEvents.emit('end')),
    isRecognitionAvailable: () => false,
    getPermissionsAsync: async () => ({ granted: true }),
  },
}));

function startListening() {
  const controller = new AbortController();
  const onPartialTranscript = jest.fn();
  const options = { locale: 'zh-HK', onPartialTranscript, signal: controller.signal } as const;
  return { result: deviceSpeech.listen(options), controller, onPartialTranscript };
}

function emitResult(transcript: string): void {
  mockEvents.emit('result', { results: [{ transcript }] });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  mockEvents.emit('end');
  jest.restoreAllMocks();
});

test('reports partial transcripts and resolves to the last', async () => {
  const { result, onPartialTranscript } = startListening();

  emitResult('銅鑼');
  emitResult('銅鑼灣 ');
  mockEvents.emit('end');

  expect(await result).toBe('銅鑼灣');
  expect(onPartialTranscript).toHaveBeenCalledWith('銅鑼');
});

test('keeps the transcript when the final result is empty', async () => {
  const { result } = startListening();

  emitResult('中環');
  mockEvents.emit('result', { results: [] });
  mockEvents.emit('end');

  expect(await result).toBe('中環');
});

test('resolves to null after 10 s of silence', async () => {
  const { result } = startListening();

  jest.advanceTimersByTime(10_000);

  expect(await result).toBeNull();
});

test('discards what it heard when it is aborted', async () => {
  const { result, controller } = startListening();
  emitResult('中環');

  controller.abort();

  expect(await result).toBeNull();
});

test('removes its listeners when the session ends', () => {
  startListening();

  mockEvents.emit('end');

  expect(mockEvents.eventNames()).toEqual([]);
});

test.each([
  ['ios', 'zh-HK'],
  ['android', 'yue-Hant-HK'],
] as const)('on %s, asks for Cantonese as %s', (os, lang) => {
  jest.replaceProperty(Platform, 'OS', os);

  startListening();

  expect(ExpoSpeechRecognitionModule.start).toHaveBeenLastCalledWith(
    expect.objectContaining({ lang }),
  );
});

test('an Android phone without a recogniser counts as denied', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await deviceSpeech.getPermission()).toBe('denied');
});
