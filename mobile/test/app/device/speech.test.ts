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

async function startListening() {
  const controller = new AbortController();
  const onPartialTranscript = jest.fn();
  const options = { locale: 'zh-HK', onPartialTranscript, signal: controller.signal } as const;
  const result = deviceSpeech.listen(options);
  await jest.advanceTimersByTimeAsync(0);
  return { result, controller, onPartialTranscript };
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
  const { result, onPartialTranscript } = await startListening();

  emitResult('銅鑼');
  emitResult('銅鑼灣 ');
  mockEvents.emit('end');

  expect(await result).toBe('銅鑼灣');
  expect(onPartialTranscript).toHaveBeenCalledWith('銅鑼');
});

test('keeps the transcript when the final result is empty', async () => {
  const { result } = await startListening();

  emitResult('中環');
  mockEvents.emit('result', { results: [] });
  mockEvents.emit('end');

  expect(await result).toBe('中環');
});

test('resolves to null after 10 s of silence', async () => {
  const { result } = await startListening();

  jest.advanceTimersByTime(10_000);

  expect(await result).toBeNull();
});

test('discards what it heard when it is aborted', async () => {
  const { result, controller } = await startListening();
  emitResult('中環');

  controller.abort();

  expect(await result).toBeNull();
});

test('keeps listening when the aborted previous session ends late', async () => {
  jest.mocked(ExpoSpeechRecognitionModule.abort).mockImplementationOnce(() => {});
  (await startListening()).controller.abort();
  const { result } = await startListening();
  mockEvents.emit('end');
  await jest.advanceTimersByTimeAsync(0);

  emitResult('中環');
  mockEvents.emit('end');

  expect(await result).toBe('中環');
});

test('removes its listeners when the session ends', async () => {
  await startListening();

  mockEvents.emit('end');

  expect(mockEvents.eventNames()).toEqual([]);
});

test.each([
  ['ios', 'zh-HK'],
  ['android', 'yue-Hant-HK'],
] as const)('on %s, asks for Cantonese as %s', async (os, lang) => {
  jest.replaceProperty(Platform, 'OS', os);

  await startListening();

  expect(ExpoSpeechRecognitionModule.start).toHaveBeenLastCalledWith(
    expect.objectContaining({ lang }),
  );
});

test('an Android phone without a recogniser counts as denied', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await deviceSpeech.getPermission()).toBe('denied');
});
