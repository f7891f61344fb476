import type { ReactNode } from 'react';

import { formatLapTime } from '../../../src/core/telemetry/formatting';
import {
  getSyncPointName,
  type Alignment,
  type AlignmentStatus,
  type Candidate,
  type SyncPoint,
} from '../../align/alignment';
import type { TimeMapping } from '../../align/timeMapping';
import type { ChosenFootage, JobState } from '../../replay/protocol';
import { useCommand } from '../client';
import { Panel, Progress, Warning } from '../controls';
import type { PlaybackProps } from '../player/player';
import { LapStartControl, OffsetControl } from './offsetControls';

/** The middle of a flash, which is white at any frame rate. */
const FLASH_CENTER_MS = 90;
const AFTER_FLASH_MS = 400;
/** An adjusted offset still belongs to its candidate. */
const MAX_ADJUSTMENT_MS = 500;

const STATUS_TEXTS: Record<Exclude<AlignmentStatus, 'aligned'>, string> = {
  ambiguous: 'Which flash is this? The number on the phone just after the flash tells you.',
  doubtful: 'This match is not certain. Check it before you export.',
  discontinuous: 'This video has a cut or lost frames, so no one setting fits all of it. Choose the part to match.',
  noFlashFound: 'No flash found, and no sync code. Next time, show the Sync screen to the camera for two seconds.',
  noFlashLogged: 'The video shows a flash, but this session has none. Is it the right session?',
  otherRecording: 'This video shows the sync code of another session. Choose that session, or another video.',
  speedChanged: 'This video is a time lapse or slow motion, so the gauges can’t follow it.',
};

const METHOD_TEXTS: Record<Candidate['method'], string> = {
  flash: 'In sync, by the flash',
  gps: 'In sync, by the camera’s GPS',
  motion: 'In sync, by the motion in the picture',
  qr: 'In sync, by the sync code',
  'qr+flash': 'In sync, by the sync code and the flash',
};

interface SyncPanelProps extends PlaybackProps {
  footage: ChosenFootage;
  job: JobState<Alignment>;
}

interface SyncPointFrame {
  caption: string;
  timeMs: number;
}

function Thumbnail({ caption, timeMs, footage, player }: SyncPanelProps & SyncPointFrame): ReactNode {
  return (
    <button className="quiet thumbnail" onClick={() => player.seekTo(timeMs)}>
      <img src={`/media/thumbnail?id=${footage.id}&timeMs=${timeMs}`} alt="" />
      {caption}
    </button>
  );
}

function getSyncPointFrame({ kind, videoMs }: SyncPoint): SyncPointFrame {
  if (kind === 'qr') return { caption: `Sync code at ${formatLapTime(videoMs)}`, timeMs: videoMs };
  return { caption: `Flash at ${formatLapTime(videoMs)}`, timeMs: videoMs + FLASH_CENTER_MS };
}

/** The first and the last evidence, of both kinds if possible. An undecided flash is shown with its number instead. */
function selectSyncPointFrames([first, ...others]: readonly SyncPoint[], status: AlignmentStatus): SyncPointFrame[] {
  const last = others.findLast(({ kind }) => kind !== first.kind) ?? others.at(-1);
  if (first.kind === 'flash' && (status === 'ambiguous' || last === undefined)) {
    return [getSyncPointFrame(first), { caption: 'Just after the flash', timeMs: first.videoMs + AFTER_FLASH_MS }];
  }
  return (last === undefined ? [first] : [first, last]).map(getSyncPointFrame);
}

function AlignmentResult(
  props: SyncPanelProps & { alignment: Alignment; onChange: (mapping: TimeMapping) => void },
): ReactNode {
  const { alignment, mapping, onChange } = props;
  const { status, candidates, warnings } = alignment;
  const chosen = candidates.find(
    ({ offsetMs }) => mapping !== null && Math.abs(offsetMs - mapping.offsetMs) < MAX_ADJUSTMENT_MS,
  );
  const shown = chosen ?? candidates.at(0);
  // Every other warning stays true whatever the offset.
  const isResolvedManually = mapping !== null && (status === 'noFlashFound' || status === 'ambiguous');
  const isMoved = status === 'aligned' && Math.round(mapping?.offsetMs ?? NaN) !== candidates[0].offsetMs;
  return (
    <>
      {isResolvedManually && <p role="status">Synced by hand</p>}
      {status !== 'aligned' && !isResolvedManually && <Warning text={STATUS_TEXTS[status]} />}
      {status === 'aligned' && (
        <p role="status">
          {isMoved ? 'Moved by hand. ' : METHOD_TEXTS[candidates[0].method]}
          {isMoved && (
            <button className="link" onClick={() => onChange(candidates[0])}>
              Undo
            </button>
          )}
        </p>
      )}
      {warnings.map((warning) => (
        <Warning key={warning} text={warning} />
      ))}
      {shown !== undefined && shown.evidence.length > 0 && (
        <div className="columns">
          {selectSyncPointFrames(shown.evidence, status).map((frame) => (
            <Thumbnail key={frame.timeMs} {...frame} {...props} />
          ))}
        </div>
      )}
      {candidates.length > 1 && (
        <div role="radiogroup" aria-label="Possible matches" className="columns">
          {candidates.map((candidate) => (
            <label key={candidate.offsetMs} className="option">
              <input
                type="radio"
                name="candidate"
                checked={candidate === chosen}
                onChange={() => onChange(candidate)}
              />
              {getSyncPointName(candidate.evidence[0])} at {formatLapTime(candidate.evidence[0].videoMs)}
            </label>
          ))}
        </div>
      )}
    </>
  );
}

export function SyncPanel(props: SyncPanelProps): ReactNode {
  const { footage, job } = props;
  const { sendCommand, errorMessage } = useCommand();
  const setMapping = ({ offsetMs, driftPpm }: TimeMapping): void =>
    void sendCommand('setMapping', { offsetMs, driftPpm });
  const hasCandidates = job?.status === 'done' && job.result.candidates.length > 0;
  return (
    <Panel title="Sync">
      {footage.warnings.map((warning) => (
        <Warning key={warning} text={warning} />
      ))}
      {job?.status === 'running' ? (
        <Progress label="Looking for the Sync screen" {...job} onCancel={() => void sendCommand('cancelAlignment')} />
      ) : (
        <>
          <Warning text={job?.status === 'failed' ? `The video could not be searched: ${job.message}` : errorMessage} />
          {job?.status === 'done' ? (
            <AlignmentResult {...props} alignment={job.result} onChange={setMapping} />
          ) : (
            <button onClick={() => void sendCommand('startAlignment')}>Look for the Sync screen</button>
          )}
          {!hasCandidates && <LapStartControl {...props} onChange={setMapping} />}
          <OffsetControl {...props} onChange={setMapping} />
        </>
      )}
    </Panel>
  );
}
