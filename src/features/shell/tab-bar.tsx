import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { TAB_BUTTON_OVERLAP, useBottomPadding } from '@/ui/screen';
import { Text } from '@/ui/text';
import type { ColorName } from '@/ui/tokens';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.tools', icon: LayoutGrid },
  { routeName: 'lookups', labelKey: 'tabs.lookups', icon: Search },
  { routeName: 'saved', labelKey: 'tabs.saved', icon: Bookmark },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: Settings },
] as const;

const styles = StyleSheet.create({
  bar: { marginTop: -TAB_BUTTON_OVERLAP, pointerEvents: 'box-none' },
  belowOverlap: { marginTop: TAB_BUTTON_OVERLAP },
});

function TabLabel({ color, children }: { color: ColorName; children: string }): ReactNode {
  return (
    <Text
      size="label"
      font="strong"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      className="tracking-[-0.4px]"
    >
      {children}
    </Text>
  );
}

function CprButton(): ReactNode {
  const { t } = useTranslation('cpr');
  return (
    <Pressable
      role="tab"
      aria-selected={false}
      onPress={() => router.navigate('/cpr')}
      className="items-center justify-between active:opacity-80"
    >
      <View className="h-[54px] w-[54px] items-center justify-center rounded-full border-4 border-tab-bar bg-white">
        <Icon glyph={HeartPulse} size={26} color="tabBar" />
      </View>
      <TabLabel color="tabBarInactive">{t('shortTitle')}</TabLabel>
    </Pressable>
  );
}

/**
 * The bar's top band overlaps the screen, so that the raised button lies inside its parent's
 * bounds. The band is transparent and passes other touches through.
 */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const activeRouteName = state.routes[state.index]?.name;
  const tabs = TABS.map(({ routeName, labelKey, icon }) => {
    const isActive = routeName === activeRouteName;
    const color = isActive ? 'white' : 'tabBarInactive';
    return (
      <Pressable
        key={routeName}
        role="tab"
        aria-selected={isActive}
        onPress={() => navigation.navigate(routeName)}
        className="grow items-center gap-0.5 pt-2 active:opacity-60"
      >
        <View
          className={`h-7 w-12 items-center justify-center overflow-hidden rounded-field ${isActive ? 'bg-white-overlay' : ''}`}
        >
          <Icon glyph={icon} color={color} />
        </View>
        <TabLabel color={color}>{t(labelKey)}</TabLabel>
      </Pressable>
    );
  });

  return (
    <View
      role="tablist"
      className="flex-row px-1"
      style={[styles.bar, { paddingBottom: useBottomPadding() }]}
    >
      <View className="absolute inset-0 rounded-t-result bg-tab-bar" style={styles.belowOverlap} />
      <View className="flex-1 flex-row" style={styles.belowOverlap}>
        {tabs.slice(0, 2)}
      </View>
      <CprButton />
      <View className="flex-1 flex-row" style={styles.belowOverlap}>
        {tabs.slice(2)}
      </View>
    </View>
  );
}
