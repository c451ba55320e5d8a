import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useFormatters } from '@/hooks/useFormatters';
import { saveVehicle } from '@/services/saveVehicle';
import { notifyVehicleCreated, setVehicleCreatedListener } from '@/stores/vehicleFormResult';
import type { Vehicle, VehicleType } from '@/types/vehicle';

import {
  createFormValues,
  type FieldErrorCode,
  type FieldName,
  MAX_TEXT_LENGTHS,
  NUMBER_RULES,
  parseVehicleForm,
  validateVehicleForm,
  type VehicleFormValues,
} from '../vehicleFields';

interface FieldProps {
  label: string;
  value: string;
  errorMessage: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

interface VehicleForm {
  vehicleType: VehicleType;
  setVehicleType: (vehicleType: VehicleType) => void;
  getFieldProps: (name: FieldName) => FieldProps;
  /** True after a submission that an invalid field stopped. */
  isRejected: boolean;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  submitForm: () => void;
}

function getFieldLimits(name: FieldName): { minimum: number; maximum: number } {
  return name in NUMBER_RULES
    ? NUMBER_RULES[name as keyof typeof NUMBER_RULES]
    : { minimum: 0, maximum: MAX_TEXT_LENGTHS[name as keyof typeof MAX_TEXT_LENGTHS] };
}

/** Edits `vehicle`, or creates one when it is null, and goes back after saving. */
export function useVehicleForm(vehicle: Vehicle | null): VehicleForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unitSystem } = useFormatters();
  const saving = useAction((context, values: VehicleFormValues) =>
    saveVehicle(context, vehicle?.id ?? null, parseVehicleForm(values, vehicle, unitSystem)),
  );
  const formik = useFormik({
    initialValues: createFormValues(vehicle, unitSystem),
    validate: validateVehicleForm,
    onSubmit: (values) => saving.mutate(values),
  });

  // An effect, so that the discard guard has seen the save before the screen leaves.
  const savedVehicleId = saving.data;
  useEffect(() => {
    if (!savedVehicleId) return;
    navigation.goBack();
    notifyVehicleCreated(savedVehicleId);
  }, [navigation, savedVehicleId]);
  useEffect(() => () => setVehicleCreatedListener(null), []);

  function getFieldProps(name: FieldName): FieldProps {
    const errorCode = formik.touched[name] && (formik.errors[name] as FieldErrorCode | undefined);
    return {
      label: t(`garage.field.${name}`),
      value: formik.values[name],
      errorMessage: errorCode
        ? t(`garage.form.error.${errorCode}`, { ...getFieldLimits(name) })
        : undefined,
      onChangeText: (text) => void formik.setFieldValue(name, text),
      // An empty field is left unmarked until the form is submitted.
      onBlur: () => void (formik.values[name] !== '' && formik.setFieldTouched(name)),
    };
  }

  return {
    vehicleType: formik.values.type,
    setVehicleType: (vehicleType) => void formik.setFieldValue('type', vehicleType),
    getFieldProps,
    isRejected: formik.submitCount > 0 && !formik.isValid,
    hasUnsavedChanges: formik.dirty && !saving.isSuccess,
    isSaving: saving.isPending || saving.isSuccess,
    submitForm: () => void formik.submitForm(),
  };
}
