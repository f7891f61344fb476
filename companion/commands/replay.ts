import type { Command } from 'commander';

import { createNumberParser } from '../commandLine';

export function addReplayCommand(program: Command): void {
  program
    .command('replay', { isDefault: true })
    .description('serve the page that aligns, replays and exports (the default command)')
    .argument('[FILE]', 'a telemetry file')
    .argument('[VIDEO...]', 'a video, or the chapters of one')
    .option('--port <N>', 'the port on 127.0.0.1 (default: a free one)', createNumberParser(0, 65_535))
    .action(async (telemetryPath: string | undefined, videoPaths: string[], { port = 0 }: { port?: number }) => {
      const { runReplayCommand } = await import('../replay/replayCommand');
      await runReplayCommand(telemetryPath, videoPaths, port);
    });
}
