import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { AnyTool } from '../../runs/tool';
import { TOOLS } from '../../tools/registry';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

/** What Premium unlocks. `lockedTool` is the tool whose daily limit opened the Paywall. */
export function PremiumHero({ lockedTool }: { lockedTool: AnyTool | undefined }): ReactElement {
  return (
    <Column style={styles.hero}>
      <Text variant="figure" color="onHero">
        Every tool, without limits
      </Text>
      <Text color="onHero">
        {lockedTool
          ? `You have used today’s free run of ${lockedTool.title}. It comes back at midnight, or Premium lifts the limit on all of these:`
          : 'Each of these is free once a day. Premium lifts the limit on all of them:'}
      </Text>
      <View style={styles.tools}>
        {TOOLS.filter((tool) => tool.isPremium).map((tool) => (
          <Row key={tool.id} style={styles.tool}>
            <Icon isInline icon={tool.icon} color="onHero" size={18} />
            <Text variant="label" color="onHero">
              {tool.title}
            </Text>
          </Row>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  hero: {
    padding: theme.space.lg,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.hero,
  },
  tools: { flexDirection: 'row', flexWrap: 'wrap', rowGap: theme.space.sm },
  tool: { minWidth: '50%' },
}));
