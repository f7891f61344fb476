import type { ReactNode } from 'react';

import { formatDuration, formatLapTime } from '../../../src/core/telemetry/formatting';
import {
  getSyncPointName,
  type Alignment,
  type AlignmentStatus,
  type Candidate,
  type SyncPoint,
} from '../../align/alignment';
import type { TimeMapping } from '../../align/timeMapping';
import { findFilmedRange } from '../../render/renderRange';
import type { ChosenFootage } from '../../replay/protocol';
import { useCommand } from '../client';
import { Panel, Progress, Warning, Warnings } from '../controls';
import type { PlaybackProps } from '../player/player';
import type { SourceProps } from './FilesPanel';
import { ManualSync } from './ManualSync';
import { OffsetControl } from './OffsetControl';
import { SignalPlot } from './SignalPlot';

/** The middle of a flash, which is white at any frame rate. */
const FLASH_CENTER_MS = 90;
const AFTER_FLASH_MS = 400;
/** An adjusted offset still belongs to its candidate. */
const MAX_ADJUSTMENT_MS = 500;

const STATUS_TEXTS: Record<Exclude<AlignmentStatus, 'aligned'>, string> = {
  ambiguous: 'Which flash is this? The number on the phone just after the flash tells you.',
  doubtful: 'Not sure: this is the best match, but it could be another lap or session. Try it, and check the video.',
  discontinuous: 'This video has a cut or lost frames, so no one setting fits all of it. Choose the part to match.',
  noFlashFound: 'Nothing in this video matches the session. Check that it is the right session, or sync by hand.',
  noFlashLogged: 'The video shows a flash, but this session has none. Is it the right session?',
  otherRecording: 'This video shows the sync code of another session. Choose that session, or another video.',
  speedChanged: 'This video is a time lapse or slow motion, so the gauges can’t follow it.',
};

const AMBIGUOUS_LAP_TEXT = 'Not sure: the video fits several laps. Try them, and check the video.';

export const METHOD_NAMES: Record<Candidate['method'], string> = {
  flash: 'the flash',
  qr: 'the sync code',
  'qr+flash': 'the sync code and the flash',
  gps: 'the camera’s GPS',
  motion: 'the motion in the picture',
};

const ACCURACY_TEXTS: Record<Candidate['method'], string> = {
  flash: 'Exact to one frame.',
  qr: 'Within 0.1 s.',
  'qr+flash': 'Exact to one frame.',
  gps: 'A camera’s GPS can lag its picture by a few tenths of a second.',
  motion: 'Usually within 0.2 s.',
};

interface SyncPanelProps extends PlaybackProps, SourceProps {
  footage: ChosenFootage;
}

interface SyncPointFrame {
  caption: string;
  timeMs: number;
}

function Thumbnail({ caption, timeMs, footage, player }: SyncPanelProps & SyncPointFrame): ReactNode {
  return (
    <button className="quiet thumbnail" onClick={() => player.seekTo(timeMs)}>
      <img src={`media/${footage.id}/thumbnail?timeMs=${timeMs}`} alt="" />
      {caption}
    </button>
  );
}

function getSyncPointFrame({ kind, videoMs }: SyncPoint): SyncPointFrame {
  if (kind === 'qr') return { caption: `Sync code at ${formatLapTime(videoMs)}`, timeMs: videoMs };
  return { caption: `Flash at ${formatLapTime(videoMs)}`, timeMs: videoMs + FLASH_CENTER_MS };
}

/**
 * The first and the last sync point, of both kinds if possible. An undecided flash is shown with its number instead.
 */
function selectSyncPointFrames([first, ...others]: readonly SyncPoint[], status: AlignmentStatus): SyncPointFrame[] {
  const last = others.findLast(({ kind }) => kind !== first.kind) ?? others.at(-1);
  if (first.kind === 'flash' && (status === 'ambiguous' || last === undefined)) {
    return [getSyncPointFrame(first), { caption: 'Just after the flash', timeMs: first.videoMs + AFTER_FLASH_MS }];
  }
  return (last === undefined ? [first] : [first, last]).map(getSyncPointFrame);
}

function describeMatch({ correlation }: Candidate): string {
  return correlation === undefined ? '' : `${(Math.floor(1000 * Math.max(0, correlation)) / 10).toFixed(1)} % match`;
}

function describeCandidate(candidate: Candidate, { log, player }: PlaybackProps): string {
  const point = candidate.evidence.at(0);
  if (point !== undefined) return `${getSyncPointName(point)} at ${formatLapTime(point.videoMs)}`;
  const lap = log.laps.find((filmedLap) => findFilmedRange(filmedLap, player, candidate) !== null);
  return `From ${lap === undefined ? formatDuration(Math.max(0, candidate.offsetMs)) : `lap ${lap.index}`} · ${describeMatch(candidate)}`;
}

function AlignmentResult(
  props: SyncPanelProps & { alignment: Alignment; onChange: (mapping: TimeMapping) => void },
): ReactNode {
  const { alignment, log, mapping, source, onChange } = props;
  const { status, candidates, warnings, signal } = alignment;
  const chosen = candidates.find(
    ({ offsetMs }) => mapping !== null && Math.abs(offsetMs - mapping.offsetMs) < MAX_ADJUSTMENT_MS,
  );
  const shown = chosen ?? candidates.at(0);
  const isManual = source.manualMappings.length > 0;
  // The other warnings stay true whatever the offset.
  const isResolved = isManual && ['noFlashFound', 'ambiguous', 'doubtful'].includes(status);
  return (
    <>
      {status !== 'aligned' && !isResolved && (
        <Warning
          text={status === 'ambiguous' && shown?.method === 'motion' ? AMBIGUOUS_LAP_TEXT : STATUS_TEXTS[status]}
        />
      )}
      {status === 'aligned' && !isManual && (
        <p role="status">
          In sync, by {METHOD_NAMES[candidates[0].method]}.{' '}
          <span className="secondary">
            {[describeMatch(candidates[0]), ACCURACY_TEXTS[candidates[0].method]].filter(Boolean).join('. ')}
          </span>
        </p>
      )}
      <Warnings texts={warnings} />
      {shown !== undefined && shown.evidence.length > 0 && (
        <div className="columns">
          {selectSyncPointFrames(shown.evidence, status).map((frame) => (
            <Thumbnail key={frame.timeMs} {...frame} {...props} />
          ))}
        </div>
      )}
      {shown !== undefined && signal !== undefined && (
        <SignalPlot log={log} signal={signal} offsetMs={(mapping ?? shown).offsetMs} />
      )}
      {status !== 'aligned' && candidates.length > 0 && (
        <div role="radiogroup" aria-label="Possible matches" className="columns">
          {candidates.map((candidate) => (
            <label key={candidate.offsetMs} className="option">
              <input
                type="radio"
                name="candidate"
                checked={candidate === chosen}
                onChange={() => onChange(candidate)}
              />
              {describeCandidate(candidate, props)}
            </label>
          ))}
        </div>
      )}
    </>
  );
}

export function SyncPanel(props: SyncPanelProps): ReactNode {
  const {
    footage,
    sourceIndex,
    source: { alignmentJob: job, manualMappings },
  } = props;
  const { sendCommand, errorMessage } = useCommand();
  const setMapping = (mapping: TimeMapping): void => void sendCommand('setMapping', { sourceIndex, mapping });
  const needsManualSync = job?.status === 'done' ? job.result.candidates.length === 0 : job?.status !== 'running';
  const undoControl = manualMappings.length > 0 && (
    <p role="status">
      Synced by hand{' '}
      <button className="link" onClick={() => void sendCommand('undoMapping', { sourceIndex })}>
        Undo
      </button>
    </p>
  );
  return (
    <Panel title="Sync" headerControl={undoControl}>
      <OffsetControl {...props} onChange={setMapping} />
      <Warnings texts={footage.warnings} />
      <Warning text={job?.status === 'failed' ? `The video could not be searched: ${job.message}` : errorMessage} />
      {job?.status === 'running' ? (
        <Progress
          label="Lining up the video"
          {...job}
          onCancel={() => void sendCommand('cancelAlignment', { sourceIndex })}
        />
      ) : job?.status === 'done' ? (
        <AlignmentResult {...props} alignment={job.result} onChange={setMapping} />
      ) : (
        <button onClick={() => void sendCommand('startAlignment', { sourceIndex })}>Line up the video</button>
      )}
      <details className="disclosure" open={needsManualSync}>
        <summary>
          <strong className="fill">Sync by hand</strong>
        </summary>
        <ManualSync {...props} onChange={setMapping} />
      </details>
    </Panel>
  );
}
