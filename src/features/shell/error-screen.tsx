import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScrollColumn } from '../../ui/screen';
import { Text } from '../../ui/text';

interface ErrorScreenProps {
  error: unknown;
  retry: () => unknown;
}

export function ErrorScreen({ error, retry }: ErrorScreenProps): ReactElement {
  return (
    <Screen>
      <ScrollColumn>
        <EmptyState
          icon="circle-alert"
          title="Something went wrong"
          message="Nothing was deleted. Try again, and if it keeps happening, free up some storage or restart the app."
        >
          <Button label="Try again" onPress={retry} />
          <Text variant="monoSmall" color="muted" isCentered selectable>
            {String(error)}
          </Text>
        </EmptyState>
      </ScrollColumn>
    </Screen>
  );
}
