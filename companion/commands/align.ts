import type { Command } from 'commander';

export function addAlignCommand(_program: Command): void {}
