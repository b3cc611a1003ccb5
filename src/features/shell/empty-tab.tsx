import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenTitle, ScrollColumn } from '../../ui/screen';

type EmptyTabProps = ComponentProps<typeof EmptyState> & { screenTitle: string };

/** A tab whose list has nothing in it yet. */
export function EmptyTab({ screenTitle, ...emptyStateProps }: EmptyTabProps): ReactElement {
  return (
    <Screen>
      <ScrollColumn>
        <ScreenTitle title={screenTitle} />
        <EmptyState {...emptyStateProps}>
          <Button label="Choose a tool" variant="secondary" onPress={() => router.navigate('/')} />
        </EmptyState>
      </ScrollColumn>
    </Screen>
  );
}
