import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../../ui/icon';
import type { IconName } from '../../ui/icon-set';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

/** Four labels fit a phone's width up to this scale. iOS enlarges one further on a long press. */
const MAX_LABEL_SCALE = 1.2;

/** VoiceOver has no tab trait. It reads the buttons in a tab bar as "tab, 1 of 4". */
const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Home', icon: 'house' },
  { name: 'history', title: 'History', icon: 'clock' },
  { name: 'favourites', title: 'Favourites', icon: 'star' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
];

function TabBar({ state, navigateToTab }: BottomTabBarProps): ReactElement {
  return (
    <View role="navigation" style={styles.bar}>
      <View {...TAB_LIST_PROPS} collapsable={false} style={styles.tabs}>
        {TABS.map(({ name, title, icon }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          const isSelected = route === state.routes[state.index];
          const color = isSelected ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              label={title}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={() => route && navigateToTab(route.key)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon icon={icon} color={color} />
              </View>
              <Text
                variant="label"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  bar: {
    alignItems: 'center',
    paddingBottom: runtime.insets.bottom,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: 560 },
  tab: { flex: 1, alignItems: 'center', paddingTop: theme.space.sm, paddingBottom: theme.space.xs },
  indicator: {
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.surface,
  },
  selectedIndicator: { backgroundColor: theme.colors.accentSoft },
}));
