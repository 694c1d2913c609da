#!/usr/bin/env node
import { runCommand } from './command.ts';
import { startLocalMode } from './localMode.ts';

await runCommand(() => startLocalMode(process.env));
