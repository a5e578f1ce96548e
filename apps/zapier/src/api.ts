import type { ErrorEnvelope } from '@latchway/shared/contracts/fields';
import type { ApiRequest, Bundle, Zapier } from './platform.ts';

/** Calls the user's own Latchway server, and shows its reason if it refuses. */
export async function callApi<Answer>(
  z: Zapier,
  { authData }: Bundle,
  path: string,
  options: ApiRequest = {},
): Promise<Answer> {
  const response = await z.request({
    ...options,
    url: `${authData.serverUrl.replace(/\/+$/, '')}/v1${path}`,
    headers: { authorization: `Bearer ${authData.apiKey}` },
    skipThrowForStatus: true,
  });
  if (response.status < 300) return response.data as Answer;
  const refusal = response.data as Partial<ErrorEnvelope> | undefined;
  throw new z.errors.Error(
    refusal?.reason ?? `The server answered ${response.status}`,
    refusal?.code,
    response.status,
  );
}
