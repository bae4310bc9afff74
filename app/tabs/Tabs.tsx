import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/Icon';
import { capitals, colors, fontSize, SMALL_LINE, stroke, TOUCH_TARGET, trackingOf } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';
import { useCompact } from '@/hooks/useCompact';
import { lightBuzz } from '@/lib/platform/haptics';

import type { TabRoutes } from '../routes';
import { PatientsScreen } from './PatientsScreen';
import { SettingsScreen } from './SettingsScreen';
import { SyncScreen } from './SyncScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, IconName> = { Patients: 'people', Sync: 'sync', Settings: 'settings' };

export function Tabs(): ReactNode {
  const t = useWords();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const compact = useCompact();
  const height = TOUCH_TARGET + (compact ? stroke.thick : SMALL_LINE * fontScale) + insets.bottom;

  const optionsFor = ({ name, params }: RouteProp<TabRoutes>): BottomTabNavigationOptions => ({
    headerShown: false,
    title: t(`tabs.${name}`),
    tabBarAccessibilityLabel: t(`tabs.${name}`),
    tabBarIcon: ({ color }) => <Icon name={ICONS[name]} size={28} color={String(color)} />,
    tabBarActiveTintColor: colors.primary,
    tabBarActiveBackgroundColor: colors.blueTint,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarLabelPosition: compact ? 'beside-icon' : 'below-icon',
    // A low window keeps the words, which wouldn't fit beside the icons.
    tabBarIconStyle: compact && styles.hidden,
    tabBarLabelStyle: [styles.label, trackingOf(t(`tabs.${name}`))],
    tabBarStyle: [styles.bar, { height }, params?.hidesTabs && styles.hidden],
  });

  return (
    <Tab.Navigator screenOptions={({ route }) => optionsFor(route)} screenListeners={{ tabPress: lightBuzz }}>
      <Tab.Screen name="Patients" component={PatientsScreen} />
      <Tab.Screen name="Sync" component={SyncScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: stroke.thick, borderTopColor: colors.outline },
  hidden: { display: 'none' },
  // The same typeface as all other text. In a browser the navigator would choose a wider one.
  label: { ...capitals, fontFamily: 'System', fontSize: fontSize.sm, marginStart: 0, marginEnd: 0 },
});
