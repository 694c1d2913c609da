import { defineConfig } from 'vitest/config';

// Apart from `npm test`, because it needs the registry and a built dist/.
export default defineConfig({ test: { include: ['scripts/install.test.ts'], testTimeout: 300_000 } });
