import { useEffect, useMemo, useRef, type CSSProperties, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DisplayList, Size } from '../../../src/core/graphics/displayList';
import type { Gauge } from '../../../src/core/graphics/gauges/gauge';
import { getTelemetryMs } from '../../align/timeMapping';
import { paintDisplayList } from '../../canvas/canvasPainter';
import { createGaugeValueReader } from '../../gauges/gaugeValues';
import { createLogGauges, type GaugeChoice } from '../../gauges/logGauges';
import type { PlaybackProps, PlayerState } from './player';
import { createReplayMap } from './replayMap';

const CANVAS_SHORT_SIDE_PX = 1080;

const SOURCE_NOTES: Record<PlayerState['source'], string | null> = {
  original: null,
  converted: 'Your browser can’t play this video, so this is a smaller preview. The export has full quality.',
  unavailable: 'This video can’t be played. Check that the file is still there, or choose it again.',
};

function paintGauges(
  canvas: HTMLCanvasElement | null,
  gauges: readonly Gauge[],
  getLayer: (gauge: Gauge) => DisplayList,
): void {
  const context = canvas?.getContext('2d');
  if (!context) return;
  context.reset();
  for (const gauge of gauges) {
    context.setTransform(1, 0, 0, 1, gauge.bounds.x, gauge.bounds.y);
    paintDisplayList(context, getLayer(gauge));
  }
}

function getCanvasSize({ width, height }: Size): Size {
  const scale = CANVAS_SHORT_SIDE_PX / Math.min(width, height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** The video or the map, with the gauges for the frame on screen. */
export function Stage({ log, player, mapping, gaugeChoice }: PlaybackProps & { gaugeChoice: GaugeChoice }): ReactNode {
  const { store, videoElement, size } = player;
  const frameRef = useRef<HTMLDivElement>(null);
  const staticCanvasRef = useRef<HTMLCanvasElement>(null);
  const dynamicCanvasRef = useRef<HTMLCanvasElement>(null);
  const note = SOURCE_NOTES[useStore(store, ({ source }) => source)];
  const readGaugeValues = useMemo(() => createGaugeValueReader(log), [log]);
  const gauges = useMemo(() => {
    const cornerGauges = createLogGauges(log, getCanvasSize(size), gaugeChoice);
    if (videoElement !== null || log.fixes.timeMs.length === 0) return cornerGauges;
    return [createReplayMap(log, getCanvasSize(size)), ...cornerGauges.filter(({ id }) => id !== 'map')];
  }, [log, size, gaugeChoice, videoElement]);

  useEffect(() => {
    if (videoElement !== null) frameRef.current?.prepend(videoElement);
    return () => videoElement?.remove();
  }, [videoElement]);
  useEffect(() => paintGauges(staticCanvasRef.current, gauges, (gauge) => gauge.staticLayer), [gauges]);
  useEffect(() => {
    function paintValues({ timeMs }: PlayerState): void {
      const values = readGaugeValues(mapping === null ? -Infinity : getTelemetryMs(mapping, timeMs));
      paintGauges(dynamicCanvasRef.current, gauges, (gauge) => gauge.buildDynamicLayer(values));
    }
    paintValues(store.getState());
    return store.subscribe(paintValues);
  }, [gauges, mapping, readGaugeValues, store]);

  return (
    <>
      <div className="stage">
        <div ref={frameRef} className="frame" style={{ '--aspect-ratio': size.width / size.height } as CSSProperties}>
          <canvas ref={staticCanvasRef} {...getCanvasSize(size)} aria-hidden />
          <canvas
            ref={dynamicCanvasRef}
            {...getCanvasSize(size)}
            role="img"
            aria-label={videoElement === null ? 'Map and gauges' : 'Gauges'}
          />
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
