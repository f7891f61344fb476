import { InvalidArgumentError, Option, type Command } from 'commander';

import { GAUGE_IDS, type GaugeId } from '../../src/core/graphics/gauges/gauge';
import { createNumberParser } from '../commandLine';
import type { RenderCommandOptions } from '../render/renderCommand';
import type { LapChoice } from '../render/renderRange';

const MAX_OFFSET_MS = 86_400_000;

function parseLapChoice(text: string): LapChoice {
  if (text === 'best') return text;
  if (/^[1-9]\d{0,5}$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Expected a lap number from 1, or "best".');
}

function parseGaugeIds(text: string): GaugeId[] {
  return text.split(',').map((name) => {
    const gaugeId = GAUGE_IDS.find((id) => id.toLowerCase() === name.trim().toLowerCase());
    if (gaugeId === undefined) throw new InvalidArgumentError(`Expected some of ${GAUGE_IDS.join(',')}.`);
    return gaugeId;
  });
}

export function addRenderCommand(program: Command): void {
  program
    .command('render')
    .description('burn the gauges into footage')
    .argument('<FILE>', 'a telemetry file')
    .argument('<VIDEO...>', 'a video, or the chapters of one')
    .requiredOption('--output <OUT>', 'the video to write; its extension selects the container')
    .option(
      '--offset-ms <N>',
      'the telemetry time of the first video frame (default: as align finds it)',
      createNumberParser(-MAX_OFFSET_MS, MAX_OFFSET_MS),
    )
    .option('--lap <N|best>', 'render only this lap', parseLapChoice)
    .option('--overlay-only', 'write the gauges on a transparent background, for an editor (.mov)')
    .option(
      '--gauges <LIST>',
      `some of ${GAUGE_IDS.join(',')} (default: all that the file has data for)`,
      parseGaugeIds,
    )
    .addOption(new Option('--units <UNIT>', 'the unit of speed').choices(['kmh', 'mph']).default('kmh'))
    .option('--encoder <NAME>', 'an ffmpeg encoder, such as h264_videotoolbox or h264_nvenc (default: libx264)')
    .option('--preset <NAME>', "the encoder's preset (default: veryfast)")
    .option('--crf <N>', 'the quality of a software encoder; lower is better (default: 20)', createNumberParser(0, 63))
    .addHelpText('after', '\nPut -- or ./ before a file name that starts with a dash.')
    .action(async (telemetryPath: string, videoPaths: string[], options: RenderCommandOptions) => {
      const { runRenderCommand } = await import('../render/renderCommand');
      await runRenderCommand(telemetryPath, videoPaths, options);
    });
}
