import { useState } from 'react';

import type { GatePlacement } from '../../core/telemetry/lap';
import { MAX_SECTOR_COUNT, type Track } from '../../core/timing/tracks/track';
import { findNearestIndex, listSectorEnds, snapToPath } from '../../core/timing/tracks/trackEdits';
import { buildTrackGeometry } from '../../core/timing/tracks/trackGeometry';
import { AppText } from '../components/AppText';
import { Stepper } from '../components/Stepper';
import { StepButtons } from './PlacementButtons';
import type { Editing } from './useLineEditing';

const SECTOR_COUNTS = Array.from({ length: MAX_SECTOR_COUNT }, (_, index) => index + 1);

export function useSectorEditing(track: Track, onChange: (patch: Partial<Track>) => void): Editing {
  const { path } = buildTrackGeometry(track);
  const ends = listSectorEnds(track);
  const [movedEnd, setMovedEnd] = useState<GatePlacement | null>(null);
  const selectedIndex = movedEnd === null ? 0 : findNearestIndex(ends, movedEnd);

  function moveEnd(movedIndex: number, placement: GatePlacement): void {
    setMovedEnd(placement);
    onChange({ sectorEnds: ends.map((end, index) => (index === movedIndex ? placement : end)) });
  }

  return {
    markers: ends.map((placement, index) => ({
      placement,
      kind: 'label',
      text: `S${index + 1}`,
      isSelected: index === selectedIndex,
    })),
    handleTouch: (point) => moveEnd(findNearestIndex(ends, point), snapToPath(path, point)),
    controls: (
      <>
        <Stepper
          label="Sectors"
          steps={SECTOR_COUNTS}
          value={ends.length + 1}
          formatValue={String}
          onChange={(sectorCount) => onChange({ sectorEnds: listSectorEnds(track, sectorCount) })}
        />
        {ends.length > 0 && (
          <>
            <AppText variant="caption">Drag the end of a sector, or move the end of S{selectedIndex + 1} here.</AppText>
            <StepButtons
              path={path}
              placement={ends[selectedIndex]}
              onChange={(placement) => moveEnd(selectedIndex, placement)}
            />
          </>
        )}
      </>
    ),
  };
}
