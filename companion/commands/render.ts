import type { Command } from 'commander';

export function addRenderCommand(_program: Command): void {}
