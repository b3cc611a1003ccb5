import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { splitIntoChunks } from '../../net/chunks';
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

/** At normal text size, with its share of the margins. Fits "1 free run today" on one line. */
const MIN_TILE_WIDTH = 180;
const MAX_COLUMN_COUNT = 4;

interface ToolTileProps {
  tool: AnyTool;
  /** Puts the icon beside the text, for a tile that has a row to itself. */
  isHorizontal: boolean;
}

const ToolTile = observer(function ToolTile({ tool, isHorizontal }: ToolTileProps) {
  const app = useApp();
  const { isRunning } = app.getSession(tool);
  const freeRun = getFreeRunState(tool, app.premium);
  const stateLabel = isRunning ? 'Running' : freeRun?.label;
  return (
    <Touchable
      label={[tool.title, tool.tagline, stateLabel].filter(Boolean).join(', ')}
      onPress={() => void openTool(app, tool)}
      style={[styles.tile, isHorizontal && styles.horizontalTile]}
    >
      <IconCircle icon={tool.icon} />
      <View style={styles.tileBody}>
        <Column gap="none">
          <Text variant="strong">{tool.title}</Text>
          <Text variant="caption" color="muted">
            {tool.tagline}
          </Text>
        </Column>
        {isRunning && <Badge label="Running" tone="good" icon="activity" />}
        {!isRunning && freeRun && <FreeRunBadge {...freeRun} />}
      </View>
    </Touchable>
  );
});

function GuidedCheckTile({ tool }: { tool: AnyTool }): ReactElement {
  const app = useApp();
  const { hasLargeText } = useWindowLayout();
  return (
    <Touchable
      label={`${tool.title}, ${tool.tagline}`}
      onPress={() => void openTool(app, tool)}
      style={styles.guidedTile}
    >
      <Row gap="lg">
        {!hasLargeText && <Icon icon={tool.icon} color="onHero" size={28} />}
        <Column gap="none" isFlexible>
          <Text variant="heading" color="onHero">
            {tool.title}
          </Text>
          <Text variant="caption" color="onHero">
            {tool.tagline}
          </Text>
        </Column>
        <Icon icon="arrow-right" color="onHero" />
      </Row>
    </Touchable>
  );
}

export function ToolGroupSection({ group }: { group: ToolGroup }): ReactElement {
  const { width, fontScale, hasLargeText } = useWindowLayout();
  const fittingCount = Math.floor(width / (MIN_TILE_WIDTH * Math.max(1, fontScale)));
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(1, fittingCount));
  const tools = TOOLS.filter((tool) => tool.group === group);
  const guidedChecks = tools.filter((tool) => tool.premiumSteps !== undefined);
  const plainTools = tools.filter((tool) => tool.premiumSteps === undefined);
  // Even rows whose tiles stretch leave no hole: five tiles in four columns become three and two.
  const rowCount = Math.ceil(plainTools.length / columnCount);
  const rows = splitIntoChunks(plainTools, Math.ceil(plainTools.length / rowCount));
  return (
    <Section title={GROUP_TITLES[group]}>
      {guidedChecks.map((tool) => (
        <GuidedCheckTile key={tool.id} tool={tool} />
      ))}
      {rows.map((row, rowIndex) => (
        <Row key={rowIndex} align="stretch">
          {row.map((tool) => (
            <ToolTile key={tool.id} tool={tool} isHorizontal={row.length === 1 && !hasLargeText} />
          ))}
        </Row>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: {
    flex: 1,
    gap: theme.space.md,
    padding: theme.space.lg,
    paddingRight: theme.space.sm,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
  },
  horizontalTile: { flexDirection: 'row' },
  tileBody: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: theme.space.sm,
  },
  guidedTile: {
    padding: theme.space.lg,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.hero,
  },
}));
