import { Command } from 'commander';

import { runCommand } from './commandLine';
import { addAlignCommand } from './commands/align';
import { addConvertCommand } from './commands/convert';
import { addDebriefCommand } from './commands/debrief';
import { addInspectCommand } from './commands/inspect';
import { addLapsCommand } from './commands/laps';
import { addReplayCommand } from './commands/replay';
import { addVideoCommands } from './commands/video';

// Each command imports its implementation inside its action, so that it loads only its own libraries.
const program = new Command('companion').description('Reads telemetry files and puts their gauges on footage.');
addInspectCommand(program);
addLapsCommand(program);
addDebriefCommand(program);
addConvertCommand(program);
addAlignCommand(program);
addVideoCommands(program);
addReplayCommand(program);
runCommand(program);
