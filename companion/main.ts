import { Command } from 'commander';

import { runCommand } from './commandLine';
import { addAlignCommand } from './commands/align';
import { addConvertCommand } from './commands/convert';
import { addInspectCommand } from './commands/inspect';
import { addLapsCommand } from './commands/laps';
import { addRenderCommand } from './commands/render';
import { addReplayCommand } from './commands/replay';

// Each command imports its implementation inside its action, so that it loads only its own libraries.
const program = new Command('companion').description('Reads telemetry files and puts their gauges on footage.');
addInspectCommand(program);
addLapsCommand(program);
addConvertCommand(program);
addAlignCommand(program);
addRenderCommand(program);
addReplayCommand(program);
runCommand(program);
