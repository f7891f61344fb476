import { createStore } from 'zustand/vanilla';

import type { TelemetryFile } from '../../formats/logReader';
import { buildSharedFileName } from '../../recording/sessionFiles';
import type { ShareSheet } from '../../runtime/devicePorts';
import { CACHE_DIRECTORY, replaceFile, writeText, type FileStore, type ReadableFile } from '../../runtime/fileStore';
import type { ReadonlyStore } from '../../runtime/store';
import type { GatePlacement } from '../../telemetry/lap';
import { findMaxValue, type FixColumns } from '../../telemetry/telemetryLog';
import { KMH_PER_MPS } from '../../telemetry/units';
import { createGateLine } from '../gates/gateLine';
import { MAX_LINE_OFFSET_M, locatePlacement } from '../paths/pathMatcher';
import { findFileGates } from './loggerLaps';
import { MAX_SECTOR_COUNT, trackSchema, type Track, type TrackRepository } from './track';
import { trackNameSchema } from './trackEditor';
import { formatTrackFile, readTrackFile, TRACK_FILE } from './trackFile';
import { buildCenterlinePath } from './trackPath';
import { isSameTrack } from './trackRecognition';

/** Two receivers differ by up to this. */
const SAME_LINE_TOLERANCE_M = 15;

/** What a file has for a saved track, and the track lacks. */
interface TrackOffer {
  trackId: string;
  patch: Partial<Omit<Track, 'id'>>;
}

export interface TrackExchange {
  shareTrack: (track: Track) => Promise<void>;
  /** Saves an unknown track, or offers what differs from a saved one. Returns the saved track. Throws a FormatError. */
  importTrackFile: (file: ReadableFile) => Track;
  /**
   * Offers the line, splits and name of an imported session's file. An unconfirmed track at the same line adopts them
   * immediately. A declined offer is not repeated until the next launch.
   */
  offerFileTrack: (
    track: Track,
    file: Pick<TelemetryFile, 'log' | 'trackName' | 'splitGates' | 'isGateInferred'>,
  ) => void;
  /** The unanswered offers, at most one per track. */
  offerStore: ReadonlyStore<TrackOffer[]>;
  /** Answers the first offer. */
  answerOffer: (isAccepted: boolean) => void;
}

interface TrackExchangeDependencies {
  tracks: TrackRepository;
  fileStore: FileStore;
  shareSheet: ShareSheet;
}

function areSameLines(
  lines: readonly (GatePlacement | null)[],
  others: readonly (GatePlacement | null)[],
  addedToleranceM = 0,
): boolean {
  return lines.every((line, index) => {
    const other = others.at(index) ?? null;
    if (line === null || other === null) return line === other;
    const { getAlongM, getOffsetM } = createGateLine(line);
    return (
      Math.abs(getAlongM(other)) <= SAME_LINE_TOLERANCE_M + addedToleranceM &&
      Math.abs(getOffsetM(other)) <= MAX_LINE_OFFSET_M
    );
  });
}

/** A line that is inferred from a lap column is up to one fix late. */
function estimateMaxFixStepM({ timeMs, speedKmh }: FixColumns): number {
  const intervalS = (timeMs[timeMs.length - 1] - timeMs[0]) / timeMs.length / 1000;
  return ((findMaxValue(speedKmh) ?? 0) / KMH_PER_MPS) * intervalS || 0;
}

function listOfferedLines({ patch }: TrackOffer): (GatePlacement | null)[] {
  return [patch.gate ?? null, patch.finishGate ?? null, ...(patch.sectorEnds ?? [])];
}

export function createTrackExchange({ tracks, fileStore, shareSheet }: TrackExchangeDependencies): TrackExchange {
  const offerStore = createStore<TrackOffer[]>(() => []);
  const declinedOffers: TrackOffer[] = [];
  function enqueueOffer(offer: TrackOffer): void {
    offerStore.setState((offers) => [...offers.filter(({ trackId }) => trackId !== offer.trackId), offer], true);
  }
  return {
    async shareTrack(track) {
      const filePath = `${CACHE_DIRECTORY}/tracks/${buildSharedFileName(track.name, TRACK_FILE.extension)}`;
      await replaceFile(fileStore, filePath, (writer) => Promise.resolve(writeText(writer, formatTrackFile(track))));
      await shareSheet.shareFile(filePath, TRACK_FILE.mimeType);
    },
    importTrackFile(file) {
      const track = readTrackFile(file);
      const saved = tracks.listTracks().find((other) => isSameTrack(track, other));
      if (saved === undefined) return tracks.insertTrack({ ...track, isConfirmed: true }, track.name);
      const { name, gate, finishGate, isStandingStart, sectorEnds, turns } = track;
      const changedParts = [{ gate, finishGate, isStandingStart }, { sectorEnds }, { turns }, { name }].filter(
        (part) => JSON.stringify(trackSchema.parse({ ...saved, ...part })) !== JSON.stringify(trackSchema.parse(saved)),
      );
      const patch = changedParts.reduce<TrackOffer['patch']>((merged, part) => ({ ...merged, ...part }), {});
      if (changedParts.length > 0) enqueueOffer({ trackId: saved.id, patch });
      return saved;
    },
    offerFileTrack(track, { log, trackName, splitGates = [], isGateInferred }) {
      const toleranceM = isGateInferred ? estimateMaxFixStepM(log.fixes) : 0;
      const fileGates =
        findFileGates(log.fixes, log) ??
        (log.gate && { gate: { ...log.gate, halfWidthM: undefined }, finishGate: track.finishGate });
      const hasOtherGates =
        fileGates !== null &&
        (fileGates.finishGate === null) === (track.finishGate === null) &&
        !areSameLines([fileGates.gate, fileGates.finishGate], [track.gate, track.finishGate], toleranceM) &&
        locatePlacement(buildCenterlinePath(track), fileGates.gate).offsetM <= MAX_LINE_OFFSET_M;
      const name = trackNameSchema.safeParse(trackName).data ?? track.name;
      const sectorEnds = splitGates.slice(0, MAX_SECTOR_COUNT - 1);
      const patch = {
        ...(hasOtherGates && fileGates),
        ...(name !== track.name && { name }),
        ...(!areSameLines(sectorEnds, track.sectorEnds ?? []) && { sectorEnds }),
      };
      const offer = { trackId: track.id, patch };
      const isSameOffer = (other: TrackOffer): boolean =>
        other.trackId === track.id && areSameLines(listOfferedLines(offer), listOfferedLines(other), toleranceM);
      if (declinedOffers.some(isSameOffer)) return;
      if (hasOtherGates || (track.isConfirmed && 'sectorEnds' in patch)) enqueueOffer(offer);
      else if (!track.isConfirmed && Object.keys(patch).length > 0) tracks.updateTrack(track.id, patch);
    },
    offerStore,
    answerOffer(isAccepted) {
      const [offer, ...otherOffers] = offerStore.getState();
      if (isAccepted && offer !== undefined)
        tracks.updateTrack(offer.trackId, { ...offer.patch, ...('name' in offer.patch && { isConfirmed: true }) });
      else if (offer !== undefined) declinedOffers.push(offer);
      offerStore.setState(otherOffers, true);
    },
  };
}
