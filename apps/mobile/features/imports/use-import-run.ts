import type { OutputOf, RequestOf } from '@latchway/shared/contracts/call';
import { importKeys } from '@latchway/shared/contracts/imports';
import { useMutation } from '@tanstack/react-query';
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

const combine = (before: Result, part: Result): Result => ({
  importId: part.importId,
  created: before.created + part.created,
  propertiesCreated: before.propertiesCreated + part.propertiesCreated,
  unlocated: before.unlocated + part.unlocated,
  errors: [...before.errors, ...part.errors],
});

/** Sends the rows in parts. After a failure, `resume` carries on from the part that failed. */
export function useImportRun() {
  const [progress, setProgress] = useState({ sent: 0, result: NOTHING_YET });

  const run = useMutation({
    mutationFn: async (request: Request) => {
      let { sent, result } = progress;
      while (sent < request.rows.length) {
        const rows = request.rows.slice(sent, sent + PART_SIZE);
        const part = { ...request, rows, importId: result.importId };
        result = combine(result, await send(importKeys, part, { timeoutMs: IMPORT_TIMEOUT_MS }));
        sent += rows.length;
        setProgress({ sent, result });
      }
      return result;
    },
    onSettled: () => void refreshQueries(),
  });

  return {
    start: run.mutate,
    resume: () => run.variables && run.mutate(run.variables),
    hasStarted: !run.isIdle,
    error: run.error,
    sent: progress.sent,
    total: run.variables?.rows.length ?? 0,
    result: run.data,
  };
}

export type ImportRun = ReturnType<typeof useImportRun>;
