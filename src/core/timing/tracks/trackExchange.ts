import { createStore } from 'zustand/vanilla';

import type { TelemetryFile } from '../../formats/logReader';
import { buildSharedFileName } from '../../recording/sessionFiles';
import type { ShareSheet } from '../../runtime/devicePorts';
import { CACHE_DIRECTORY, replaceFile, writeText, type FileStore, type ReadableFile } from '../../runtime/fileStore';
import type { ReadonlyStore } from '../../runtime/store';
import type { GatePlacement } from '../../telemetry/lap';
import { createGateLine } from '../gates/gateLine';
import { MAX_LINE_OFFSET_M, locatePlacement } from '../paths/pathMatcher';
import { findFileGates } from './loggerLaps';
import { MAX_SECTOR_COUNT, type Track, type TrackRepository } from './track';
import { trackNameSchema } from './trackEditor';
import { formatTrackFile, readTrackFile, TRACK_FILE } from './trackFile';
import { buildCenterlinePath } from './trackPath';
import { isSameTrack } from './trackRecognition';

/** A line that is inferred from a lap column is up to one row late. */
const SAME_LINE_TOLERANCE_M = 15;

/** What a file has for a saved track, and the track lacks. */
interface TrackOffer {
  trackId: string;
  patch: Partial<Omit<Track, 'id'>>;
}

export interface TrackExchange {
  shareTrack: (track: Track) => Promise<void>;
  /** Saves an unknown track, and makes an offer for a saved one. Returns the saved track. Throws a FormatError. */
  importTrackFile: (file: ReadableFile) => Track;
  /**
   * Offers the line, splits and name of an imported session's file. An unconfirmed track at the same line adopts them
   * immediately.
   */
  offerFileTrack: (track: Track, file: Pick<TelemetryFile, 'log' | 'trackName' | 'splitGates'>) => void;
  offerStore: ReadonlyStore<TrackOffer | null>;
  answerOffer: (isAccepted: boolean) => void;
}

interface TrackExchangeDependencies {
  tracks: TrackRepository;
  fileStore: FileStore;
  shareSheet: ShareSheet;
}

function areSameLines(lines: readonly (GatePlacement | null)[], others: readonly (GatePlacement | null)[]): boolean {
  return lines.every((line, index) => {
    const other = others.at(index) ?? null;
    if (line === null || other === null) return line === other;
    const { getAlongM, getOffsetM } = createGateLine(line);
    return Math.abs(getAlongM(other)) <= SAME_LINE_TOLERANCE_M && Math.abs(getOffsetM(other)) <= MAX_LINE_OFFSET_M;
  });
}

export function createTrackExchange({ tracks, fileStore, shareSheet }: TrackExchangeDependencies): TrackExchange {
  const offerStore = createStore<TrackOffer | null>(() => null);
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
      offerStore.setState(
        { trackId: saved.id, patch: { name, gate, finishGate, isStandingStart, sectorEnds, turns } },
        true,
      );
      return saved;
    },
    offerFileTrack(track, { log, trackName, splitGates = [] }) {
      const fileGates =
        findFileGates(log.fixes, log) ??
        (log.gate && { gate: { ...log.gate, halfWidthM: undefined }, finishGate: track.finishGate });
      const hasOtherGates =
        fileGates !== null &&
        !areSameLines([fileGates.gate, fileGates.finishGate], [track.gate, track.finishGate]) &&
        locatePlacement(buildCenterlinePath(track), fileGates.gate).offsetM <= MAX_LINE_OFFSET_M;
      const name = trackNameSchema.safeParse(trackName).data ?? track.name;
      const sectorEnds = splitGates.slice(0, MAX_SECTOR_COUNT - 1);
      const patch = {
        ...(hasOtherGates && fileGates),
        ...(name !== track.name && { name }),
        ...(!areSameLines(sectorEnds, track.sectorEnds ?? []) && { sectorEnds }),
      };
      if (hasOtherGates || (track.isConfirmed && 'sectorEnds' in patch))
        offerStore.setState({ trackId: track.id, patch }, true);
      else if (!track.isConfirmed && Object.keys(patch).length > 0) tracks.updateTrack(track.id, patch);
    },
    offerStore,
    answerOffer(isAccepted) {
      const offer = offerStore.getState();
      if (isAccepted && offer !== null)
        tracks.updateTrack(offer.trackId, { ...offer.patch, ...('name' in offer.patch && { isConfirmed: true }) });
      offerStore.setState(null, true);
    },
  };
}
