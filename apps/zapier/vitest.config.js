import { fromSource } from '@latchway/config/vitest';

export default {
  ...fromSource,
  test: { include: ['src/**/*.test.ts'], testTimeout: 120_000, hookTimeout: 180_000 },
};
