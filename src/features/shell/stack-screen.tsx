import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { BarTitle, Screen } from '../../ui/screen';
import { leaveScreen } from '../navigation';

/** A screen above the tabs. It draws its own title bar, because the system's does not scale text. */
export function StackScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Screen onAccessibilityEscape={leaveScreen}>
      <Row gap="md" style={styles.titleBar}>
        <IconButton label="Back" icon="arrow-left" variant="secondary" onPress={leaveScreen} />
        <BarTitle title={title} level={1} />
      </Row>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  titleBar: { paddingHorizontal: theme.space.lg, paddingVertical: theme.space.sm },
}));
