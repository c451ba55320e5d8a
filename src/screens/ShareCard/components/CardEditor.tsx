import { useNavigation } from '@react-navigation/native';
import Palette from 'lucide-react-native/icons/palette';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SettingsRow } from '@/components/common/SettingsRow';
import {
  CARD_FORMATS,
  CARD_HEIGHT_RATIOS,
  CARD_WIDTH_PT,
  CARD_WIDTH_PX,
  type CardFormat,
} from '@/components/shareCard/cardFormats';
import { CardFrame } from '@/components/shareCard/CardFrame';
import type { NameTrackRow } from '@/components/sharing/useNameTrackRow';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useBranding } from '@/hooks/useBranding';
import { joinDetails } from '@/i18n/formatters';

import type { CardContent } from '../cardContent';
import { CARD_LAYOUTS } from './cardLayouts';
import type { Route } from './CardRoute';

interface CardEditorProps {
  content: CardContent;
  route: Route;
  nameTrackRow: NameTrackRow | null;
}

export function CardEditor({ content, route, nameTrackRow }: CardEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { viewCapture, shareSheet } = useAppRuntime().adapters;
  const branding = useBranding();
  const cardRef = useRef<View>(null);
  const [format, setFormat] = useState<CardFormat>('post');
  const Layout = CARD_LAYOUTS[format];
  const heightRatio = CARD_HEIGHT_RATIOS[format];

  const sharing = useAction(async (_, card: View) => {
    const size = { widthPx: CARD_WIDTH_PX, heightPx: Math.round(CARD_WIDTH_PX * heightRatio) };
    await shareSheet.shareFile({
      uri: await viewCapture.captureView(card, size),
      mimeType: 'image/png',
    });
  });

  const statTexts = [content.headlineStat, ...content.stats].map(({ label, value, unit = '' }) =>
    `${label} ${value} ${unit}`.trim(),
  );

  return (
    <View style={styles.editor}>
      <SegmentedControl
        label={t('shareCard.formatSelector')}
        options={CARD_FORMATS.map((value) => ({ value, label: t(`shareCard.format.${value}`) }))}
        value={format}
        onChange={setFormat}
      />
      <CardFrame
        cardRef={cardRef}
        heightPt={CARD_WIDTH_PT * heightRatio}
        accessibilityLabel={t('shareCard.previewLabel', {
          summary: joinDetails([content.title, content.detail, ...statTexts]),
        })}
        style={styles.preview}
      >
        <Layout content={content} route={route} branding={branding} />
      </CardFrame>
      <ListCard>
        {nameTrackRow && <SettingsRow {...nameTrackRow} />}
        <SettingsRow
          icon={Palette}
          label={t('branding.title')}
          description={branding.text || (branding.logo ? undefined : t('shareCard.addBranding'))}
          onPress={() => navigation.navigate('Branding')}
        />
      </ListCard>
      <Button
        icon={Share}
        label={t('shareCard.share')}
        isDisabled={branding.isLogoLoading}
        isLoading={sharing.isPending}
        onPress={() => cardRef.current && sharing.mutate(cardRef.current)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {
    flex: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  preview: { flex: 1 },
});
