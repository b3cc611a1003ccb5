import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ADDRESS_BITS, getIpFamily } from '../../net/address';
import type { Subnet } from '../../net/subnet';
import { formatCount } from '../../text/numbers';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { listBitGroups, type BitGroup } from './bit-groups';

/** A digit must stay inside its cell, which is a sixteenth of the card's width. */
const MAX_DIGIT_SCALE = 1.3;

function BitGroupCells({
  group,
  hasDigits,
}: {
  group: BitGroup;
  hasDigits: boolean;
}): ReactElement {
  return (
    <View style={styles.group}>
      <Text variant="mono">{group.label}</Text>
      <View style={styles.cells}>
        {group.bits.map(({ digit, isNetwork }, index) => (
          <View key={index} style={[styles.cell, isNetwork ? styles.network : styles.host]}>
            {hasDigits && (
              <Text
                variant="monoSmall"
                color={isNetwork ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={MAX_DIGIT_SCALE}
              >
                {digit}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

/** Draws each bit of the address as a cell: filled for the network, outlined for the host. */
export function BitPicture({ subnet }: { subnet: Subnet }): ReactElement {
  const family = getIpFamily(subnet.ip);
  const networkLabel = formatCount(subnet.prefixLength, 'network bit');
  const hostLabel = formatCount(ADDRESS_BITS[family] - subnet.prefixLength, 'host bit');
  return (
    <Column accessible role="img" aria-label={`${networkLabel}, then ${hostLabel}`}>
      <Row isWrapping>
        {listBitGroups(subnet).map((group, index) => (
          <BitGroupCells key={index} group={group} hasDigits={family === 4} />
        ))}
      </Row>
      <Row gap="lg" isWrapping>
        <Row>
          <View style={[styles.swatch, styles.network]} />
          <Text variant="caption" color="muted">
            {networkLabel}
          </Text>
        </Row>
        <Row>
          <View style={[styles.swatch, styles.host]} />
          <Text variant="caption" color="muted">
            {hostLabel}
          </Text>
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: { flexBasis: '45%', flexGrow: 1, gap: theme.space.xs },
  cells: { flexDirection: 'row', gap: 2 },
  cell: {
    flex: 1,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 4,
  },
  swatch: { width: 12, height: 12, borderWidth: 1, borderRadius: 4 },
  network: { borderColor: theme.colors.accent, backgroundColor: theme.colors.accent },
  host: { borderColor: theme.colors.borderStrong, backgroundColor: theme.colors.surfaceMuted },
}));
