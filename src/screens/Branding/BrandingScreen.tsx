import Contrast from 'lucide-react-native/icons/contrast';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SettingsRow } from '@/components/common/SettingsRow';
import { StackScreen } from '@/components/common/StackScreen';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { useBranding } from '@/hooks/useBranding';
import { useTheme } from '@/hooks/useTheme';
import { MAX_BRANDING_TEXT_LENGTH, updateSettings, useSettingsStore } from '@/stores/settingsStore';

import { BrandingPreview } from './components/BrandingPreview';
import { useLogoActions } from './hooks/useLogoActions';

export function BrandingScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const branding = useBranding();
  const text = useSettingsStore((settings) => settings.brandingText);
  const logo = useSettingsStore((settings) => settings.brandingLogo);
  const { isPicking, pickLogo, removeLogo } = useLogoActions();

  return (
    <StackScreen title={t('branding.title')}>
      <BrandingPreview branding={branding} />
      <Text variant="footnote" color="secondaryText">
        {t('branding.explanation')}
      </Text>
      <TextField
        label={t('branding.text')}
        placeholder={t('branding.textPlaceholder')}
        hint={t('branding.textLength', {
          length: text.length,
          maxLength: MAX_BRANDING_TEXT_LENGTH,
        })}
        maxLength={MAX_BRANDING_TEXT_LENGTH}
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        onChangeText={(newText) =>
          updateSettings({ brandingText: newText.slice(0, MAX_BRANDING_TEXT_LENGTH) })
        }
      />
      <SectionHeader title={t('branding.logo')} />
      <ListCard>
        <SettingsRow
          icon={ImagePlus}
          label={logo ? t('branding.replaceLogo') : t('branding.chooseLogo')}
          description={t('branding.logoHint')}
          isDisabled={isPicking}
          onPress={pickLogo}
        />
        {logo && (
          <SettingsRow
            icon={Contrast}
            label={t('branding.whiteBackground')}
            description={t('branding.whiteBackgroundHint')}
            accessory={
              <Switch
                aria-label={t('branding.whiteBackground')}
                trackColor={{ true: colors.accentFill, false: colors.secondaryText }}
                thumbColor={colors.onFill}
                value={logo.hasWhiteBackground}
                onValueChange={(hasWhiteBackground) =>
                  updateSettings({ brandingLogo: { ...logo, hasWhiteBackground } })
                }
              />
            }
          />
        )}
        {logo && (
          <SettingsRow
            isDestructive
            icon={Trash}
            label={t('branding.removeLogo')}
            hasChevron={false}
            onPress={removeLogo}
          />
        )}
      </ListCard>
    </StackScreen>
  );
}
