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

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list, drawn so that the rows together look like a `RowCard`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider />}
      {children}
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
  segment: { backgroundColor: theme.colors.surface, paddingHorizontal: theme.space.lg },
  firstSegment: {
    borderTopLeftRadius: theme.radius.card,
    borderTopRightRadius: theme.radius.card,
    paddingTop: theme.space.xs,
  },
  lastSegment: {
    borderBottomLeftRadius: theme.radius.card,
    borderBottomRightRadius: theme.radius.card,
    paddingBottom: theme.space.xs,
  },
  sectionHeader: { rowGap: 0, paddingHorizontal: theme.space.xs, paddingTop: theme.space.sm },
}));
