import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '../components/controls/Touchable';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { createThemedStyles } from '../theme/ThemeProvider';
import { border, maxFontScale, size, spacing } from '../theme/tokens';
import { AddButton } from './AddButton';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, { active: IconName; inactive: IconName }> = {
  Today: { active: 'checkbox-marked', inactive: 'checkbox-marked-outline' },
  Tanks: { active: 'fishbowl', inactive: 'fishbowl-outline' },
  History: { active: 'clock', inactive: 'clock-outline' },
  Settings: { active: 'cog', inactive: 'cog-outline' },
};

/** VoiceOver has no tab trait, so iOS gets buttons, as in React Navigation's own bar. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const activeRoute = state.routes[state.index];
  const screenStyle = descriptors[activeRoute?.key ?? '']?.options
    .tabBarStyle as StyleProp<ViewStyle>;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }, screenStyle]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route) => {
          const isActive = route === activeRoute;
          const icons = TAB_ICONS[route.name as keyof TabParams];
          const color = isActive ? 'title' : 'textTertiary';
          const selectTab = (): void => {
            // `useScrollToTop` listens for this event on the active tab.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isActive) navigation.navigate(route.name);
          };
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isActive}
              aria-label={route.name}
              onPress={selectTab}
              style={styles.tab}
            >
              <Icon name={isActive ? icons.active : icons.inactive} size="lg" color={color} />
              <Text
                variant={isActive ? 'tabActive' : 'tab'}
                color={color}
                maxFontSizeMultiplier={maxFontScale.display}
              >
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <AddButton tabName={activeRoute?.name as keyof TabParams} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xsm,
    paddingLeft: spacing.xsm,
    paddingRight: spacing.smd,
    borderTopWidth: border.thin,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: size.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
}));
