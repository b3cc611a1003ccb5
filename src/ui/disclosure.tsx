import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface DisclosureProps {
  title: string;
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

/** A row of a `RowCard` that folds detail away. Its children are not mounted while it is closed. */
export function Disclosure({
  title,
  isInitiallyOpen = false,
  children,
}: DisclosureProps): ReactElement {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <View>
      <Touchable
        label={title}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.header}
      >
        <Text variant="strong">{title}</Text>
        <Icon icon={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Touchable>
      {isOpen && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.space.md,
    paddingVertical: theme.space.md,
  },
  body: { paddingBottom: theme.space.md },
}));
