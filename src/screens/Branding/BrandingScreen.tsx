import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SettingsRow } from '@/components/common/SettingsRow';
import { StackScreen } from '@/components/common/StackScreen';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { useBranding } from '@/hooks/useBranding';
import { MAX_BRANDING_TEXT_LENGTH, updateSettings, useSettingsStore } from '@/stores/settingsStore';

import { BrandingPreview } from './components/BrandingPreview';
import { useLogoActions } from './hooks/useLogoActions';

const LOGO_BACKGROUNDS = ['none', 'white'] as const;

export function BrandingScreen(): ReactElement {
  const { t } = useTranslation();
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
            isDestructive
            icon={Trash}
            label={t('branding.removeLogo')}
            hasChevron={false}
            onPress={removeLogo}
          />
        )}
      </ListCard>
      {logo && (
        <>
          <SectionHeader
            title={t('branding.background.title')}
            detail={t('branding.background.hint')}
          />
          <SegmentedControl
            label={t('branding.background.title')}
            options={LOGO_BACKGROUNDS.map((value) => ({
              value,
              label: t(`branding.background.${value}`),
            }))}
            value={logo.hasWhiteBackground ? 'white' : 'none'}
            onChange={(value) =>
              updateSettings({ brandingLogo: { ...logo, hasWhiteBackground: value === 'white' } })
            }
          />
        </>
      )}
    </StackScreen>
  );
}
