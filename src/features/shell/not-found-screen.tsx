import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScrollColumn } from '../../ui/screen';
import { StackScreen } from './stack-screen';

export function NotFoundScreen(): ReactElement {
  return (
    <StackScreen title="Not found">
      <ScrollColumn>
        <EmptyState
          icon="search"
          title="There is nothing here"
          message="The link may be mistyped, or what it led to was deleted."
        >
          <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollColumn>
    </StackScreen>
  );
}
