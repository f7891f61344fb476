import type { TimingPorts } from '../../src/services/timingServices';
import type { Simulator } from '../simulator/createSimulator';

export function createBrowserTimingPorts({ timing }: Simulator): Partial<TimingPorts> {
  // Chromium loads its voices after the first call.
  speechSynthesis.getVoices();
  return {
    speech: {
      speakText(text) {
        timing.ports.speech.speakText(text);
        // A browser's other voices send the text to a server.
        const voice = speechSynthesis
          .getVoices()
          .find(({ localService, lang }) => localService && lang.startsWith('en'));
        if (voice !== undefined) speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { voice }));
      },
    },
  };
}
