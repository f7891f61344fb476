import { rejectAfterTimeout, type Clock } from '../core/runtime/clock';
import { createTaskQueue } from '../core/runtime/taskQueue';
import type { Speech } from '../core/timing/live/lapAnnouncer';

const LANGUAGE_TAG = 'en-US';
/** An engine whose process was killed, or whose audio a call interrupted, reports no end of its utterance. */
const UTTERANCE_TIMEOUT_MS = 15_000;

interface SpeechEngine {
  speakText: (text: string, languageTag: string) => Promise<void>;
  resetEngine: () => Promise<void>;
}

/** Queues the utterances. After a failure, the next one gets a new engine. */
export function createSpeech(getEngine: () => SpeechEngine, clock: Clock): Speech {
  const enqueueTask = createTaskQueue();
  async function speakUtterance(text: string): Promise<void> {
    try {
      await rejectAfterTimeout(clock, getEngine().speakText(text, LANGUAGE_TAG), UTTERANCE_TIMEOUT_MS);
    } catch (error) {
      await getEngine().resetEngine();
      throw error;
    }
  }
  return {
    speakText: (text, onError) =>
      void enqueueTask('speech', () => speakUtterance(text)).catch((error) => onError?.(error)),
  };
}
