import { formatLapTime } from '../../src/core/telemetry/formatting';
import type { EstimatedLog } from '../../src/core/telemetry/trajectory';
import { nameFileInErrors } from '../commandLine';
import { readSession } from '../files/readSession';
import { printWarning, runTerminalTask } from '../terminalTask';
import { openFootage, type Footage } from '../video/footage';
import { alignFootage } from './alignFootage';
import { getSyncPointName, type Alignment, type AlignmentStatus, type Candidate, type SyncPoint } from './alignment';

const FAILURE_CAUSES: Record<Exclude<AlignmentStatus, 'aligned'>, string> = {
  ambiguous: 'ambiguous: several offsets fit, and nothing in the footage says which flash or lap was filmed',
  doubtful: 'doubtful: one offset fits, but not well enough to rule out another lap or session',
  discontinuous: 'several offsets fit, because the footage has a discontinuity (a cut or lost frames)',
  noFlashFound: 'no flash found, and no sync code; the motion in the picture does not match the session',
  noFlashLogged: 'no offset fits: the footage shows a flash, but no flash found in the telemetry file',
  otherRecording: 'the sync code in the footage belongs to another recording',
  speedChanged: 'the footage is sped up or slowed down, so no offset fits',
};

export async function alignInTerminal(log: EstimatedLog, footage: Footage): Promise<Alignment> {
  const alignment = await nameFileInErrors(footage.chapters[0].filePath, () =>
    runTerminalTask({ label: 'Aligning', isLogged: false }, (controls) => alignFootage(log, footage, controls)),
  );
  alignment.warnings.forEach(printWarning);
  return alignment;
}

/** Throws, with the cause and the candidates, unless exactly one offset fits. */
export function requireCandidate({ status, candidates }: Alignment, footage: Footage): Candidate {
  if (status === 'aligned') return candidates[0];
  const offsets = candidates.map(({ offsetMs }) => offsetMs).join(', ');
  const advice = offsets === '' ? '' : `; candidates for --offset-ms: ${offsets}`;
  throw new Error(`${footage.chapters[0].filePath}: ${FAILURE_CAUSES[status]}${advice}`);
}

function formatSyncPoint(syncPoint: SyncPoint): string {
  const name = getSyncPointName(syncPoint);
  return `${name.padEnd(10)} ${formatLapTime(syncPoint.videoMs)} in the video, ${formatLapTime(syncPoint.telemetryMs)} in the file`;
}

function formatCandidate({ offsetMs, driftPpm, method, evidence, correlation }: Candidate): string {
  return [
    `Offset     ${offsetMs} ms`,
    `Drift      ${driftPpm} ppm`,
    `Method     ${method}`,
    ...(correlation === undefined ? [] : [`Match      ${(100 * correlation).toFixed(1)} %`]),
    ...evidence.map(formatSyncPoint),
  ].join('\n');
}

export async function runAlignCommand(
  telemetryPath: string,
  videoPaths: string[],
  { json }: { json?: boolean },
): Promise<void> {
  const [footage, { log }] = await Promise.all([openFootage(videoPaths), readSession(telemetryPath)]);
  footage.warnings.forEach(printWarning);
  const alignment = await alignInTerminal(log, footage);
  if (json) {
    const result =
      alignment.status === 'aligned' ? alignment.candidates[0] : { offsetMs: null, driftPpm: null, method: null };
    const { status, candidates } = alignment;
    console.log(
      JSON.stringify({ ...result, status, candidates, warnings: [...footage.warnings, ...alignment.warnings] }),
    );
  }
  const candidate = requireCandidate(alignment, footage);
  if (!json) console.log(formatCandidate(candidate));
}
