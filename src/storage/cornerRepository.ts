import type { CornerRepository, SavedCorner } from '../core/analysis/savedCorners';
import type { SqlDatabase } from './sqlDatabase';

export function createCornerRepository({ executeSql }: SqlDatabase): CornerRepository {
  return {
    findCorners: (trackId) =>
      executeSql<{ cornersJson: string }>('SELECT cornersJson FROM trackCorners WHERE trackId = ?', [trackId]).map(
        ({ cornersJson }) => JSON.parse(cornersJson) as SavedCorner[],
      )[0] ?? null,
    insertCorners: (trackId, corners) =>
      void executeSql('INSERT OR IGNORE INTO trackCorners VALUES (?, ?)', [trackId, JSON.stringify(corners)]),
  };
}
