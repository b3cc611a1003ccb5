import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { findTool } from '../../tools/registry';
import { Banner } from '../../ui/banner';
import { Spinner } from '../../ui/progress';
import { ScrollColumn } from '../../ui/screen';
import { leaveScreen } from '../navigation';
import { StackScreen } from '../shell/stack-screen';
import { useApp } from '../use-app';
import { useAsyncValue } from '../use-async-value';
import { PlanPicker } from './plan-picker';
import { PremiumHero } from './premium-hero';
import { StoreLinks } from './store-links';

function Plans(): ReactElement {
  const { billing } = useApp().ports;
  const [attempt, setAttempt] = useState({ load: () => billing.getProducts() });
  const products = useAsyncValue(attempt.load);
  if (products.status === 'loading') return <Spinner label="Loading prices" />;
  if (products.value?.length) return <PlanPicker products={products.value} />;
  return (
    <Banner
      tone="warning"
      title="Prices could not be loaded"
      message="Check your connection and that you are signed in to the store."
      action={{
        label: 'Try again',
        onPress: () => setAttempt({ load: () => billing.getProducts() }),
      }}
    />
  );
}

export const PaywallScreen = observer(function PaywallScreen() {
  const { isPremium } = useApp().premium;
  const { toolId = '' } = useLocalSearchParams<{ toolId?: string }>();
  const lockedTool = findTool(toolId);

  useEffect(() => {
    if (isPremium) leaveScreen();
  }, [isPremium]);

  return (
    <StackScreen title="Premium">
      <ScrollColumn maxWidth={520}>
        <PremiumHero lockedTool={lockedTool} />
        <Plans />
        <StoreLinks />
      </ScrollColumn>
    </StackScreen>
  );
});
