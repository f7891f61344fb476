import type { Command } from 'commander';

export function addLapsCommand(_program: Command): void {}
