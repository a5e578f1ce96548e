interface Failure extends Error {
  code?: string;
  syscall?: string;
  path?: string;
  port?: number;
}

const UNREACHABLE = /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|EHOSTUNREACH)$/;
/** PostgreSQL's states for a refused login, an unknown database and a missing privilege. */
const REFUSED_BY_DATABASE = /^(28...|3D000|42501)$/;

/** Tells the operator what stopped the server's start or an ops command, and what to check. */
export function explainFailure(error: Failure): string {
  // A failed query's own message is its SQL.
  const {
    code = '',
    message,
    syscall,
    path,
    port,
  }: Failure = error.cause instanceof Error ? error.cause : error;
  if (code === 'EADDRINUSE') return `Port ${port} is in use. Stop what uses it, or set PORT.`;
  if (syscall === 'listen') return `Check HOST and PORT: ${message}`;
  if (code === 'ENOENT' && path) return `There is no such file or folder: ${path}`;
  if (code === 'EISDIR') return 'That is a folder. Give the path of a file.';
  if (UNREACHABLE.test(code))
    return `PostgreSQL doesn’t answer at DATABASE_URL: ${message || code}`;
  if (REFUSED_BY_DATABASE.test(code)) return `Check DATABASE_URL and its user’s rights: ${message}`;
  return message || String(error.stack);
}
