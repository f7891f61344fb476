import { InvalidArgumentError, Option } from 'commander';

import { combineSubscriptions } from '../../src/core/runtime/subscription';
import type { LapPress } from '../../src/core/telemetry/lapEdits';
import type { SimulateExtension } from '../simulate/extension';

export interface PressOptions {
  press?: LapPress[];
}

function parsePresses(text: string, earlierPresses: LapPress[] = []): LapPress[] {
  const presses = text.split(',').map((item) => {
    const match = /^(start|lap|finish)@(\d+)$/.exec(item.trim().toLowerCase());
    if (match === null) throw new InvalidArgumentError(`"${item}" is not start@T_MS, lap@T_MS or finish@T_MS.`);
    return { button: match[1] as LapPress['button'], timeMs: Number(match[2]) };
  });
  return [...earlierPresses, ...presses];
}

export const pressExtension: SimulateExtension<PressOptions> = {
  commandOptions: [
    new Option('--press <BUTTON@T_MS,...>', 'press start, lap or finish at those ride times').argParser(parsePresses),
  ],
  prepareRun({ press = [] }, { services, simulator }) {
    services.recorder.addHook(() =>
      combineSubscriptions(
        ...press.map(({ button, timeMs }) =>
          simulator.clock.setTimer(() => services.lapTimer.pressButton(button), timeMs),
        ),
      ),
    );
  },
};
