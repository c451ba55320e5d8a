import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/common/BrandMark';
import { SHARE_CARD_COLORS } from '@/constants/shareCardColors';

import { CardText } from './CardText';

const MAX_LARGE_SIGNATURE_LENGTH = 22;

interface CardFooterProps {
  brandingText: string;
}

/** The user's text, and the app's name. */
export function CardFooter({ brandingText }: CardFooterProps): ReactElement {
  return (
    <View style={styles.footer}>
      <Signature text={brandingText} />
      <Wordmark />
    </View>
  );
}

export function Signature({ text }: { text: string }): ReactElement {
  const size = text.length > MAX_LARGE_SIGNATURE_LENGTH ? 15 : 18;
  return (
    <CardText variant="signature" size={size} numberOfLines={2} style={styles.signature}>
      {text}
    </CardText>
  );
}

export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.wordmark}>
      <BrandMark size={18} />
      <CardText variant="caption" size={12}>
        {t('common.appName')}
      </CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 16,
    paddingTop: 16,
    borderTopWidth: 1,
    borderColor: SHARE_CARD_COLORS.rule,
  },
  signature: { flexShrink: 1 },
  wordmark: { height: 22, flexDirection: 'row', alignItems: 'center', gap: 8 },
});
