import type { Command } from 'commander';

export function addAlignCommand(program: Command): void {
  program
    .command('align')
    .description(
      'find the telemetry time of the first video frame, from the Sync screen, a GoPro’s GPS or the motion in the picture',
    )
    .argument('<FILE>', 'a telemetry file')
    .argument('<VIDEO...>', 'a video, or the chapters of one')
    .option('--json', 'print one JSON object')
    .action(async (telemetryPath: string, videoPaths: string[], options: { json?: boolean }) => {
      const { runAlignCommand } = await import('../align/alignCommand');
      await runAlignCommand(telemetryPath, videoPaths, options);
    });
}
