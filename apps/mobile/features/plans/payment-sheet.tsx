import type { PlanOffer } from '@latchway/shared/contracts/plans';
import type { Plan } from '@latchway/shared/contracts/vocabulary';
import { useRef, useState } from 'react';
import type { Detail } from '@/components/details';
import { Toggle } from '@/components/fields/switch-field';
import { ConfirmSheet } from '@/components/sheet';
import { ApiError, reasonOf } from '@/lib/api';
import { formatPrice } from '@/features/stores/money';
import { useTranslation } from '@/lib/text';
import { billing, useTestCard } from './billing';

interface PaymentSheetProps {
  visible: boolean;
  offer: PlanOffer;
  rows?: Detail[];
  /** The button's label when nothing is paid now. */
  confirmLabel: string;
  /** The call that the payment is for. */
  complete: (paymentRef: string | undefined) => Promise<unknown>;
  onClose: () => void;
}

export function PaymentSheet(props: PaymentSheetProps) {
  const { visible, offer, rows = [], confirmLabel, complete, onClose } = props;
  const { t } = useTranslation('plans');
  const declines = useTestCard((card) => card.declines);
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  // A purchase that the server may not have heard of is offered again, never made twice.
  const unsettled = useRef<Partial<Record<Plan, string>>>({});
  const paysNow = offer.cover === 'payment';
  const price = formatPrice(offer.amount, offer.currency);

  async function pay() {
    if (paysNow && !unsettled.current[offer.plan]) {
      const purchase = await billing.purchase(offer.plan);
      if ('declined' in purchase) return setProblem(purchase.reason);
      unsettled.current[offer.plan] = purchase.paymentRef;
    }
    await complete(unsettled.current[offer.plan]);
    delete unsettled.current[offer.plan];
  }

  async function confirm() {
    setBusy(true);
    setProblem(null);
    try {
      await pay();
    } catch (error) {
      if (error instanceof ApiError && !error.isUnsettled) delete unsettled.current[offer.plan];
      setProblem(reasonOf(error));
    } finally {
      setBusy(false);
    }
  }

  return (
    <ConfirmSheet
      visible={visible}
      title={t(paysNow ? 'payment.title' : 'payment.confirmTitle')}
      rows={[
        ...rows,
        { label: t('payment.plan'), value: t(`name.${offer.plan}`) },
        { label: t('payment.total'), value: t(`payment.cover.${offer.cover}`, { price }) },
      ]}
      confirmLabel={paysNow ? t('payment.pay', { price }) : confirmLabel}
      loading={isBusy}
      error={problem}
      onConfirm={confirm}
      onClose={() => {
        setProblem(null);
        onClose();
      }}
    >
      {paysNow && (
        <Toggle
          label={t('payment.testCard')}
          hint={t('payment.testCardHint')}
          value={declines}
          onChange={(value) => useTestCard.setState({ declines: value })}
        />
      )}
    </ConfirmSheet>
  );
}
