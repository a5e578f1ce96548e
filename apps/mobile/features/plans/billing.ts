import type { Plan } from '@latchway/shared/contracts/vocabulary';
import { localPaymentRef } from '@latchway/shared/rules/plans';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { t } from '@/lib/text';

export type Purchase = { paymentRef: string } | { declined: true; reason: string };

/** The seam for the app stores' billing. The server checks each `paymentRef` and sets the period. */
export interface Billing {
  purchase(plan: Plan): Promise<Purchase>;
  cancel(): Promise<void>;
}

export const useTestCard = create(() => ({ declines: false }));

/** Charges nobody. Only a local server accepts its references. */
export const billing: Billing = {
  purchase: async (plan) =>
    useTestCard.getState().declines
      ? { declined: true, reason: t('plans:payment.declined') }
      : { paymentRef: localPaymentRef(plan, randomUUID()) },
  // The server renews a local plan by itself, so the device has nothing to stop.
  cancel: async () => {},
};
