import { z } from 'zod';

import { DISPLAY_UNITS } from '@/i18n/unitFormatters';
import type { UnitSystem } from '@/types/settings';
import { VEHICLE_TYPES, type VehicleSpecification, type VehicleType } from '@/types/vehicle';

export const MAX_TEXT_LENGTHS = { name: 40, make: 40, model: 40, tyres: 80, notes: 1000 } as const;

/** The limits of `weightKg` apply to the typed number, in kilograms or pounds. */
export const NUMBER_RULES = {
  year: { minimum: 1885, maximum: 2100, isInteger: true },
  engineCc: { minimum: 1, maximum: 30_000, isInteger: true },
  powerHp: { minimum: 1, maximum: 15_000, isInteger: false },
  weightKg: { minimum: 10, maximum: 20_000, isInteger: false },
} as const;

export type TextFieldName = keyof typeof MAX_TEXT_LENGTHS;
export type NumberFieldName = keyof typeof NUMBER_RULES;
export type FieldName = TextFieldName | NumberFieldName;
export type VehicleFormValues = Record<FieldName, string> & { type: VehicleType };
export type FieldErrorCode = 'required' | 'tooLong' | 'wholeNumber' | 'number';

/** Three digits after a separator are refused: "1,058" could be a thousand or one. */
const DECIMAL_PATTERN = /^\d+([.,]\d{0,2})?$/;
const INTEGER_PATTERN = /^\d+$/;

function createTextSchema(name: TextFieldName): z.ZodString {
  return z.string().trim().max(MAX_TEXT_LENGTHS[name], 'tooLong');
}

function parseOptionalNumber(text: string): number | null {
  return text === '' ? null : Number(text.replace(',', '.'));
}

function createNumberSchema(name: NumberFieldName): z.ZodType<number | null, string> {
  const { minimum, maximum, isInteger } = NUMBER_RULES[name];
  const pattern = isInteger ? INTEGER_PATTERN : DECIMAL_PATTERN;
  const errorCode: FieldErrorCode = isInteger ? 'wholeNumber' : 'number';
  return z
    .string()
    .trim()
    .refine((text) => text === '' || pattern.test(text), errorCode)
    .transform(parseOptionalNumber)
    .refine((value) => value === null || (value >= minimum && value <= maximum), errorCode);
}

const vehicleFormSchema = z.object({
  type: z.enum(VEHICLE_TYPES),
  name: createTextSchema('name').min(1, 'required'),
  make: createTextSchema('make'),
  model: createTextSchema('model'),
  year: createNumberSchema('year'),
  engineCc: createNumberSchema('engineCc'),
  powerHp: createNumberSchema('powerHp'),
  weightKg: createNumberSchema('weightKg'),
  tyres: createTextSchema('tyres').transform((text) => text || null),
  notes: createTextSchema('notes').transform((text) => text || null),
});

export function validateVehicleForm(
  values: VehicleFormValues,
): Partial<Record<FieldName, FieldErrorCode>> {
  const issues = vehicleFormSchema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

/** A converted value is rounded to a whole number, as on the vehicle's screen. */
function formatFieldNumber(value: number | null | undefined, unitSize = 1): string {
  if (!value) return '';
  return String(unitSize === 1 ? Math.round(value * 100) / 100 : Math.round(value / unitSize));
}

export function createFormValues(
  vehicle: VehicleSpecification | null,
  unitSystem: UnitSystem,
): VehicleFormValues {
  return {
    type: vehicle?.type ?? 'bike',
    name: vehicle?.name ?? '',
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    year: formatFieldNumber(vehicle?.year),
    engineCc: formatFieldNumber(vehicle?.engineCc),
    powerHp: formatFieldNumber(vehicle?.powerHp),
    weightKg: formatFieldNumber(vehicle?.weightKg, DISPLAY_UNITS[unitSystem].weight.size),
    tyres: vehicle?.tyres ?? '',
    notes: vehicle?.notes ?? '',
  };
}

/** The form shows a rounded weight, so an unedited one keeps the value of `storedVehicle`. */
export function parseVehicleForm(
  values: VehicleFormValues,
  storedVehicle: VehicleSpecification | null,
  unitSystem: UnitSystem,
): VehicleSpecification {
  const { weightKg: typedWeight, ...specification } = vehicleFormSchema.parse(values);
  if (storedVehicle && values.weightKg === createFormValues(storedVehicle, unitSystem).weightKg) {
    return { ...specification, weightKg: storedVehicle.weightKg };
  }
  const weightKg = typedWeight && typedWeight * DISPLAY_UNITS[unitSystem].weight.size;
  return { ...specification, weightKg };
}
