import type { CornerRepository, SavedCorner } from '../core/analysis/savedCorners';
import type { SqlDatabase } from './sqlDatabase';

export function createCornerRepository({ executeSql }: SqlDatabase): CornerRepository {
  return {
    findCorners: (circuitId) =>
      executeSql<{ cornersJson: string }>('SELECT cornersJson FROM circuitCorners WHERE circuitId = ?', [
        circuitId,
      ]).map(({ cornersJson }) => JSON.parse(cornersJson) as SavedCorner[])[0] ?? null,
    insertCorners: (circuitId, corners) =>
      void executeSql('INSERT OR IGNORE INTO circuitCorners VALUES (?, ?)', [circuitId, JSON.stringify(corners)]),
  };
}
