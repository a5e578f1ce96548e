import type { Agent } from 'node:http';
import { Injectable } from '@nestjs/common';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';

/**
 * Agents that connect to public addresses only. They check the address actually dialled, so a
 * redirect or a DNS answer can't lead inside. No setting loosens this; tests replace the provider.
 */
@Injectable()
export class OutboundAgents {
  readonly http: Agent = new RequestFilteringHttpAgent();
  readonly https: Agent = new RequestFilteringHttpsAgent();
}

/** The agents give a refusal no code, only this wording. */
export const isRefusedAddress = (error: Error): boolean =>
  /DNS lookup .* is not allowed/.test(error.message);
