import { speak } from 'expo-speech';

import type { TimingPorts } from '../../services/timingServices';

export function createTimingPorts(): TimingPorts {
  return {
    // With an audio session of its own, iOS ducks the rider's music and leaves the stream's microphone alone.
    speech: { speakText: (text) => speak(text, { language: 'en', useApplicationAudioSession: false }) },
  };
}
