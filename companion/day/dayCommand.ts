import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { nameFileInErrors } from '../commandLine';
import { exportScenes } from '../render/exportScenes';
import { buildSceneOptions, type VideoCommandOptions } from '../render/renderCommand';
import { printWarning, runTerminalTask } from '../terminalTask';
import { listBestLapExports, pairDay, summarizeDay } from './pairDay';

export interface DayCommandOptions extends VideoCommandOptions {
  exportBest?: string;
  json?: boolean;
}

export async function runDayCommand(inputPaths: string[], options: DayCommandOptions): Promise<void> {
  const { exportBest: outputDirectory, json } = options;
  if (outputDirectory !== undefined)
    await nameFileInErrors(outputDirectory, () => mkdir(outputDirectory, { recursive: true }));
  const day = await runTerminalTask({ label: 'Pairing', isLogged: false }, (controls) => pairDay(inputPaths, controls));
  const summary = summarizeDay(day);
  summary.warnings.forEach(printWarning);
  for (const { sessionPath, videoPaths, offsetMs, method } of json ? [] : summary.pairs) {
    console.log(`${path.basename(sessionPath)}  ${path.basename(videoPaths[0])}  ${offsetMs} ms  ${method}`);
  }
  let outputPaths: string[] = [];
  if (outputDirectory !== undefined) {
    const items = listBestLapExports(day, await buildSceneOptions(options));
    const result = await runTerminalTask({ label: 'Rendering', isLogged: true }, (controls) =>
      exportScenes(items, { ...options, outputDirectory, kind: 'video' }, controls),
    );
    result.warnings.forEach(printWarning);
    outputPaths = result.outputPaths;
  }
  if (json) console.log(JSON.stringify({ ...summary, outputPaths }));
  else outputPaths.forEach((outputPath) => console.log(`Wrote ${outputPath}`));
}
