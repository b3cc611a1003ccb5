import type { ComponentProps, ReactElement } from 'react';
import type { PurchaseOutcome } from '../../ports/billing';
import { Banner } from '../../ui/banner';
import { showErrorToast, showToast } from '../../ui/toast';

/** An outcome that leaves something open stays on screen. A final one is a toast. */
const BANNERS: Partial<Record<PurchaseOutcome, ComponentProps<typeof Banner>>> = {
  pending: {
    tone: 'neutral',
    title: 'Waiting for the store',
    message: 'Premium turns on by itself once the payment is approved.',
  },
  unconfirmed: {
    tone: 'neutral',
    title: 'Bought, but not confirmed yet',
    message:
      'Your purchase is safe, so there is no need to buy again. Stay online and Premium turns on by itself.',
  },
  'already-owned': {
    tone: 'warning',
    title: 'You already own Premium',
    message:
      'You were not charged again. Check your connection and tap Restore. If a payment is overdue, update it in your store account.',
  },
};

export function OutcomeBanner({
  outcome,
}: {
  outcome: PurchaseOutcome | null;
}): ReactElement | null {
  const banner = outcome && BANNERS[outcome];
  return banner ? <Banner {...banner} /> : null;
}

export function showOutcomeToast(outcome: PurchaseOutcome): void {
  switch (outcome) {
    case 'purchased':
      return showToast('Premium is on');
    case 'restored':
      return showToast('You already own Premium. It is on again.');
    case 'refused':
      return showErrorToast(
        'The store did not accept the purchase. Check your payment method and try again.',
      );
    case 'failed':
      return showErrorToast(
        'The store could not complete the purchase. Check your connection and try again.',
      );
  }
}
