import type { ComponentProps, ReactElement } from 'react';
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
import type { FieldName } from '../vehicleFields';
import { VehicleTypeSelector } from './VehicleTypeSelector';

interface VehicleEditorProps {
  /** Null for a new vehicle. */
  vehicle: Vehicle | null;
}

export function VehicleEditor({ vehicle }: VehicleEditorProps): ReactElement {
  const { t } = useTranslation();
  const { weightUnit } = useFormatters();
  const form = useVehicleForm(vehicle);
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
      <FormField
        form={form}
        name="name"
        placeholder={t('garage.form.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SectionHeader title={t('garage.form.optionalSection')} />
      <View style={styles.row}>
        <FormField form={form} name="make" autoCorrect={false} style={styles.half} />
        <FormField form={form} name="model" autoCorrect={false} style={styles.half} />
      </View>
      <View style={styles.row}>
        <FormField form={form} name="year" inputMode="numeric" style={styles.half} />
        <FormField
          form={form}
          name="engineCc"
          inputMode="numeric"
          suffix={t('common.units.cubicCentimetres')}
          style={styles.half}
        />
      </View>
      <View style={styles.row}>
        <FormField
          form={form}
          name="powerHp"
          inputMode="decimal"
          suffix={t('common.units.horsepower')}
          style={styles.half}
        />
        <FormField
          form={form}
          name="weightKg"
          inputMode="decimal"
          suffix={weightUnit}
          style={styles.half}
        />
      </View>
      <FormField form={form} name="tyres" autoCorrect={false} />
      <FormField
        form={form}
        name="notes"
        placeholder={t('garage.form.notesPlaceholder')}
        multiline
      />
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </StackScreen>
  );
}

interface FormFieldProps extends Partial<ComponentProps<typeof TextField>> {
  form: ReturnType<typeof useVehicleForm>;
  name: FieldName;
}

function FormField({ form, name, ...textFieldProps }: FormFieldProps): ReactElement {
  return <TextField {...textFieldProps} {...form.getFieldProps(name)} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  half: { flex: 1 },
});
