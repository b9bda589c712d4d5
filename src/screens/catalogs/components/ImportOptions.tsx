import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, ListGroup, ListRow, OptionSheet, SwitchRow} from '../../../components/ui';
import type {CatalogCsvColumns, CatalogCsvResult} from '../../../domain/catalogCsv';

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
  const {t} = useTranslation();
  const [pickedColumn, setPickedColumn] = useState<keyof CatalogCsvColumns | null>(null);
  const options = availableColumns.map(({index, name, sample}) => ({
    value: String(index),
    label: name || t('catalogs.import.column', {number: index + 1}),
    description: sample,
  }));

  return (
    <>
      <ListGroup>
        {options.length > 1 &&
          (['codeIndex', 'labelIndex'] as const).map(column => {
            const title = t(COLUMN_LABELS[column]);
            const option = options.find(({value}) => value === String(columns[column]));
            return (
              <ListRow
                key={column}
                title={title}
                subtitle={option?.label}
                aria-label={`${title}: ${option?.label ?? ''}`}
                onPress={() => setPickedColumn(column)}
              />
            );
          })}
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
      </ListGroup>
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
    </>
  );
}
