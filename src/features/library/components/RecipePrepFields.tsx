import { useTranslation } from 'react-i18next';

import { Column, Row, stationIcons, STATIONS, Switch, Text, useFormValue, WrappingChipRow } from '@/components';
import { iconSize, useTheme } from '@/theme';

import type { RecipeForm } from '../hooks/useRecipeForm';
import { CompactField } from './CompactField';

export function RecipePrepFields({ form }: { form: RecipeForm }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const station = useFormValue(form, (values) => values.station);
  const StationIcon = stationIcons[station];
  const stationOptions = STATIONS.map((value) => ({ value, label: t(`stations.${value}`), icon: stationIcons[value] }));
  const durationFields = [
    {
      name: 'activeMinutes',
      label: t('library.activeTime'),
      help: t('library.activeTimeHelp'),
      presets: [15, 30, 45, 60, 90, 120],
      formatValue: (minutes: number) => t('common.minutes', { minutes }),
    },
    {
      name: 'leadHours',
      label: t('library.leadTime'),
      help: t('library.leadTimeHelp'),
      presets: [0, 1, 2, 4, 12, 16, 24, 48],
      formatValue: (hours: number) => t('common.hours', { hours }),
    },
  ] as const;
  return (
    <Row gap="sm" align="flex-start" justify="space-between" wrap>
      <form.AppField name="station">
        {(field) => (
          <CompactField
            label={t('library.station')}
            valueText={t(`stations.${station}`)}
            leading={<StationIcon color={theme.station[station].text} size={iconSize.inline} />}
          >
            <field.ChipField label={t('library.station')} options={stationOptions} />
          </CompactField>
        )}
      </form.AppField>
      {durationFields.map(({ name, label, help, presets, formatValue }) => (
        <form.AppField key={name} name={name}>
          {(field) => (
            <CompactField label={label} valueText={formatValue(field.state.value || 0)}>
              <field.IntegerField label={label} help={help} />
              <WrappingChipRow<number>
                label={t('library.prepPlan')}
                options={presets.map((value) => ({ value, label: formatValue(value) }))}
                value={field.state.value}
                onChange={field.handleChange}
              />
            </CompactField>
          )}
        </form.AppField>
      ))}
      <Column gap="none" align="flex-end">
        <Text variant="caption" color="textSecondary" aria-hidden>
          {t('status.flag.overnight')}
        </Text>
        <form.AppField name="overnight">
          {(field) => (
            <Switch label={t('status.flag.overnight')} value={field.state.value} onChange={field.handleChange} />
          )}
        </form.AppField>
      </Column>
    </Row>
  );
}
