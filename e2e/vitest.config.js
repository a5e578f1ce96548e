import { fromSource } from '@latchway/config/vitest';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  ...fromSource,
  test: {
    setupFiles: ['./support/setup.ts'],
    testTimeout: 240_000,
    hookTimeout: 240_000,
    expect: { poll: { timeout: 30_000, interval: 100 } },
    maxWorkers: 2,
  },
});
