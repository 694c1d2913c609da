#!/usr/bin/env node
import { refuseArguments, runCommand } from './command.ts';
import { startLocalMode } from './localMode.ts';

await runCommand(async () => {
  refuseArguments();
  await startLocalMode(process.env);
});
