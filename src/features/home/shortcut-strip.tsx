import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { AnyTool, FormValues } from '../../runs/tool';
import { IconButton } from '../../ui/button';
import { Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useWindowLayout } from '../../ui/use-window-layout';
import { openTool, repeatRun } from '../navigation';
import { useApp } from '../use-app';

const MAX_PILL_WIDTH = 400;

export interface Shortcut {
  id: string;
  tool: AnyTool;
  /** Empty for a tool that has no target. */
  label: string;
  params: FormValues;
  isRunning?: boolean;
}

function ShortcutPill({ tool, label, params, isRunning }: Shortcut): ReactElement {
  const app = useApp();
  const { width } = useWindowLayout();
  const name = `${tool.title} ${label}`.trim();
  return (
    <View style={styles.pill(width)}>
      <Touchable
        label={null}
        accessibilityHint="Opens the tool with this input"
        onPress={() => void openTool(app, tool, isRunning ? undefined : params)}
        style={styles.opener}
      >
        <Icon icon={tool.icon} color="accent" />
        <View style={styles.text}>
          <Text variant="label" numberOfLines={1}>
            {label || tool.title}
          </Text>
          {label !== '' && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {tool.title}
            </Text>
          )}
        </View>
      </Touchable>
      {isRunning ? (
        <IconButton
          label={`Stop ${name}`}
          icon="square"
          variant="secondary"
          onPress={() => void app.getSession(tool).stop()}
        />
      ) : (
        <IconButton
          label={`Run ${name}`}
          icon="play"
          variant="secondary"
          onPress={() => void repeatRun(app, tool, params)}
        />
      )}
    </View>
  );
}

export function ShortcutStrip({
  title,
  shortcuts,
}: {
  title: string;
  shortcuts: Shortcut[];
}): ReactElement | null {
  const { isWide } = useWindowLayout();
  if (shortcuts.length === 0) return null;
  const pills = shortcuts.map((shortcut) => <ShortcutPill key={shortcut.id} {...shortcut} />);
  if (isWide) {
    return (
      <Section title={title}>
        <Row isWrapping>{pills}</Row>
      </Section>
    );
  }
  return (
    <Section title={title}>
      <View style={styles.fullBleed}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View style={styles.strip}>{pills}</View>
        </ScrollView>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  fullBleed: { marginHorizontal: -theme.space.lg },
  strip: { flexDirection: 'row', gap: theme.space.sm, paddingHorizontal: theme.space.lg },
  pill: (windowWidth: number) => ({
    flexDirection: 'row',
    alignItems: 'center',
    padding: theme.space.sm,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.surface,
    // Keeps the Run button on screen, with the edge of the next pill.
    maxWidth: Math.min(MAX_PILL_WIDTH, windowWidth - 2 * theme.space.xl),
  }),
  opener: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingLeft: theme.space.sm,
    paddingRight: theme.space.md,
  },
  text: { flexShrink: 1 },
}));
