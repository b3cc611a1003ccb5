import { useState, type ReactElement } from 'react';
import type { PaidPlan, Product, PurchaseOutcome } from '../../ports/billing';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { OptionCard } from '../../ui/option-card';
import { Text } from '../../ui/text';
import { useApp } from '../use-app';
import {
  describePlan,
  describeTerms,
  formatBilledAmount,
  formatPurchaseLabel,
  PLAN_NAMES,
} from './plan-text';
import { OutcomeBanner, showOutcomeToast } from './purchase-outcome';

export function PlanPicker({ products }: { products: Product[] }): ReactElement {
  const { billing } = useApp().ports;
  const [chosenPlan, setChosenPlan] = useState<PaidPlan>('yearly');
  const [isPurchasing, setIsPurchasing] = useState(false);
  const [lastOutcome, setLastOutcome] = useState<PurchaseOutcome | null>(null);
  const selectedProduct = products.find(({ plan }) => plan === chosenPlan) ?? products[0];

  async function purchasePlan(plan: PaidPlan): Promise<void> {
    setIsPurchasing(true);
    const outcome = await billing.purchase(plan);
    setLastOutcome(outcome);
    showOutcomeToast(outcome);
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
      <OutcomeBanner outcome={lastOutcome} />
      {selectedProduct && lastOutcome !== 'unconfirmed' && (
        <>
          <Button
            label={isPurchasing ? 'Contacting the store…' : formatPurchaseLabel(selectedProduct)}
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
