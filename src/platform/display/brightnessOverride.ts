import type { AppLifecycle, Display } from '../../core/runtime/devicePorts';
import { createTaskQueue } from '../../core/runtime/taskQueue';
import { subscribeWhileForeground } from '../../core/runtime/whileForeground';
import { ignoreRejection } from '../nativeCalls';

type RestoreBrightness = () => Promise<void>;

export interface BrightnessControl {
  setBrightness: (level: number) => Promise<void>;
  /** Returns the function that restores the current brightness. */
  saveBrightness: () => Promise<RestoreBrightness>;
}

/** The latest override applies. None applies outside the foreground, because iOS's brightness is device-wide. */
export function createBrightnessOverride(
  control: BrightnessControl,
  lifecycle: AppLifecycle,
): Display['overrideBrightness'] {
  const enqueueTask = createTaskQueue();
  let overrides: { level: number }[] = [];
  let restoreBrightness: RestoreBrightness | null = null;

  async function applyOverrides(): Promise<void> {
    const latestOverride = overrides.at(-1);
    if (latestOverride === undefined) {
      await restoreBrightness?.();
      restoreBrightness = null;
    } else {
      restoreBrightness ??= await control.saveBrightness();
      await control.setBrightness(latestOverride.level);
    }
  }

  function setOverrides(newOverrides: typeof overrides): void {
    overrides = newOverrides;
    ignoreRejection(enqueueTask('brightness', applyOverrides));
  }

  return (level) =>
    subscribeWhileForeground(lifecycle, () => {
      const override = { level };
      setOverrides([...overrides, override]);
      return () => setOverrides(overrides.filter((candidate) => candidate !== override));
    });
}
