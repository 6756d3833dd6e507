import type { Command } from 'commander';

import { registerBannerCommands } from './bannerCommands';
import { registerFeedbackCommands } from './feedbackCommands';
import { registerSubscriptionCommands } from './subscriptionCommands';
import { registerUserCommands } from './userCommands';

export function registerAccountCommands(program: Command): void {
  registerBannerCommands(program);
  registerSubscriptionCommands(program);
  registerFeedbackCommands(program);
  registerUserCommands(program);
}
