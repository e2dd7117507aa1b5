import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { common } from '@/locales/en/common';
import { colors, radius, sizes, space } from '@/styles/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { InTabsContext } from './InTabsContext';

interface RoleTabsProps {
  tabs: { route: string; label: keyof typeof common.tabs; icon: IconName }[];
}

export function RoleTabs({ tabs }: RoleTabsProps): ReactElement {
  return (
    <InTabsContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(bar) => <TabBar {...bar} tabs={tabs} />}
      >
        {tabs.map(({ route }) => (
          <Tabs.Screen key={route} name={route} />
        ))}
      </Tabs>
    </InTabsContext>
  );
}

/** The stock bar gives each tab the same width, which clips the longer labels. */
function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: RoleTabsProps & BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ route, label, icon }) => {
          const isOpen = state.routes[state.index]?.name === route;
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={isOpen}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <View style={[styles.icon, isOpen && styles.open]}>
                <Icon
                  name={icon}
                  color={isOpen ? colors.onAction : colors.quiet}
                />
              </View>
              <Text
                variant="caption"
                center
                maxFontSizeMultiplier={1.1}
                color={isOpen ? colors.action : colors.quiet}
              >
                {t(`common.tabs.${label}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tabs: {
    width: '100%',
    maxWidth: sizes.page,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  icon: {
    width: sizes.target,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  open: { backgroundColor: colors.action },
});
