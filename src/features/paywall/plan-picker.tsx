import { useState, type ReactElement } from 'react';
import type { PaidPlan, Product } from '../../ports/billing';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { OptionCard } from '../../ui/option-card';
import { Text } from '../../ui/text';
import { showErrorToast, showToast } from '../../ui/toast';
import { useApp } from '../use-app';
import { describePlan, describeTerms, formatBilledAmount, PLAN_NAMES } from './plan-text';

export function PlanPicker({ products }: { products: Product[] }): ReactElement {
  const { billing } = useApp().ports;
  const [chosenPlan, setChosenPlan] = useState<PaidPlan>('yearly');
  const [isPurchasing, setIsPurchasing] = useState(false);
  const [isPending, setIsPending] = useState(false);
  const selectedProduct = products.find(({ plan }) => plan === chosenPlan) ?? products[0];

  async function purchasePlan(plan: PaidPlan): Promise<void> {
    setIsPurchasing(true);
    try {
      const outcome = await billing.purchase(plan);
      setIsPending(outcome === 'pending');
      if (outcome === 'purchased') showToast('Premium is on');
    } catch {
      showErrorToast(
        'The store did not accept the purchase. Check your payment method and try again.',
      );
    }
    setIsPurchasing(false);
  }

  return (
    <Column>
      <Column gap="sm" role="radiogroup" aria-label="Plans">
        {products.map((product) => {
          const isSelected = product === selectedProduct;
          return (
            <OptionCard
              key={product.plan}
              role="radio"
              label={`${PLAN_NAMES[product.plan]}, ${formatBilledAmount(product)}. ${describePlan(product)}`}
              isSelected={isSelected}
              onPress={() => setChosenPlan(product.plan)}
            >
              <Column gap="none" isFlexible>
                <Row justify="space-between" isWrapping>
                  <Text variant="strong">{PLAN_NAMES[product.plan]}</Text>
                  <Text variant="heading">{formatBilledAmount(product)}</Text>
                </Row>
                <Text variant="caption" color="muted">
                  {describePlan(product)}
                </Text>
              </Column>
            </OptionCard>
          );
        })}
      </Column>
      {isPending && (
        <Banner
          tone="neutral"
          title="Waiting for the store"
          message="Premium turns on by itself once the payment is approved."
        />
      )}
      {selectedProduct && (
        <>
          <Button
            label={`${selectedProduct.plan === 'lifetime' ? 'Buy' : 'Subscribe'} for ${formatBilledAmount(selectedProduct)}`}
            isDisabled={isPurchasing}
            onPress={() => void purchasePlan(selectedProduct.plan)}
          />
          <Text variant="caption" color="muted" isCentered>
            {describeTerms(selectedProduct)}
          </Text>
        </>
      )}
    </Column>
  );
}
