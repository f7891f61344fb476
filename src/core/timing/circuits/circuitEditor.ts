import type { SessionRepository } from '../../recording/session';
import { sessionNameSchema } from '../../recording/sessionFiles';
import type { Logger } from '../../runtime/logger';
import { createTaskQueue } from '../../runtime/taskQueue';
import type { GatePlacement } from '../../telemetry/lap';
import type { CircuitRepository } from './circuit';
import type { SessionTiming } from './sessionTiming';

export const circuitNameSchema = sessionNameSchema;

type ReportProgress = (fraction: number) => void;

/** The rider's actions on a saved circuit. */
export interface CircuitEditor {
  renameCircuit: (circuitId: string, name: string) => void;
  /** Saves the gate and retimes the circuit's sessions. Rejects when one failed; that one stays in the queue. */
  moveGate: (circuitId: string, gate: GatePlacement, onProgress?: ReportProgress) => Promise<void>;
  /** Retimes the sessions that a kill or an error left in the queue. Call at launch. Never rejects. */
  resumeRetiming: () => Promise<void>;
}

interface CircuitEditorDependencies {
  sessions: SessionRepository;
  circuits: CircuitRepository;
  sessionTiming: SessionTiming;
  logger: Logger;
}

export function createCircuitEditor({
  sessions,
  circuits,
  sessionTiming,
  logger,
}: CircuitEditorDependencies): CircuitEditor {
  // One run at a time, so that an earlier run cannot dequeue a session that a later gate has queued again.
  const enqueueTask = createTaskQueue();

  async function retimeQueuedSessions(onProgress?: ReportProgress): Promise<void> {
    const sessionIds = circuits.listRetimingQueue();
    const failedIds: string[] = [];
    for (const [index, sessionId] of sessionIds.entries()) {
      onProgress?.(index / sessionIds.length);
      try {
        const circuit = circuits.findCircuit(sessions.findSession(sessionId)?.circuitId ?? '');
        if (circuit !== null) await sessionTiming.retimeSession(sessionId, circuit.gate);
        circuits.removeFromRetimingQueue(sessionId);
      } catch (error) {
        failedIds.push(sessionId);
        logger.error(`Retiming session ${sessionId} failed`, error);
      }
    }
    if (failedIds.length > 0) throw new Error(`Sessions ${failedIds.join(', ')} were not retimed`);
  }

  return {
    renameCircuit: (circuitId, name) => circuits.renameCircuit(circuitId, circuitNameSchema.parse(name)),
    moveGate: (circuitId, gate, onProgress) =>
      enqueueTask('retiming', () => {
        circuits.updateGate(circuitId, gate);
        return retimeQueuedSessions(onProgress);
      }),
    resumeRetiming: () =>
      enqueueTask('retiming', () => retimeQueuedSessions()).catch((error: unknown) =>
        logger.error('Resuming the retiming queue failed', error),
      ),
  };
}
