import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { findTool, TOOLS } from '../../tools/registry';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Spinner } from '../../ui/progress';
import { ScrollColumn } from '../../ui/screen';
import { Text } from '../../ui/text';
import { leaveScreen } from '../navigation';
import { StackScreen } from '../shell/stack-screen';
import { useApp } from '../use-app';
import { useAsyncValue } from '../use-async-value';
import { PlanPicker } from './plan-picker';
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
        <Card>
          <Text variant="display">Every tool, without limits</Text>
          <Text color="muted">
            {lockedTool
              ? `You have used today’s free run of ${lockedTool.title}. It comes back at midnight, or Premium lifts the limit on all of these:`
              : 'Each of these is free once a day. Premium lifts the limit on all of them:'}
          </Text>
          <Row isWrapping>
            {TOOLS.filter((tool) => tool.isPremium).map((tool) => (
              <Badge key={tool.id} label={tool.title} icon={tool.icon} tone="accent" />
            ))}
          </Row>
        </Card>
        <Plans />
        <StoreLinks />
      </ScrollColumn>
    </StackScreen>
  );
});
