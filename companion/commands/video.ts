import { InvalidArgumentError, Option, type Command } from 'commander';

import { GAUGE_IDS, type GaugeId } from '../../src/core/graphics/gauges/gauge';
import { createNumberParser } from '../commandLine';
import type { CompareCommandOptions } from '../compare/compareCommand';
import type { DayCommandOptions } from '../day/dayCommand';
import type { RenderCommandOptions } from '../render/renderCommand';
import type { LapChoice } from '../render/renderRange';

const MAX_OFFSET_MS = 86_400_000;

const parseOffsetMs = createNumberParser(-MAX_OFFSET_MS, MAX_OFFSET_MS);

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

function addFootageOptions(command: Command): Command {
  return command
    .argument('<FILE>', 'a telemetry file')
    .argument('<VIDEO...>', 'a video, or the chapters of one')
    .requiredOption('--output <OUT>', 'the video to write; its extension selects the container')
    .option(
      '--offset-ms <N>',
      'the telemetry time of the first video frame (default: as align finds it)',
      parseOffsetMs,
    );
}

function addOutputOptions(command: Command): Command {
  return command
    .option('--vertical', 'write a 9:16 video')
    .option('--page-layout', 'use the gauges, their sizes and positions, and the unit as last set in the page')
    .addOption(new Option('--units <UNIT>', 'the unit of speed (default: kmh)').choices(['kmh', 'mph']))
    .option('--encoder <NAME>', 'an ffmpeg encoder, such as h264_videotoolbox or h264_nvenc (default: libx264)')
    .option('--preset <NAME>', "the encoder's preset (default: veryfast)")
    .option('--crf <N>', 'the quality of a software encoder; lower is better (default: 20)', createNumberParser(0, 63))
    .addHelpText('after', '\nPut -- or ./ before a file name that starts with a dash.');
}

function createGaugesOption(): Option {
  const description = `some of ${GAUGE_IDS.join(',')} (default: all that the file has data for)`;
  return new Option('--gauges <LIST>', description).argParser(parseGaugeIds);
}

/** Adds the commands that write videos. */
export function addVideoCommands(program: Command): void {
  const render = addFootageOptions(program.command('render'))
    .description('burn the gauges into footage')
    .option('--lap <N|best>', 'render only this lap, with a lead-in and its finished time', parseLapChoice)
    .option('--overlay-only', 'write the gauges on a transparent background, for an editor (.mov)')
    .addOption(createGaugesOption())
    .action(async (telemetryPath: string, videoPaths: string[], options: RenderCommandOptions) => {
      const { runRenderCommand } = await import('../render/renderCommand');
      await runRenderCommand(telemetryPath, videoPaths, options);
    });
  const compare = addFootageOptions(program.command('compare'))
    .description('render two laps side by side, realigned at each turn')
    .option('--lap <N|best>', 'the lap that plays without a cut', parseLapChoice, 'best')
    .option('--against-lap <N|best>', 'the lap beside it', parseLapChoice, 'best')
    .option('--against <FILE>', "the other lap's telemetry file (default: FILE)")
    .option('--against-video <VIDEO...>', "the other lap's video (default: VIDEO)")
    .option('--against-offset-ms <N>', 'like --offset-ms, for the other lap', parseOffsetMs)
    .action(async (telemetryPath: string, videoPaths: string[], options: CompareCommandOptions) => {
      const { runCompareCommand } = await import('../compare/compareCommand');
      await runCompareCommand(telemetryPath, videoPaths, options);
    });
  const day = program
    .command('day')
    .description("pair a day's sessions with its videos, and export each session's best lap")
    .argument('<PATH...>', 'telemetry files, videos, and directories of either')
    .option('--export-best <DIRECTORY>', "write each session's best lap there")
    .option('--json', 'print one JSON object')
    .addOption(createGaugesOption())
    .action(async (inputPaths: string[], options: DayCommandOptions) => {
      const { runDayCommand } = await import('../day/dayCommand');
      await runDayCommand(inputPaths, options);
    });
  [render, compare, day].forEach(addOutputOptions);
}
