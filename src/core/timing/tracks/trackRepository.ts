import type { DocumentCollection } from '../../runtime/documents';
import { measureDistanceM } from '../../telemetry/geodesy';
import type { Track, TrackRepository } from './track';

export const TRACKS_DIRECTORY = 'tracks';

export function createTrackRepository(documents: DocumentCollection<Track>, createId: () => string): TrackRepository {
  return {
    insertTrack(draft, name) {
      const usedNames = documents.listItems().map(({ name }) => name);
      let number = usedNames.length + 1;
      while (usedNames.includes(`Track ${number}`)) number++;
      const track = { ...draft, id: createId(), name: name ?? `Track ${number}` };
      documents.saveItem(track);
      return track;
    },
    saveTrack: documents.saveItem,
    updateTrack(trackId, patch) {
      const track = documents.findItem(trackId);
      if (track === null) throw new Error(`Track ${trackId} does not exist`);
      documents.saveItem({ ...track, ...patch });
    },
    deleteTrack: documents.deleteItem,
    findTrack: (trackId) => (trackId === null ? null : documents.findItem(trackId)),
    listTracks: documents.listItems,
    listNearbyTracks: (point, rangeM) =>
      documents.listItems().filter(({ gate }) => measureDistanceM(point, gate) <= rangeM),
    onChange: documents.onChange,
  };
}
