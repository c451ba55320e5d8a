import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DisplayedLogo } from '@/hooks/useBranding';

import { CardLogo } from './CardLogo';
import { CardText } from './CardText';

/** A longer title is set smaller, so that 40 characters fit on two lines beside a wide logo. */
const TITLE_SIZES = [
  { maxLength: 14, size: 36 },
  { maxLength: 24, size: 30 },
  { maxLength: Infinity, size: 23 },
];

interface CardHeaderProps {
  title: string;
  detail: string;
  logo: DisplayedLogo | null;
}

export function CardHeader({ title, detail, logo }: CardHeaderProps): ReactElement {
  const { size } = TITLE_SIZES.find(({ maxLength }) => title.length <= maxLength)!;
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <CardText variant="title" size={size} numberOfLines={2}>
          {title}
        </CardText>
        <CardText variant="detail" numberOfLines={2}>
          {detail}
        </CardText>
      </View>
      {logo && <CardLogo logo={logo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 16 },
  texts: { flex: 1, gap: 4 },
});
