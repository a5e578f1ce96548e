import { fromSource } from '@latchway/config/vitest';

export default { ...fromSource, test: { include: ['src/**/*.test.ts'], testTimeout: 60_000 } };
