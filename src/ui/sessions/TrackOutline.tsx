import { useCallback, useContext, useMemo, type ReactNode } from 'react';
import { Image, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PLAIN_STROKE } from '../../core/analysis/comparisonMap';
import { trimToTrack } from '../../core/exchange/trackTrim';
import { buildTrackMarker, listGateMarkers } from '../../core/graphics/gateMarker';
import { findBestRotationDeg } from '../../core/graphics/lineProjection';
import { getInsetRect, type DisplayList, type Rect, type Size } from '../../core/graphics/displayList';
import { fitMap, listMapPoints, type MapTransform } from '../../core/graphics/fitMap';
import { PALETTE } from '../../core/graphics/palette';
import { buildTrackOutline, fitMapProjection } from '../../core/graphics/trackMap';
import type { LoadedSession } from '../../core/sessions/sessionIndexer';
import { buildLapPath, type LapPath } from '../../core/timing/paths/lapPath';
import type { Track } from '../../core/timing/tracks/track';
import { buildTrackGeometry } from '../../core/timing/tracks/trackGeometry';
import { AppText } from '../components/AppText';
import { DisplayListView, PainterContext } from '../components/DisplayListView';
import { renderPng } from '../components/renderPng';

const MARKER_RADIUS = 19;
const OUTLINE_MARGIN = 14;
const THUMBNAIL_MARGIN = 3;
/** Pixels per point. */
const THUMBNAIL_SCALE = 3;
const THUMBNAIL_SIZE = { width: 64 * THUMBNAIL_SCALE, height: 46 * THUMBNAIL_SCALE };

type OutlineProps = Pick<LoadedSession, 'log' | 'track' | 'timing'>;

/** Fits `path` into `rect`, in the track's one orientation. */
function projectPath(track: Track, path: LapPath, rect: Rect): { transform: MapTransform; points: number[] } {
  const transform = fitMap(path, rect, findBestRotationDeg(buildTrackGeometry(track).path));
  return { transform, points: listMapPoints(path, transform) };
}

function buildMarkedOutline(track: Track, path: LapPath, size: Size): DisplayList {
  const { transform, points } = projectPath(track, path, getInsetRect(size, OUTLINE_MARGIN));
  return [
    { kind: 'polyline', points, ...PLAIN_STROKE },
    ...listGateMarkers(track).flatMap((marker) => buildTrackMarker(marker, path.projection, transform, MARKER_RADIUS)),
  ];
}

/** The best lap. Without one, the whole ride but a trip to or from the track. */
function buildSessionOutline({ log, track, timing }: OutlineProps, size: Size): DisplayList {
  const path = timing.bestLap && buildLapPath(log.trajectory, timing.bestLap);
  if (track === null || path === null) {
    const { trajectory } = trimToTrack(log, track ? [track] : [])?.log ?? log;
    return buildTrackOutline(
      trajectory,
      fitMapProjection(trajectory, getInsetRect(size, OUTLINE_MARGIN)),
      PLAIN_STROKE,
    );
  }
  return buildMarkedOutline(track, path, size);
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

export function TrackMap({ track, style }: { track: Track; style: ViewStyle }): ReactNode {
  const buildOutline = useCallback(
    (size: Size) => buildMarkedOutline(track, buildTrackGeometry(track).path, size),
    [track],
  );
  return <DisplayListView accessible role="img" aria-label="Track map" buildStaticLayer={buildOutline} style={style} />;
}

function buildThumbnail(track: Track): DisplayList {
  const rect = getInsetRect(THUMBNAIL_SIZE, THUMBNAIL_SCALE * THUMBNAIL_MARGIN);
  const { points } = projectPath(track, buildTrackGeometry(track).path, rect);
  return [{ kind: 'polyline', points, color: PALETTE.text, strokeWidth: 2 * THUMBNAIL_SCALE }];
}

/** An image, because a Skia view in each row of a list would exceed a browser's 16 WebGL contexts. */
export function TrackThumbnail({ track }: { track: Track }): ReactNode {
  const paintDisplayList = useContext(PainterContext);
  const base64 = useMemo(
    () =>
      paintDisplayList &&
      renderPng(paintDisplayList, buildThumbnail(track), THUMBNAIL_SIZE, (image) => image.encodeToBase64()),
    [paintDisplayList, track],
  );
  return (
    base64 !== null && (
      <Image
        aria-hidden
        source={{ uri: `data:image/png;base64,${base64}` }}
        fadeDuration={0}
        style={styles.thumbnail}
      />
    )
  );
}

const styles = StyleSheet.create({
  outline: { flex: 1, minWidth: 100 },
  note: { flex: 1, alignSelf: 'center', textAlign: 'right' },
  thumbnail: { width: THUMBNAIL_SIZE.width / THUMBNAIL_SCALE, height: THUMBNAIL_SIZE.height / THUMBNAIL_SCALE },
});
