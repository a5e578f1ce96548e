import { Module } from '@nestjs/common';
import { OutboundAgents } from './outbound-agents.ts';
import { OutboundClient } from './outbound-client.ts';

@Module({ providers: [OutboundAgents, OutboundClient], exports: [OutboundClient] })
export class OutboundModule {}
