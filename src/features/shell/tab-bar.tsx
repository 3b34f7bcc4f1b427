import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { useBottomPadding } from '@/ui/screen';
import { Text } from '@/ui/text';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.tools', icon: LayoutGrid },
  { routeName: 'lookups', labelKey: 'tabs.lookups', icon: Search },
  { routeName: 'saved', labelKey: 'tabs.saved', icon: Bookmark },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: Settings },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const activeRouteName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      className="flex-row rounded-t-result bg-tab-bar px-1"
      style={{ paddingBottom: useBottomPadding() }}
    >
      {TABS.filter(({ routeName }) => state.routeNames.includes(routeName)).map(
        ({ routeName, labelKey, icon }) => {
          const isActive = routeName === activeRouteName;
          const color = isActive ? 'white' : 'tabBarInactive';
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(routeName)}
              className="flex-1 items-center gap-0.5 pt-2 active:opacity-60"
            >
              <View
                className={`h-7 w-12 items-center justify-center overflow-hidden rounded-field ${isActive ? 'bg-[#FFFFFF29]' : ''}`}
              >
                <Icon glyph={icon} color={color} />
              </View>
              <Text
                size="label"
                font="strong"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                className="tracking-[-0.4px]"
              >
                {t(labelKey)}
              </Text>
            </Pressable>
          );
        },
      )}
    </View>
  );
}
