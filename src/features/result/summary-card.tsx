import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Summary } from '../../runs/tool';
import { Card } from '../../ui/card';
import { IconCircle, TONE_ICONS } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ProgressBar, Spinner } from '../../ui/progress';
import { Text } from '../../ui/text';
import { useWindowLayout } from '../../ui/use-window-layout';

interface SummaryCardProps {
  summary: Summary;
  advice?: string;
  isRunning?: boolean;
  /** From 0 to 1. */
  progress?: number | null;
  /** Small print under the sentence. */
  children?: ReactNode;
  /** Icon buttons, beside the small print if there is room. */
  actions?: ReactNode;
}

/** The one plain sentence that every result opens with. */
export function SummaryCard({
  summary,
  advice,
  isRunning,
  progress = null,
  children,
  actions,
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
      {hasLargeText && (
        <Row justify="space-between">
          {indicator}
          {actions}
        </Row>
      )}
      <Row gap="md" align="flex-start">
        {!hasLargeText && indicator}
        <Column gap="xs" isFlexible style={styles.text}>
          <Text variant="title" testID="summary">
            {summary.text}
          </Text>
          {advice !== undefined && <Text color="muted">{advice}</Text>}
        </Column>
      </Row>
      {progress !== null && <ProgressBar fraction={progress} label="Progress" />}
      {children !== undefined && (
        <Row style={styles.footer}>
          <Column gap="none" isFlexible>
            {children}
          </Column>
          {!hasLargeText && actions}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  spinner: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
  text: { minHeight: 40, justifyContent: 'center' },
  // The icon buttons bring their own padding.
  footer: { marginVertical: -theme.space.xs },
}));
