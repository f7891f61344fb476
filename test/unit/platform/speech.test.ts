import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';

import { createVirtualClock } from '../../../dev/simulator/virtualClock';
import { createSpeech } from '../../../src/platform/speech';

test('utterances are sequential, and one that fails or never ends resets the engine before the next', async () => {
  const clock = createVirtualClock({ startEpochMs: 0, utcOffsetMin: 0, yieldToEventLoop: setImmediate });
  const calls = [];
  const failedTexts = [];
  const engine = {
    speakText: (text) =>
      new Promise((resolve, reject) => {
        calls.push(text);
        if (text === 'rejected') reject(new Error('Speech synthesis failed'));
        else if (text !== 'unsettled') clock.setTimer(resolve, 2000);
      }),
    resetEngine: async () => void calls.push('reset'),
  };
  const speech = createSpeech(() => engine, clock);

  for (const text of ['first', 'rejected', 'unsettled', 'last']) speech.speakText(text, () => failedTexts.push(text));
  await clock.runFor(1000);
  expect(calls).toEqual(['first']);
  await clock.runFor(30_000);
  expect(calls).toEqual(['first', 'rejected', 'reset', 'unsettled', 'reset', 'last']);
  expect(failedTexts).toEqual(['rejected', 'unsettled']);
});
