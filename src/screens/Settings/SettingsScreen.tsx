import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import Route from 'lucide-react-native/icons/route';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SettingsRow } from '@/components/common/SettingsRow';
import { TabScreen } from '@/components/common/TabScreen';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { joinDetails } from '@/i18n/formatters';
import { useSettingsStore } from '@/stores/settingsStore';

import { AccountRow } from './components/AccountRow';
import { LanguageRow } from './components/LanguageRow';
import { UnitsRow } from './components/UnitsRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const brandingText = useSettingsStore((settings) => settings.brandingText);
  const version = Constants.expoConfig?.version;
  return (
    <TabScreen title={t('common.tabs.settings')}>
      <ListCard>
        <AccountRow />
      </ListCard>
      <SectionHeader title={t('settings.preferencesSection')} />
      <ListCard>
        <LanguageRow />
        <UnitsRow />
      </ListCard>
      <SectionHeader title={t('settings.librarySection')} />
      <ListCard>
        <SettingsRow
          icon={Route}
          label={t('settings.tracks')}
          description={t('settings.tracksDescription')}
          onPress={() => navigation.navigate('Tracks')}
        />
        <SettingsRow
          icon={Palette}
          label={t('settings.branding')}
          description={brandingText || t('settings.brandingDescription')}
          onPress={() => navigation.navigate('Branding')}
        />
      </ListCard>
      <Text variant="footnote" color="secondaryText" align="center" style={styles.version}>
        {joinDetails([t('common.appName'), t('settings.version', { version })])}
      </Text>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ version: { marginTop: SPACING.md } });
