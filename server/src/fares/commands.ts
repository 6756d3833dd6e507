import type { Command } from 'commander';

export function registerFareCommands(program: Command): void {}
