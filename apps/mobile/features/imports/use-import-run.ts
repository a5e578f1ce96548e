import type { OutputOf, RequestOf } from '@latchway/shared/contracts/call';
import { importKeys } from '@latchway/shared/contracts/imports';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { refreshQueries, send } from '@/lib/api';
import { IMPORT_TIMEOUT_MS } from './use-import-draft';

/** Small enough to show progress, and for colleagues' taps to get in between. */
const PART_SIZE = 500;

type Request = RequestOf<typeof importKeys>;
type Result = OutputOf<typeof importKeys>;

const NOTHING_YET: Result = {
  importId: null,
  created: 0,
  propertiesCreated: 0,
  unlocated: 0,
  errors: [],
};

const notStarted = () => ({ runId: randomUUID(), sent: 0, result: NOTHING_YET });

const combine = (before: Result, part: Result): Result => ({
  importId: part.importId,
  created: before.created + part.created,
  propertiesCreated: before.propertiesCreated + part.propertiesCreated,
  unlocated: before.unlocated + part.unlocated,
  errors: [...before.errors, ...part.errors],
});

/**
 * Sends the rows in parts. After a failure, `resume` carries on from the part that failed, or calls
 * `checkAgain` if someone else has added some of the keys meanwhile.
 */
export function useImportRun(checkAgain: () => void) {
  const [progress, setProgress] = useState(notStarted);

  const run = useMutation({
    mutationFn: async (request: Request) => {
      const { runId } = progress;
      let { sent, result } = progress;
      while (sent < request.rows.length) {
        const rows = request.rows.slice(sent, sent + PART_SIZE);
        const part = { ...request, rows, importId: result.importId };
        const options = { timeoutMs: IMPORT_TIMEOUT_MS, idempotencyKey: `${runId}:${sent}` };
        result = combine(result, await send(importKeys, part, options));
        sent += rows.length;
        setProgress({ runId, sent, result });
      }
      return result;
    },
    onSettled: () => void refreshQueries(),
  });

  function resume() {
    if (run.error?.code !== 'import_overtaken') return run.mutate(run.variables!);
    run.reset();
    setProgress(notStarted());
    checkAgain();
  }

  return {
    start: run.mutate,
    resume,
    hasStarted: !run.isIdle,
    error: run.error,
    sent: progress.sent,
    total: run.variables?.rows.length ?? 0,
    result: run.data,
  };
}

export type ImportRun = ReturnType<typeof useImportRun>;
