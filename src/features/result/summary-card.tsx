import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Summary } from '../../runs/tool';
import { Card } from '../../ui/card';
import { IconCircle, TONE_ICONS } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Spinner } from '../../ui/progress';
import { Text } from '../../ui/text';
import { useWindowLayout } from '../../ui/use-window-layout';

interface SummaryCardProps {
  summary: Summary;
  advice?: string;
  isRunning?: boolean;
  children?: ReactNode;
}

/** The one plain sentence that every result opens with. */
export function SummaryCard({
  summary,
  advice,
  isRunning,
  children,
}: SummaryCardProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  const indicator = isRunning ? (
    <View style={styles.spinner}>
      <Spinner label="Running" />
    </View>
  ) : (
    <IconCircle icon={TONE_ICONS[summary.tone]} tone={summary.tone} />
  );
  return (
    <Card>
      {hasLargeText && indicator}
      <Row gap="md" align="flex-start">
        {!hasLargeText && indicator}
        <Column gap="xs" isFlexible style={styles.text}>
          <Text variant="title" testID="summary">
            {summary.text}
          </Text>
          {advice !== undefined && <Text color="muted">{advice}</Text>}
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  spinner: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
  text: { minHeight: 40, justifyContent: 'center' },
});
