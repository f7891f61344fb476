import { useEffect, useMemo, useRef, type CSSProperties, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DisplayList, Size } from '../../../src/core/graphics/displayList';
import { getTelemetryMs, getVideoMs } from '../../align/timeMapping';
import { paintLayers, type Layer } from '../../canvas/layers';
import { getReferenceMs } from '../../compare/lapPair';
import { layOutPair } from '../../compare/pairLayers';
import { createGaugeLayers } from '../../gauges/gaugeLayers';
import type { ShownPair } from '../analysis/useComparison';
import { useGaugeSettings } from '../client';
import { GaugeHandle, getRectStyle } from './GaugeHandle';
import { FULL_HD_SIZE, getCanvasSize, type PlaybackProps, type Player, type PlayerState } from './player';
import { createReplayMap } from './replayMap';
import { createVideoPlayer } from './videoPlayer';

const SOURCE_NOTES: Record<PlayerState['source'], string | null> = {
  original: null,
  converted: 'Your browser can’t play this video, so this is a smaller preview. The export has full quality.',
  unavailable: 'This video can’t be played. Check that the file is still there, or choose it again.',
};

type StageProps = PlaybackProps & { isVertical: boolean };

function Picture({ player: { videoElement }, style }: { player: Player; style?: CSSProperties }): ReactNode {
  const ref = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (videoElement !== null) ref.current?.append(videoElement);
    return () => videoElement?.remove();
  }, [videoElement]);
  return <div ref={ref} className="picture" style={style} />;
}

/** `children` under `layers`, which show the frame on screen. */
function Frame({
  player: { store },
  mapping,
  size,
  layers,
  label,
  children,
}: PlaybackProps & { size: Size; layers: Layer[]; label: string; children: ReactNode }): ReactNode {
  const staticCanvasRef = useRef<HTMLCanvasElement>(null);
  const dynamicCanvasRef = useRef<HTMLCanvasElement>(null);
  const note = SOURCE_NOTES[useStore(store, ({ source }) => source)];
  useEffect(() => {
    function paintCanvas(canvas: HTMLCanvasElement | null, getDisplayList: (layer: Layer) => DisplayList): void {
      const context = canvas?.getContext('2d');
      context?.reset();
      if (context) paintLayers(context, layers, layers.map(getDisplayList));
    }
    function paintValues({ timeMs }: PlayerState): void {
      paintCanvas(dynamicCanvasRef.current, (layer) =>
        layer.buildDynamicLayer(mapping === null ? -Infinity : getTelemetryMs(mapping, timeMs)),
      );
    }
    paintCanvas(staticCanvasRef.current, (layer) => layer.staticLayer);
    paintValues(store.getState());
    return store.subscribe(paintValues);
  }, [layers, mapping, store]);
  return (
    <>
      <div className="stage">
        <div className="frame" style={{ '--aspect-ratio': size.width / size.height } as CSSProperties}>
          {children}
          <canvas ref={staticCanvasRef} {...size} aria-hidden />
          <canvas ref={dynamicCanvasRef} {...size} role="img" aria-label={label} />
        </div>
      </div>
      {note !== null && (
        <p role="status" className="secondary">
          {note}
        </p>
      )}
    </>
  );
}

/** The video or the map, with gauges that the user can move and resize. */
export function GaugeStage(props: StageProps): ReactNode {
  const { log, player, isVertical } = props;
  const settings = useGaugeSettings();
  const hasMap = player.videoElement === null && log.trajectory.timeMs.length > 0;
  const size = useMemo(() => getCanvasSize(player.size, isVertical), [player, isVertical]);
  const gauges = useMemo(
    () => createGaugeLayers(log, size, settings).filter(({ id }) => !hasMap || id !== 'map'),
    [log, size, settings, hasMap],
  );
  const layers = useMemo(
    () => (hasMap ? [createReplayMap(log, size), ...gauges] : gauges),
    [log, size, gauges, hasMap],
  );
  return (
    <Frame {...props} size={size} layers={layers} label={player.videoElement === null ? 'Map and gauges' : 'Gauges'}>
      <Picture player={player} />
      {gauges.map((gauge) => (
        <GaugeHandle key={gauge.id} gauge={gauge} frame={size} />
      ))}
    </Frame>
  );
}

/** Two laps side by side. A second player follows the first. */
export function PairStage(props: StageProps & { shownPair: ShownPair }): ReactNode {
  const { player, mapping, isVertical, shownPair } = props;
  const {
    pair,
    sessionNames: [name, referenceName],
    reference: { footage, mapping: referenceMapping },
  } = shownPair;
  const { speedUnit } = useGaugeSettings();
  const size = useMemo(() => getCanvasSize(FULL_HD_SIZE, isVertical), [isVertical]);
  const { panes, layers } = useMemo(
    () => layOutPair(pair, size, { speedUnit, sessionNames: [name, referenceName] }),
    [pair, size, speedUnit, name, referenceName],
  );
  const follower = useMemo(() => createVideoPlayer(footage, { isMuted: true }), [footage]);
  useEffect(() => follower.dispose, [follower]);
  useEffect(() => {
    function syncFollower({ timeMs, isPlaying }: PlayerState): void {
      if (mapping === null) return;
      const [targetMs, nextMs] = [timeMs, timeMs + 1].map((videoMs) =>
        getVideoMs(referenceMapping, getReferenceMs(pair, getTelemetryMs(mapping, videoMs))),
      );
      const isAdvancing = isPlaying && nextMs > targetMs;
      if (follower.store.getState().isPlaying !== isAdvancing) follower.setPlaying(isAdvancing);
      follower.syncTo(targetMs);
    }
    syncFollower(player.store.getState());
    return player.store.subscribe(syncFollower);
  }, [player, follower, pair, mapping, referenceMapping]);
  return (
    <Frame {...props} size={size} layers={layers} label="Two laps side by side">
      <Picture player={player} style={getRectStyle(panes[0], size)} />
      <Picture player={follower} style={getRectStyle(panes[1], size)} />
    </Frame>
  );
}
