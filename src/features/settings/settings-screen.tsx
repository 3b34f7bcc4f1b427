import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SETTING_OPTIONS } from '@/domain/settings';
import { ExactAlarmRow } from '@/features/cpr/exact-alarm-row';
import { usePreferences } from '@/features/shell/app-storage';
import { StorageBanner } from '@/features/shell/storage-banner';
import { Card, CardList } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { TabTitle } from '@/ui/screen-header';
import { SectionLabel } from '@/ui/section-label';
import { SwitchRow } from '@/ui/switch-row';

import { ChoiceRow } from './choice-row';
import { ClearHistoryRow } from './clear-history-row';

const THEME_ICONS = { system: Smartphone, light: Sun, dark: Moon };

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const settings = usePreferences((preferences) => preferences.settings);
  const changeSetting = usePreferences((preferences) => preferences.changeSetting);
  return (
    <Screen isTab>
      <TabTitle>{t('title')}</TabTitle>
      <ScreenScrollView>
        <StorageBanner />
        <SectionLabel className="mt-1">{t('sections.calculations')}</SectionLabel>
        <CardList>
          <ChoiceRow
            label={t('units.label')}
            caption={t(`units.captions.${settings.units}`)}
            segments={SETTING_OPTIONS.units.map((value) => ({ value, label: t(`units.${value}`) }))}
            selectedValue={settings.units}
            onSelect={(units) => changeSetting('units', units)}
          />
          <ChoiceRow
            label={t('gfr.label')}
            caption={t('gfr.caption')}
            segments={SETTING_OPTIONS.gfrDefault.map((value) => ({
              value,
              label: t(`gfr.${value}`),
            }))}
            selectedValue={settings.gfrDefault}
            onSelect={(toolId) => changeSetting('gfrDefault', toolId)}
          />
        </CardList>

        <SectionLabel className="mt-1">{t('sections.device')}</SectionLabel>
        <CardList>
          <ChoiceRow
            label={t('theme.label')}
            segments={SETTING_OPTIONS.theme.map((value) => ({
              value,
              label: t(`theme.${value}`),
              marker: (
                <Icon
                  glyph={THEME_ICONS[value]}
                  size={16}
                  color={value === settings.theme ? 'primary' : 'muted'}
                />
              ),
            }))}
            selectedValue={settings.theme}
            onSelect={(theme) => changeSetting('theme', theme)}
          />
          <SwitchRow
            label={t('haptics.label')}
            caption={t('haptics.caption')}
            isOn={settings.haptics}
            onChange={(isOn) => changeSetting('haptics', isOn)}
          />
        </CardList>
        <ExactAlarmRow />

        <SectionLabel className="mt-1">{t('sections.privacy')}</SectionLabel>
        <Card>
          <SwitchRow
            label={t('analytics.label')}
            caption={t('analytics.caption')}
            isOn={settings.analytics}
            onChange={(isOn) => changeSetting('analytics', isOn)}
          />
        </Card>
        <CardList>
          <ClearHistoryRow />
          <ListRow
            icon={Info}
            title={t('about.rowTitle')}
            subtitle={t('about.rowCaption')}
            onPress={() => router.navigate('/about')}
          />
        </CardList>
      </ScreenScrollView>
    </Screen>
  );
}
