import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Column, Divider, Row } from './layout';
import { Text } from './text';

export function Card({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.card, styles.padded]}>{children}</View>;
}

/** A card of `ValueRow` or `ListRow` children, with a rule between each two. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, styles.rows]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface SectionProps {
  title: string;
  /** Shown opposite the title, like `accessory`. */
  caption?: string;
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, caption, accessory, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row justify="space-between" isWrapping style={styles.sectionHeader}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        )}
        {accessory}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { backgroundColor: theme.colors.surface, borderRadius: theme.radius.card },
  padded: { padding: theme.space.lg, gap: theme.space.md },
  rows: { paddingHorizontal: theme.space.lg, paddingVertical: theme.space.xs },
  sectionHeader: { rowGap: 0, paddingHorizontal: theme.space.xs, paddingTop: theme.space.sm },
}));
