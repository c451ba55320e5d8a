import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/common/BrandMark';
import { Button } from '@/components/common/Button';
import { DarkTheme } from '@/components/common/DarkTheme';
import { Text } from '@/components/common/Text';
import { DARK_COLORS } from '@/constants/colors';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useAccount } from '@/hooks/useAccount';
import { markWelcomeSeen } from '@/stores/settingsStore';
import type { RootScreenProps } from '@/types/navigation';

import { ExampleTip } from './components/ExampleTip';
import { HairpinIllustration } from './components/HairpinIllustration';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isSignedIn = useAccount() !== null;

  // The user is signed in from the code on, and may go back or quit before choosing a handle.
  useEffect(() => {
    if (isFocused && isSignedIn) markWelcomeSeen();
  }, [isFocused, isSignedIn]);

  return (
    <DarkTheme>
      {isFocused && <StatusBar style="light" />}
      <SafeAreaView style={styles.screen}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            <BrandMark size={28} />
            <Text variant="title">{t('common.appName')}</Text>
          </View>
          <View aria-hidden style={styles.illustration}>
            <View style={styles.drawing}>
              <HairpinIllustration />
            </View>
            <ExampleTip />
          </View>
          <View style={styles.texts}>
            <Text role="heading" variant="largeTitle">
              {t('account.welcome.headline')}
            </Text>
            <Text color="neutral">{t('account.welcome.message')}</Text>
          </View>
        </ScrollView>
        <View style={styles.actions}>
          <Button label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />
          <Button
            variant="secondary"
            label={t('account.welcome.continueWithout')}
            onPress={markWelcomeSeen}
          />
          <Text variant="footnote" color="secondaryText" align="center">
            {t('account.welcome.accountNote')}
          </Text>
        </View>
      </SafeAreaView>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
  content: { flexGrow: 1 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SCREEN_MARGIN },
  illustration: { flexGrow: 1 },
  drawing: { flexGrow: 1, minHeight: 160, marginTop: -SPACING.md, marginBottom: -SPACING.xl },
  texts: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  actions: { gap: SPACING.md, padding: SCREEN_MARGIN },
});
