export * from './account.ts';
export * from './analysis.ts';
export * from './common.ts';
export * from './history.ts';
export * from './matches.ts';
export * from './memory.ts';
export * from './replies.ts';
export * from './usage.ts';
