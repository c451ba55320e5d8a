import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useFormatters } from '@/hooks/useFormatters';
import { appendUnit } from '@/i18n/numberFormatters';
import type { Vehicle } from '@/types/vehicle';

interface SpecificationListProps {
  vehicle: Vehicle;
  onEdit: () => void;
}

export function SpecificationList({ vehicle, onEdit }: SpecificationListProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatWeight } = useFormatters();
  const { make, model, year, engineCc, powerHp, weightKg, tyres, notes } = vehicle;

  function formatQuantity(value: number, unit: string): string {
    return appendUnit(formatNumber(value, Number.isInteger(value) ? 0 : 1), unit);
  }

  const rows = [
    { label: t('garage.field.make'), value: make },
    { label: t('garage.field.model'), value: model },
    { label: t('garage.field.year'), value: year },
    {
      label: t('garage.field.engineCc'),
      value: engineCc && formatQuantity(engineCc, t('common.units.cubicCentimetres')),
    },
    {
      label: t('garage.field.powerHp'),
      value: powerHp && formatQuantity(powerHp, t('common.units.horsepower')),
    },
    { label: t('garage.field.weightKg'), value: weightKg && formatWeight(weightKg) },
    { label: t('garage.field.tyres'), value: tyres },
  ].filter(({ value }) => value);

  return (
    <ListCard>
      {rows.map(({ label, value }) => (
        <SettingsRow key={label} label={label} value={String(value)} />
      ))}
      {notes !== null && <SettingsRow label={t('garage.field.notes')} description={notes} />}
      {rows.length === 0 && (
        <SettingsRow icon={Plus} label={t('garage.detail.addSpecs')} onPress={onEdit} />
      )}
    </ListCard>
  );
}
