import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { SectionHeader } from '@/components/common/SectionHeader';
import { StackScreen } from '@/components/common/StackScreen';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import type { Vehicle } from '@/types/vehicle';

import { useVehicleForm } from '../hooks/useVehicleForm';
import { VehicleTypeSelector } from './VehicleTypeSelector';

interface VehicleEditorProps {
  /** Null for a new vehicle. */
  vehicle: Vehicle | null;
}

export function VehicleEditor({ vehicle }: VehicleEditorProps): ReactElement {
  const { t } = useTranslation();
  const { weightUnit } = useFormatters();
  const form = useVehicleForm(vehicle);
  const { getFieldProps } = form;
  return (
    <StackScreen
      title={t(vehicle ? 'garage.form.editTitle' : 'garage.addVehicle')}
      footer={
        <>
          {form.isRejected && (
            <Text variant="footnote" color="danger" align="center">
              {t('garage.form.checkFields')}
            </Text>
          )}
          <Button label={t('common.save')} isLoading={form.isSaving} onPress={form.submitForm} />
        </>
      }
    >
      <VehicleTypeSelector value={form.vehicleType} onChange={form.setVehicleType} />
      <TextField
        {...getFieldProps('name')}
        placeholder={t('garage.form.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SectionHeader title={t('garage.form.optionalSection')} />
      <View style={styles.row}>
        <TextField {...getFieldProps('make')} autoCorrect={false} style={styles.half} />
        <TextField {...getFieldProps('model')} autoCorrect={false} style={styles.half} />
      </View>
      <View style={styles.row}>
        <TextField {...getFieldProps('year')} inputMode="numeric" style={styles.half} />
        <TextField
          {...getFieldProps('engineCc')}
          inputMode="numeric"
          suffix={t('common.units.cubicCentimetres')}
          style={styles.half}
        />
      </View>
      <View style={styles.row}>
        <TextField
          {...getFieldProps('powerHp')}
          inputMode="decimal"
          suffix={t('common.units.horsepower')}
          style={styles.half}
        />
        <TextField
          {...getFieldProps('weightKg')}
          inputMode="decimal"
          suffix={weightUnit}
          style={styles.half}
        />
      </View>
      <TextField {...getFieldProps('tyres')} autoCorrect={false} />
      <TextField
        {...getFieldProps('notes')}
        placeholder={t('garage.form.notesPlaceholder')}
        multiline
      />
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  half: { flex: 1 },
});
