import type { InputOf } from '@latchway/shared/contracts/call';
import { openLiveStream } from '@latchway/shared/contracts/live';
import { Controller, Res } from '@nestjs/common';
import type { Response } from 'express';
import { Caller } from '../http/caller.ts';
import { Input, Route } from '../http/route.ts';
import { Streams } from './streams.ts';

@Controller()
export class LiveController {
  constructor(private readonly streams: Streams) {}

  @Route(openLiveStream, { ownTransactions: true })
  open(
    @Caller() caller: Caller,
    @Input() { after }: InputOf<typeof openLiveStream>,
    @Res() response: Response,
  ): Promise<void> {
    return this.streams.open(caller, after, response);
  }
}
