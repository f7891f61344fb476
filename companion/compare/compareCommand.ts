import {
  alignInputs,
  buildSceneOptions,
  openInputs,
  renderInTerminal,
  selectSessionLap,
  type RenderCommandOptions,
} from '../render/renderCommand';
import type { LapChoice } from '../render/renderRange';
import { timeAtSameGate } from './lapPair';
import { buildPairScene } from './pairScene';

export interface CompareCommandOptions extends RenderCommandOptions {
  lap: LapChoice;
  against?: string;
  againstVideo?: string[];
  againstLap: LapChoice;
  againstOffsetMs?: number;
}

export async function runCompareCommand(
  telemetryPath: string,
  videoPaths: string[],
  options: CompareCommandOptions,
): Promise<void> {
  const { against, againstVideo, againstOffsetMs } = options;
  const inputs = await openInputs(telemetryPath, videoPaths, options.output);
  const isOneSource = (against ?? againstVideo ?? againstOffsetMs) === undefined;
  const otherInputs = isOneSource
    ? inputs
    : await openInputs(against ?? telemetryPath, againstVideo ?? videoPaths, options.output);
  const otherSession = timeAtSameGate(otherInputs.session, inputs.session);
  const lap = await selectSessionLap(inputs.session, options.lap);
  const otherLap = await selectSessionLap(otherSession, options.againstLap);
  if (lap === otherLap) throw new Error(`${telemetryPath}: --lap and --against-lap are both lap ${lap.index}`);
  const source = await alignInputs(inputs, options.offsetMs);
  const otherSource = isOneSource ? source : await alignInputs(otherInputs, againstOffsetMs);
  const scene = buildPairScene(
    { ...source, lap },
    { ...otherSource, session: otherSession, lap: otherLap },
    await buildSceneOptions(options),
  );
  await renderInTerminal(scene, options);
}
