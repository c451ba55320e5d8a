import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import Router from 'lucide-react-native/icons/router';
import Settings from 'lucide-react-native/icons/settings';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RecordingBanner } from '@/components/banners/RecordingBanner';
import { SendBanner } from '@/components/banners/SendBanner';
import { SyncBanner } from '@/components/banners/SyncBanner';
import { DarkTheme } from '@/components/common/DarkTheme';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/constants/layout';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { createStyleHook, useTheme } from '@/hooks/useTheme';

const TABS = [
  { routeName: 'Garage', labelKey: 'common.tabs.garage', Icon: Warehouse },
  { routeName: 'Sessions', labelKey: 'common.tabs.sessions', Icon: Flag },
  { routeName: 'Live', labelKey: 'common.tabs.live', Icon: Gauge },
  { routeName: 'Device', labelKey: 'common.tabs.device', Icon: Router },
  { routeName: 'Settings', labelKey: 'common.tabs.settings', Icon: Settings },
] as const;

/** The tabs, under the banners of whatever runs on another tab. */
export function TabBar(props: BottomTabBarProps): ReactElement | null {
  const isLandscape = useIsLandscape();
  const activeRouteName = props.state.routeNames[props.state.index];

  if (activeRouteName === 'Live') {
    // In landscape the readouts take the whole screen.
    return (
      <DarkTheme>
        <FocusedLightStatusBar />
        {!isLandscape && <TabButtons {...props} />}
      </DarkTheme>
    );
  }
  return (
    <View>
      <RecordingBanner />
      {activeRouteName !== 'Device' && <SyncBanner />}
      <SendBanner />
      <TabButtons {...props} />
    </View>
  );
}

function FocusedLightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

function TabButtons({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          isSelected={state.routeNames[state.index] === tab.routeName}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  navigation: BottomTabBarProps['navigation'];
}

/** Memoised, because the bar renders again at every navigation. */
const TabButton = memo(function TabButton({
  tab: { routeName, labelKey, Icon },
  isSelected,
  navigation,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => navigation.navigate(routeName)}
      style={styles.tab}
    >
      <Icon size={22} strokeWidth={isSelected ? 2.2 : 1.8} color={colors[color]} />
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {t(labelKey)}
      </Text>
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  // A label wider than its share takes the room from the other tabs.
  tab: {
    flexGrow: 1,
    minWidth: '18%',
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { fontSize: 10.5, lineHeight: 14 },
}));
