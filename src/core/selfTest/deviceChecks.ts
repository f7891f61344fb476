import type { BleCentral, BluetoothState } from '../bluetooth/ports';
import type { Haptics, PowerMonitor, PowerStatus } from '../runtime/devicePorts';
import type { Speech } from '../timing/live/lapAnnouncer';
import { evaluateRequirements, type Check, type CheckContext, type CheckResult } from './check';

const STATUS_TIMEOUT_MS = 3000;
/** Includes the time that the rider takes to answer iOS's permission prompt. */
const BLUETOOTH_TIMEOUT_MS = 15_000;
const MIN_BATTERY_LEVEL = 0.2;

const BLUETOOTH_ADVICE: Record<Exclude<BluetoothState, 'on'>, string> = {
  off: 'Turn on Bluetooth.',
  denied: 'Allow Bluetooth, or Nearby devices, for Trackside in the phone’s settings.',
  unsupported: 'This phone has no Bluetooth Low Energy. Everything but OBD and an external GPS works without it.',
  unknown: 'Bluetooth did not start. Turn it off and on, and check again.',
};

/** Only the rider can confirm that an output was perceptible. */
async function confirmOutput(
  context: CheckContext,
  playOutput: () => void,
  question: string,
  advice: string,
): Promise<CheckResult> {
  for (;;) {
    playOutput();
    const answer = await context.promptRider(question, ['Yes', 'No', 'Again']);
    if (answer !== 'Again') return evaluateRequirements('', [answer === 'Yes', advice]);
  }
}

export function createSpeechCheck(speech: Speech): Check {
  return {
    id: 'speech',
    title: 'Spoken lap times',
    errorAdvice: 'Install an English voice in the phone’s text-to-speech settings, and check again.',
    run: (context) =>
      confirmOutput(
        context,
        () => speech.speakText('1, 42.3, best lap', context.reportError),
        'Did you hear a lap time?',
        'Turn up the media volume, and connect your intercom as the phone’s audio output.',
      ),
  };
}

export function createHapticsCheck(haptics: Haptics): Check {
  return {
    id: 'haptics',
    title: 'Button pulse',
    run: (context) =>
      confirmOutput(
        context,
        haptics.playImpact,
        'Did you feel the phone pulse?',
        'Turn on vibration in the phone’s sound settings, and turn off battery saver.',
      ),
  };
}

export function createPowerCheck(powerMonitor: PowerMonitor): Check {
  return {
    id: 'power',
    title: 'Battery and heat',
    async run(context) {
      const statuses: PowerStatus[] = [];
      context.addDisposers(powerMonitor.watchStatus((status) => statuses.push(status)));
      if (!(await context.waitUntil(() => statuses.length > 0, STATUS_TIMEOUT_MS))) {
        throw new Error(`No power status within ${STATUS_TIMEOUT_MS} ms`);
      }
      const [{ batteryLevel, isCharging, thermalState }] = statuses;
      const levelText = batteryLevel === null ? 'charge unknown' : `${Math.round(batteryLevel * 100)} %`;
      return evaluateRequirements(
        `${levelText}${isCharging ? ', charging' : ''}, ${thermalState === 'nominal' ? 'normal temperature' : 'hot'}`,
        [thermalState === 'nominal', 'Let the phone cool in the shade, out of its case.'],
        [isCharging || (batteryLevel ?? 1) >= MIN_BATTERY_LEVEL, 'Charge the phone before you ride.'],
      );
    },
  };
}

export function createBluetoothCheck(bleCentral: Pick<BleCentral, 'requestPermission' | 'watchState'>): Check {
  return {
    id: 'bluetooth',
    title: 'Bluetooth',
    optionalHint: 'For an OBD adapter or an external GPS',
    async run(context) {
      const radio: { state: BluetoothState } = { state: 'unknown' };
      await bleCentral.requestPermission();
      context.addDisposers(bleCentral.watchState((state) => (radio.state = state)));
      await context.waitUntil(() => radio.state !== 'unknown', BLUETOOTH_TIMEOUT_MS);
      if (radio.state === 'on') return { status: 'passed', measurement: '' };
      return { status: 'failed', measurement: '', advice: BLUETOOTH_ADVICE[radio.state] };
    },
  };
}
