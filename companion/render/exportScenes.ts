import path from 'node:path';

import { scaleProgress } from '../../src/core/runtime/computation';
import type { Lap } from '../../src/core/telemetry/lap';
import { allocateExportPath, type ExportKind } from '../files/fileNames';
import type { TaskControls } from '../progress';
import type { EncoderChoice } from './encoders';
import { renderScene, type Scene } from './renderScene';

export interface ExportItem {
  scene: Scene;
  /** For the file's name. */
  laps: Lap[];
}

export interface ExportResult {
  outputPaths: string[];
  warnings: string[];
}

/** Renders each scene to a new file, named after its video and its laps. */
export async function exportScenes(
  items: readonly ExportItem[],
  options: EncoderChoice & { outputDirectory: string; kind: ExportKind },
  { signal, onProgress }: TaskControls,
): Promise<ExportResult> {
  if (items.length === 0) throw new Error('no video shows a whole timed lap');
  const result: ExportResult = { outputPaths: [], warnings: [] };
  for (const [index, { scene, laps }] of items.entries()) {
    const lapText = laps.map((lap) => ` lap ${lap.index}`).join(' and');
    const outputPath = allocateExportPath(
      options.outputDirectory,
      path.parse(scene.videoPaths[0]).name + lapText,
      options.kind,
    );
    await renderScene(
      scene,
      { ...options, outputPath, isOverlayOnly: options.kind === 'overlay' },
      {
        signal,
        onProgress: scaleProgress(onProgress, index / items.length, (index + 1) / items.length),
        onWarning: (message) => result.warnings.push(message),
      },
    );
    result.outputPaths.push(outputPath);
  }
  return result;
}
