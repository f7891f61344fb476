import path from 'node:path';

import { GAUGE_IDS, type GaugeId } from '../../src/core/graphics/gauges/gauge';
import type { EstimatedLog } from '../../src/core/telemetry/trajectory';
import type { SpeedUnit } from '../../src/core/telemetry/units';
import type { TimeMapping } from '../align/timeMapping';
import { nameFileInErrors } from '../commandLine';
import { checkOutputPath } from '../files/outputFile';
import { readSession } from '../files/readSession';
import { printWarning, runTerminalTask } from '../terminalTask';
import { openFootage, type Footage } from '../video/footage';
import type { EncoderChoice } from './encoders';
import { selectLap, type LapChoice } from './renderRange';
import { renderVideo } from './renderVideo';

export interface RenderCommandOptions extends EncoderChoice {
  output: string;
  offsetMs?: number;
  lap?: LapChoice;
  overlayOnly?: boolean;
  gauges?: GaugeId[];
  units: SpeedUnit;
}

async function findMapping(log: EstimatedLog, footage: Footage): Promise<TimeMapping> {
  const { alignInTerminal, requireCandidate } = await import('../align/alignCommand');
  return requireCandidate(await alignInTerminal(log, footage), footage);
}

export async function runRenderCommand(
  telemetryPath: string,
  videoPaths: string[],
  options: RenderCommandOptions,
): Promise<void> {
  const { output: outputPath, offsetMs, lap: lapChoice, overlayOnly, gauges, units, ...encoderChoice } = options;
  // A wrong output or lap is refused before the alignment, which can take minutes.
  await checkOutputPath(outputPath, [telemetryPath, ...videoPaths]);
  if (path.extname(outputPath) === '') throw new Error(`${outputPath}: the name needs an extension, such as .mp4`);
  const [footage, { log }] = await Promise.all([openFootage(videoPaths), readSession(telemetryPath)]);
  const lap =
    lapChoice === undefined ? undefined : await nameFileInErrors(telemetryPath, () => selectLap(log, lapChoice));
  footage.warnings.forEach(printWarning);
  const mapping = offsetMs === undefined ? await findMapping(log, footage) : { offsetMs, driftPpm: 0 };
  const choices = { lap, isOverlayOnly: overlayOnly ?? false, gaugeIds: gauges ?? GAUGE_IDS, speedUnit: units };
  const job = { telemetryPath, log, footage, mapping, outputPath, ...choices, ...encoderChoice };
  await runTerminalTask({ label: 'Rendering', isLogged: true }, (controls) =>
    renderVideo(job, { ...controls, onWarning: printWarning }),
  );
  console.log(`Wrote ${outputPath} with an offset of ${mapping.offsetMs} ms`);
}
