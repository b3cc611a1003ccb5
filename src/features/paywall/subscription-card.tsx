import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconCircle } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { showErrorToast } from '../../ui/toast';
import { useApp } from '../use-app';
import { describeActivePlan, PLAN_NAMES } from './plan-text';
import { StoreLinks } from './store-links';

export const SubscriptionCard = observer(function SubscriptionCard() {
  const { premium, clock, ports } = useApp();
  const { entitlement, isPremium } = premium;
  const plan = entitlement?.plan ?? 'none';

  function manageSubscription(): void {
    ports.billing
      .openSubscriptionManagement()
      .catch(() => showErrorToast('Could not open the store. Try again.'));
  }

  return (
    <Card>
      <Row gap="md">
        <IconCircle icon={isPremium ? 'sparkles' : 'lock'} />
        <Column gap="none" isFlexible>
          <Text variant="strong">
            {isPremium && plan !== 'none' ? `Premium, ${PLAN_NAMES[plan].toLowerCase()}` : 'Free'}
          </Text>
          <Text variant="caption" color="muted">
            {isPremium && entitlement
              ? describeActivePlan(entitlement, clock.nowMs)
              : 'One run a day of each advanced tool'}
          </Text>
        </Column>
      </Row>
      {!isPremium && <Button label="See Premium" onPress={() => router.navigate('/paywall')} />}
      {plan !== 'none' && (
        <Button label="Manage subscription" variant="secondary" onPress={manageSubscription} />
      )}
      <StoreLinks />
    </Card>
  );
});
