import { fromSource } from '@latchway/config/vitest';

export default {
  ...fromSource,
  test: { include: ['test/processes/*.test.ts'], testTimeout: 1_200_000, hookTimeout: 120_000 },
};
