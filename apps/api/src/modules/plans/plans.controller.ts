import type { InputOf } from '@latchway/shared/contracts/call';
import { cancelPlan, getPlan, listPayments, resumePlan } from '@latchway/shared/contracts/plans';
import { Controller } from '@nestjs/common';
import { Caller } from '../../infra/http/caller.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { PaymentsService } from './payments.service.ts';
import { PlansService } from './plans.service.ts';

@Controller()
export class PlansController {
  constructor(
    private readonly plans: PlansService,
    private readonly payments: PaymentsService,
  ) {}

  @Route(getPlan)
  get(@Caller() caller: Caller) {
    return this.plans.overview(caller.userId);
  }

  @Route(cancelPlan)
  cancel(@Caller() caller: Caller) {
    return this.plans.cancel(caller.userId);
  }

  @Route(resumePlan)
  resume(@Caller() caller: Caller, @Input() { paymentRef }: InputOf<typeof resumePlan>) {
    return this.plans.resume(caller.userId, paymentRef);
  }

  @Route(listPayments)
  listPayments(@Caller() caller: Caller, @Input() paging: InputOf<typeof listPayments>) {
    return this.payments.list(caller.userId, paging);
  }
}
