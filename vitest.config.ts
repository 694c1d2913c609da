import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,stand-in,eval}/**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
