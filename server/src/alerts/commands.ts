import type { Command } from 'commander';

export function registerAlertCommands(program: Command): void {}
