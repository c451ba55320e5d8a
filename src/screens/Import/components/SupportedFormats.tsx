import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { IMPORT_FORMATS } from '@/formats/import/dialects';
import { MAX_IMPORT_SIZE_MB } from '@/formats/import/importError';

export function SupportedFormats(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader
        title={t('import.supportedFormats')}
        detail={t('import.sizeLimit', { sizeMb: MAX_IMPORT_SIZE_MB })}
      />
      <ListCard>
        {IMPORT_FORMATS.map((format) => (
          <View key={format} accessible style={styles.row}>
            <Text variant="bodyMedium">{t(`import.format.${format}.name`)}</Text>
            <Text variant="footnote" color="secondaryText">
              {t(`import.format.${format}.description`)}
            </Text>
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
