import type { Lap } from '../../src/core/telemetry/lap';
import { getLapClipInterval } from '../../src/core/timing/lapClip';
import type { TimeMapping } from '../align/timeMapping';
import type { Session } from '../files/readSession';
import { createGaugeLayers, type GaugeSettings } from '../gauges/gaugeLayers';
import { listChapterPaths, type Footage } from '../video/footage';
import { getComposedSize } from '../video/frameSize';
import { buildCoverFilter } from './ffmpegArgs';
import { findFilmedRange } from './renderRange';
import type { Scene } from './renderScene';

/** A session with its aligned footage. */
export interface FilmedSession {
  session: Session;
  footage: Footage;
  mapping: TimeMapping;
}

export interface SceneOptions {
  gaugeSettings: GaugeSettings;
  /** 9:16. */
  isVertical: boolean;
}

/** The clip of `lap`, or all of the footage. Throws when it would show no telemetry. */
export function selectClip(
  { session, footage, mapping }: FilmedSession,
  lap?: Lap,
): Omit<Scene, 'size' | 'filters' | 'layers'> {
  const videoPaths = listChapterPaths(footage);
  const filmed = findFilmedRange(lap ?? { startMs: 0, durationMs: session.log.durationMs }, footage, mapping);
  if (filmed === null) {
    const subject = lap === undefined ? 'the recording' : `lap ${lap.index}`;
    throw new Error(`${videoPaths[0]}: ${subject} is outside the footage at an offset of ${mapping.offsetMs} ms`);
  }
  return {
    ...{ footage, mapping, videoPaths, telemetryPaths: [session.filePath] },
    range: (lap && findFilmedRange(getLapClipInterval(lap), footage, mapping)) ?? {
      startMs: 0,
      durationMs: footage.durationMs,
    },
    warnings: lap !== undefined && filmed.isPartial ? [`The footage shows only part of lap ${lap.index}.`] : [],
  };
}

export function buildGaugeScene(source: FilmedSession, lap: Lap | undefined, options: SceneOptions): Scene {
  const { session, footage } = source;
  const size = options.isVertical ? getComposedSize(footage.size, true) : footage.size;
  const layers = createGaugeLayers(session.log, size, options.gaugeSettings, lap);
  if (layers.length === 0) throw new Error(`${session.filePath}: there is no data for any of the chosen gauges`);
  return { ...selectClip(source, lap), size, layers, filters: `[0:V:0]${buildCoverFilter(footage, size)}` };
}
