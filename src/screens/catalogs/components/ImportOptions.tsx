import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Card,
  OptionSheet,
  Row,
  SelectField,
  Stack,
  SwitchRow,
} from '../../../components/ui';
import type {CatalogCsvColumns, CatalogCsvResult} from '../../../domain/catalogCsv';
import {createStylesHook} from '../../../theme';

/** What the user chose. The rest is detected. */
export interface ImportChoices {
  columns?: CatalogCsvColumns;
  hasHeader?: boolean;
}

interface ImportOptionsProps {
  result: CatalogCsvResult;
  onChange: (changes: ImportChoices) => void;
}

const COLUMN_LABELS = {
  codeIndex: 'catalogs.import.codeColumn',
  labelIndex: 'catalogs.import.labelColumn',
} as const;

export function ImportOptions({result, onChange}: ImportOptionsProps): ReactElement {
  const {columns, availableColumns, hasHeader, titleLineNumbers} = result;
  const styles = useStyles();
  const {t} = useTranslation();
  const [pickedColumn, setPickedColumn] = useState<keyof CatalogCsvColumns | null>(null);
  const options = availableColumns.map(({index, name, sample}) => ({
    value: String(index),
    label: name || t('catalogs.import.column', {number: index + 1}),
    description: sample,
  }));

  return (
    <Card style={styles.card}>
      {options.length > 1 && (
        <Row gap="md" align="flex-end" style={styles.columns}>
          {(['codeIndex', 'labelIndex'] as const).map(column => (
            <Stack key={column} fill>
              <SelectField
                label={t(COLUMN_LABELS[column])}
                value={options.find(({value}) => value === String(columns[column]))?.label}
                onPress={() => setPickedColumn(column)}
              />
            </Stack>
          ))}
        </Row>
      )}
      <SwitchRow
        title={t('catalogs.import.hasHeader')}
        subtitle={
          titleLineNumbers.length > 0 && (
            <AppText color="textSecondary">
              {t('catalogs.import.titleLines', {
                count: titleLineNumbers.length,
                lines: titleLineNumbers.join(', '),
              })}
            </AppText>
          )
        }
        checked={hasHeader}
        onChange={checked => onChange({hasHeader: checked})}
      />
      {pickedColumn && (
        <OptionSheet
          visible
          title={t(COLUMN_LABELS[pickedColumn])}
          options={options}
          value={String(columns[pickedColumn])}
          onSelect={value => onChange({columns: {...columns, [pickedColumn]: Number(value)}})}
          onClose={() => setPickedColumn(null)}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  card: {gap: spacing.xs, paddingVertical: spacing.xs},
  columns: {paddingTop: spacing.md},
}));
