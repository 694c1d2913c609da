import { createRequire } from 'node:module';
import { join } from 'node:path';

export const APP_FOLDER = join(import.meta.dirname, '../app');
export const EXPO_CLI = createRequire(join(APP_FOLDER, 'package.json')).resolve('expo/bin/cli');
