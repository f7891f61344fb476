import type { Command } from 'commander';

export function addDebriefCommand(program: Command): void {
  program
    .command('debrief')
    .description("list a session's habits, and the turns in which each lap lost time")
    .argument('<FILE>', 'a telemetry file')
    .option(
      '--against <FILE>',
      "measure against this file's best lap (default: the session's best pass through each turn)",
    )
    .option('--json', 'print one JSON object')
    .action(async (filePath: string, { against, json }: { against?: string; json?: boolean }) => {
      const { buildDebriefReport, formatDebriefReport } = await import('./debriefReport');
      const report = await buildDebriefReport(filePath, against);
      console.log(json ? JSON.stringify(report) : formatDebriefReport(report));
    });
}
