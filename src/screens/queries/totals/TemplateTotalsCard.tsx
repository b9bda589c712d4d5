import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Chip, Row, SectionHeader, Stack} from '../../../components/ui';
import {formatMean, formatTotal, type FieldTotals} from '../../../domain/queries/fieldTotals';
import {useFormatters} from '../../../i18n';
import {createStylesHook} from '../../../theme';
import {Figure} from './Figure';
import {SubtotalTable} from './SubtotalTable';

interface TemplateTotalsCardProps {
  title: string;
  fieldTotals: FieldTotals[];
}

const STATISTICS = ['sum', 'mean', 'min', 'max'] as const;

/** The figures of one number field at a time, starting with the last calculated one. */
export function TemplateTotalsCard({
  title,
  fieldTotals,
}: TemplateTotalsCardProps): ReactElement | null {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const [chosenKey, setChosenKey] = useState<string>();
  const selected =
    fieldTotals.find(({field}) => field.key === chosenKey) ??
    fieldTotals.filter(({field}) => field.formula).at(-1) ??
    fieldTotals[0];
  if (!selected) {
    return null;
  }
  const {field, summary, total, groups} = selected;
  const {count} = summary;
  const statistics = {
    sum: formatTotal(field, summary.sum),
    mean: formatMean(summary),
    min: formatTotal(field, summary.min),
    max: formatTotal(field, summary.max),
  };

  return (
    <Card role="group" aria-label={title}>
      <Stack gap="xs">
        <SectionHeader
          title={title}
          caption={t('queries.totals.caption', {
            field: field.label,
            records: t('records.count', {count, value: formatNumber(count)}),
          })}
        />
        {fieldTotals.length > 1 && (
          <View style={styles.chips}>
            {fieldTotals.map(({field: {key, label}}) => (
              <Chip
                key={key}
                label={label}
                selected={key === field.key}
                onPress={() => setChosenKey(key)}
              />
            ))}
          </View>
        )}
      </Stack>
      {total && (
        <Row wrap align="stretch">
          <Figure
            tone="success"
            label={t('queries.totals.approved')}
            value={formatTotal(field, total.approved)}
            unit={total.unit}
          />
          <Figure
            tone="warning"
            label={t('queries.totals.unapproved')}
            value={formatTotal(field, total.unapproved)}
            unit={total.unit}
          />
        </Row>
      )}
      <Row wrap align="flex-start" justify="space-between" gap="md">
        {STATISTICS.map(statistic => (
          <Figure
            key={statistic}
            label={t(`queries.totals.${statistic}`)}
            value={statistics[statistic]}
            unit={field.unit}
          />
        ))}
      </Row>
      {groups.map(group => (
        <SubtotalTable key={group.field.key} field={field} group={group} />
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginBottom: -spacing.xs},
}));
