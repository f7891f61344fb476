import type { Logger } from '../runtime/logger';
import { createReferenceCounter } from '../runtime/store';
import { combineSubscriptions, createEmitter, type Subscribe } from '../runtime/subscription';
import type { MotionSample, MotionSource } from '../telemetry/motion';

/** Keeps an exception out of a sensor, fix or tick callback, and disables the listener, whose state may be corrupt. */
export function isolateListener<Event>(
  logger: Logger,
  listenerName: string,
  listener: (event: Event) => void,
): (event: Event) => void {
  let hasFailed = false;
  return (event) => {
    try {
      if (!hasFailed) listener(event);
    } catch (error) {
      logger.error(`${listenerName} failed`, error);
      hasFailed = true;
    }
  };
}

/** Shares one subscription to the sensors, which is open only while there is a listener. */
export function createMotionFeed(motion: MotionSource, logger: Logger): Subscribe<MotionSample> {
  const samples = createEmitter<MotionSample>();
  const references = createReferenceCounter();
  references.subscribeWhileAcquired(() =>
    motion.watchMotion(
      (batch) => batch.samples.forEach(samples.emit),
      (error) => logger.error('Motion updates failed', error),
    ),
  );
  return (listener) => combineSubscriptions(samples.subscribe(listener), references.acquire());
}
