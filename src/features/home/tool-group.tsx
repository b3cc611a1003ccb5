import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { AnyTool, ToolGroup } from '../../runs/tool';
import { TOOLS } from '../../tools/registry';
import { Badge } from '../../ui/badge';
import { Section } from '../../ui/card';
import { Icon, IconCircle } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useWindowLayout } from '../../ui/use-window-layout';
import { GROUP_TITLES } from '../goals';
import { openTool } from '../navigation';
import { FreeRunBadge, getFreeRunState } from '../tool/free-run-badge';
import { useApp } from '../use-app';

/** At normal text size. Fits "1 free run today" on one line. */
const MIN_TILE_WIDTH = 160;
const MAX_COLUMN_COUNT = 4;

const ToolTile = observer(function ToolTile({ tool }: { tool: AnyTool }) {
  const app = useApp();
  const { isRunning } = app.getSession(tool);
  const freeRun = getFreeRunState(tool, app.premium);
  const stateLabel = isRunning ? 'Running' : freeRun?.label;
  return (
    <Touchable
      label={[tool.title, tool.tagline, stateLabel].filter(Boolean).join(', ')}
      onPress={() => void openTool(app, tool)}
      style={styles.tile}
    >
      <IconCircle icon={tool.icon} />
      <Column gap="none" style={styles.tileText}>
        <Text variant="strong">{tool.title}</Text>
        <Text variant="caption" color="muted">
          {tool.tagline}
        </Text>
      </Column>
      {isRunning && <Badge label="Running" tone="good" icon="activity" />}
      {!isRunning && freeRun && <FreeRunBadge {...freeRun} />}
    </Touchable>
  );
});

function GuidedCheckTile({ tool }: { tool: AnyTool }): ReactElement {
  const app = useApp();
  return (
    <Touchable
      label={`${tool.title}, ${tool.tagline}`}
      onPress={() => void openTool(app, tool)}
      style={styles.guidedTile}
    >
      <Row gap="lg">
        <Icon icon={tool.icon} color="onAccent" size={28} />
        <Column gap="none" isFlexible>
          <Text variant="heading" color="onAccent">
            {tool.title}
          </Text>
          <Text variant="caption" color="onAccent">
            {tool.tagline}
          </Text>
        </Column>
        <Icon icon="arrow-right" color="onAccent" />
      </Row>
    </Touchable>
  );
}

export function ToolGroupSection({ group }: { group: ToolGroup }): ReactElement {
  const { width, fontScale } = useWindowLayout();
  const fittingCount = Math.floor(width / (MIN_TILE_WIDTH * Math.max(1, fontScale)));
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(1, fittingCount));
  const tools = TOOLS.filter((tool) => tool.group === group);
  const guidedChecks = tools.filter((tool) => tool.premiumSteps !== undefined);
  const plainTools = tools.filter((tool) => tool.premiumSteps === undefined);
  return (
    <Section title={GROUP_TITLES[group]}>
      {guidedChecks.map((tool) => (
        <GuidedCheckTile key={tool.id} tool={tool} />
      ))}
      <View style={styles.grid}>
        {plainTools.map((tool) => (
          <View key={tool.id} style={styles.cell(columnCount)}>
            <ToolTile tool={tool} />
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -theme.space.xs },
  cell: (columnCount: number) => ({
    width: `${Math.floor(10000 / columnCount) / 100}%`,
    padding: theme.space.xs,
  }),
  tile: {
    flexGrow: 1,
    alignItems: 'flex-start',
    gap: theme.space.sm,
    padding: theme.space.lg,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
  },
  tileText: { flexGrow: 1 },
  guidedTile: {
    padding: theme.space.lg,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.accent,
  },
}));
