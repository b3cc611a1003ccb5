import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnistyles } from 'react-native-unistyles';
import { Icon } from '../../ui/icon';
import type { IconName } from '../../ui/icon-set';

const TAB_BAR_HEIGHT = 60;

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Home', icon: 'house' },
  { name: 'history', title: 'History', icon: 'clock' },
  { name: 'favourites', title: 'Favourites', icon: 'star' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
];

export function TabNavigator(): ReactElement {
  const { colors, space } = useUnistyles().theme;
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: space.xs },
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
        // Four labels cannot grow in a phone's width. iOS enlarges one on a long press instead.
        tabBarAllowFontScaling: false,
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} color={focused ? 'accent' : 'muted'} size={22} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
