import path from 'node:path';

import type { GaugeId } from '../../src/core/graphics/gauges/gauge';
import type { Lap } from '../../src/core/telemetry/lap';
import type { SpeedUnit } from '../../src/core/telemetry/units';
import { nameFileInErrors } from '../commandLine';
import { checkOutputPath } from '../files/outputFile';
import { readSession, type Session } from '../files/readSession';
import { gaugeSettingsSchema } from '../gauges/gaugeLayers';
import { printWarning, runTerminalTask } from '../terminalTask';
import { openFootage } from '../video/footage';
import type { EncoderChoice } from './encoders';
import { buildGaugeScene, type FilmedSession, type SceneOptions } from './gaugeScene';
import { selectLap, type LapChoice } from './renderRange';
import { renderScene, type Scene } from './renderScene';

export interface VideoCommandOptions extends EncoderChoice {
  vertical?: boolean;
  pageLayout?: boolean;
  gauges?: GaugeId[];
  units?: SpeedUnit;
}

export interface RenderCommandOptions extends VideoCommandOptions {
  output: string;
  offsetMs?: number;
  lap?: LapChoice;
  overlayOnly?: boolean;
}

type Inputs = Omit<FilmedSession, 'mapping'>;

export async function buildSceneOptions({
  vertical = false,
  pageLayout,
  gauges,
  units,
}: VideoCommandOptions): Promise<SceneOptions> {
  const base = pageLayout ? (await import('../files/userSettings')).readGaugeSettings() : gaugeSettingsSchema.parse({});
  return {
    isVertical: vertical,
    gaugeSettings: { ...base, gaugeIds: gauges ?? base.gaugeIds, speedUnit: units ?? base.speedUnit },
  };
}

/** Rejects an invalid output path before the alignment, which can take minutes. */
export async function openInputs(telemetryPath: string, videoPaths: string[], outputPath: string): Promise<Inputs> {
  await checkOutputPath(outputPath, [telemetryPath, ...videoPaths]);
  if (path.extname(outputPath) === '') throw new Error(`${outputPath}: the name needs an extension, such as .mp4`);
  const [footage, session] = await Promise.all([openFootage(videoPaths), readSession(telemetryPath)]);
  footage.warnings.forEach(printWarning);
  return { footage, session };
}

export function selectSessionLap({ filePath, log }: Session, choice: LapChoice): Promise<Lap> {
  return nameFileInErrors(filePath, () => selectLap(log, choice));
}

export async function alignInputs({ session, footage }: Inputs, offsetMs: number | undefined): Promise<FilmedSession> {
  if (offsetMs !== undefined) return { session, footage, mapping: { offsetMs, driftPpm: 0 } };
  const { alignInTerminal, requireCandidate } = await import('../align/alignCommand');
  return { session, footage, mapping: requireCandidate(await alignInTerminal(session.log, footage), footage) };
}

export async function renderInTerminal(scene: Scene, options: RenderCommandOptions): Promise<void> {
  await runTerminalTask({ label: 'Rendering', isLogged: true }, (controls) =>
    renderScene(
      scene,
      { ...options, outputPath: options.output, isOverlayOnly: options.overlayOnly },
      { ...controls, onWarning: printWarning },
    ),
  );
  console.log(`Wrote ${options.output} with an offset of ${scene.mapping.offsetMs} ms`);
}

export async function runRenderCommand(
  telemetryPath: string,
  videoPaths: string[],
  options: RenderCommandOptions,
): Promise<void> {
  const inputs = await openInputs(telemetryPath, videoPaths, options.output);
  const lap = options.lap === undefined ? undefined : await selectSessionLap(inputs.session, options.lap);
  const scene = buildGaugeScene(await alignInputs(inputs, options.offsetMs), lap, await buildSceneOptions(options));
  await renderInTerminal(scene, options);
}
