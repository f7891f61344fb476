import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { PLAIN_STROKE, START_LINE } from '../../core/analysis/comparisonMap';
import { trimToTrack } from '../../core/exchange/trackTrim';
import { buildLineMap } from '../../core/graphics/lineMap';
import { findBestRotationDeg, projectLine } from '../../core/graphics/lineProjection';
import { getInsetRect, type DisplayList, type Size } from '../../core/graphics/displayList';
import { fitMap } from '../../core/graphics/fitMap';
import { PALETTE } from '../../core/graphics/palette';
import { buildTrackOutline, fitMapProjection } from '../../core/graphics/trackMap';
import type { LoadedSession } from '../../core/sessions/sessionIndexer';
import { buildLapPath } from '../../core/timing/paths/lapPath';
import type { Track } from '../../core/timing/tracks/track';
import { buildTrackGeometry } from '../../core/timing/tracks/trackGeometry';
import { AppText } from '../components/AppText';
import { DisplayListView } from '../components/DisplayListView';

const MARGIN = 3;

type OutlineProps = Pick<LoadedSession, 'log' | 'track' | 'timing'>;

/** The best lap, in the track's one orientation. Without one, the whole ride but a trip to or from the track. */
function buildSessionOutline({ log, track, timing }: OutlineProps, size: Size): DisplayList {
  const path = timing.bestLap && buildLapPath(log.trajectory, timing.bestLap);
  if (track === null || path === null) {
    const { trajectory } = trimToTrack(log, track ? [track] : [])?.log ?? log;
    return buildTrackOutline(trajectory, fitMapProjection(trajectory, getInsetRect(size, 4 * MARGIN)), PLAIN_STROKE);
  }
  const range = { startIndex: 0, endIndex: path.eastM.length - 1 };
  const projected = projectLine(path, range, size, findBestRotationDeg(buildTrackGeometry(track).path), {
    x: 10,
    y: 10,
  });
  return buildLineMap(projected, { getStroke: () => PLAIN_STROKE, labels: [], crossLines: [START_LINE] });
}

export function TrackOutline({ log, track, timing }: OutlineProps): ReactNode {
  const buildOutline = useCallback(
    (size: Size) => buildSessionOutline({ log, track, timing }, size),
    [log, track, timing],
  );
  if (log.trajectory.timeMs.length === 0)
    return (
      <AppText variant="caption" style={styles.note}>
        No GPS positions in this session.
      </AppText>
    );
  return (
    <DisplayListView
      accessible
      role="img"
      aria-label="Track outline"
      buildStaticLayer={buildOutline}
      style={styles.outline}
    />
  );
}

export function TrackThumbnail({ track }: { track: Track }): ReactNode {
  const buildOutline = useCallback(
    (size: Size): DisplayList => {
      const { path } = buildTrackGeometry(track);
      const { getX, getY } = fitMap(path, getInsetRect(size, MARGIN), findBestRotationDeg(path));
      const points = Array.from(path.eastM, (eastM, index) => [
        getX(eastM, path.northM[index]),
        getY(eastM, path.northM[index]),
      ]).flat();
      return [{ kind: 'polyline', points, color: PALETTE.text, strokeWidth: 2 }];
    },
    [track],
  );
  return <DisplayListView aria-hidden buildStaticLayer={buildOutline} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  outline: { flex: 1, minWidth: 100 },
  note: { flex: 1, alignSelf: 'center', textAlign: 'right' },
  thumbnail: { width: 64, height: 46 },
});
