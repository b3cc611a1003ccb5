import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { formatMs, MISSING_VALUE } from '../text/numbers';
import { rateLatency, type Tone } from '../text/tone';
import { Badge } from './badge';
import { Button } from './button';
import { Column, Row } from './layout';
import { MenuSheet, type MenuItem } from './menu-sheet';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';
import { useValueActions } from './value-actions';

type ValueTouchableProps = Pick<TouchableProps, 'label' | 'style' | 'children'> & { value: string };

/** Copies `value` when its children are tapped. */
export function CopyTouchable({ value, ...props }: ValueTouchableProps): ReactElement {
  const { copyText } = useValueActions();
  return (
    <Touchable {...props} accessibilityHint="Copies the value" onPress={() => copyText(value)} />
  );
}

/** Offers to copy the host in `value`, or open it in another tool, when its children are tapped. */
export function HostTouchable({ value, ...props }: ValueTouchableProps): ReactElement {
  const { copyText, listHostActions } = useValueActions();
  const [menu, setMenu] = useState<{ host: string; items: MenuItem[]; isOpen: boolean } | null>(
    null,
  );

  function openMenu(): void {
    const copyItem: MenuItem = { label: 'Copy', icon: 'copy', onPress: () => copyText(value) };
    setMenu({ host: value, items: [copyItem, ...listHostActions(value)], isOpen: true });
  }

  return (
    <>
      <Touchable
        {...props}
        accessibilityHint="Copies it or opens it in another tool"
        onPress={openMenu}
      />
      {menu && (
        <MenuSheet
          title={menu.host}
          items={menu.items}
          isOpen={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
}

interface ValueRowProps {
  label: string;
  value: string | null;
  /** `host` opens the host menu. The others copy. */
  kind?: 'text' | 'mono' | 'host';
  /** A badge that rates the value. */
  rating?: { tone: Tone; label: string };
}

/** A label and its value, side by side or, when they do not fit, on two lines. */
export const ValueRow = memo(function ValueRow({
  label,
  value,
  kind = 'text',
  rating,
}: ValueRowProps): ReactElement {
  const content = (
    <>
      <Text color="muted">{label}</Text>
      <Row isWrapping>
        <Text
          variant={kind === 'text' ? 'body' : 'mono'}
          color={kind === 'host' && value !== null ? 'accent' : 'text'}
        >
          {value ?? MISSING_VALUE}
        </Text>
        {rating && <Badge {...rating} />}
      </Row>
    </>
  );
  if (value === null)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  const RowTouchable = kind === 'host' ? HostTouchable : CopyTouchable;
  const spokenValue = rating ? `${value}, ${rating.label}` : value;
  return (
    <RowTouchable value={value} label={`${label}: ${spokenValue}`} style={styles.row}>
      {content}
    </RowTouchable>
  );
});

/** A measured delay with its rating. Null is a missing value. */
export function LatencyRow({
  label,
  latencyMs,
}: {
  label: string;
  latencyMs: number | null;
}): ReactElement {
  if (latencyMs === null) return <ValueRow label={label} value={null} />;
  return <ValueRow label={label} value={formatMs(latencyMs)} rating={rateLatency(latencyMs)} />;
}

/** Raw multi-line text with a Copy button. */
export function CodeBlock({ text }: { text: string }): ReactElement {
  const { copyText } = useValueActions();
  return (
    <Column gap="sm">
      <View style={styles.code}>
        <Text variant="monoSmall" selectable>
          {text}
        </Text>
      </View>
      <Button label="Copy text" icon="copy" variant="secondary" onPress={() => copyText(text)} />
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.space.lg,
    paddingVertical: theme.space.md,
  },
  code: {
    padding: theme.space.md,
    borderRadius: theme.radius.field,
    backgroundColor: theme.colors.surfaceMuted,
  },
}));
