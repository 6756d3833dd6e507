import type { Command } from 'commander';

export function registerInfoCommands(program: Command): void {}
