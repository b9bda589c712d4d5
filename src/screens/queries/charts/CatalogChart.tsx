import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FilterChipProps} from '../../../components/filters/FilterChips';
import {useQueryFields} from '../../../components/filters/useQueryFields';
import {TruncatedList} from '../../../components/TruncatedList';
import {
  AppText,
  Card,
  FilterChip,
  Icon,
  OptionSheet,
  Row,
  SectionHeader,
  Touchable,
} from '../../../components/ui';
import {listCatalogBars, rankChartFields, type CatalogBar} from '../../../domain/queries/chartData';
import {isNarrowedToCode, toggleCatalogCode} from '../../../domain/queries/queryFilters';
import {useFormatters} from '../../../i18n';
import {createStylesHook} from '../../../theme';
import type {CatalogCount} from '../../../types/api';
import {StackedBar} from './StackedBar';

/** Records per value of one list field. Pressing a bar narrows the query to that value. */
export function CatalogChart({
  projectId,
  filters,
  onChange,
  counts,
}: FilterChipProps & {counts: readonly CatalogCount[]}): ReactElement | null {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const [chosenKey, setChosenKey] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const fields = rankChartFields(useQueryFields(projectId), counts);
  const preferredKey = chosenKey ?? filters.catalogValues?.at(-1)?.fieldKey;
  const field = fields.find(({key}) => key === preferredKey) ?? fields[0];
  if (!field) {
    return null;
  }
  const bars = listCatalogBars(counts, field.key);
  // A record can hold several values of a multi-list, so its bars are no shares of a whole.
  const recordCount =
    field.type === 'list' ? bars.reduce((total, {count}) => total + count, 0) : undefined;
  const caption =
    recordCount === undefined
      ? field.templateName
      : `${field.templateName} · ${t('records.count', {count: recordCount, value: formatNumber(recordCount)})}`;
  const title = t('queries.catalog.title', {field: field.label});

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <SectionHeader
        title={title}
        caption={caption}
        action={
          fields.length > 1 && (
            <FilterChip label={t('queries.catalog.field')} onPress={() => setIsChoosing(true)} />
          )
        }
      />
      <TruncatedList
        title={title}
        subtitle={caption}
        items={bars}
        getKey={bar => bar.code}
        renderItem={(bar, closeSheet) => (
          <BarRow
            bar={bar}
            maxCount={bars[0]?.count ?? 0}
            recordCount={recordCount}
            isSelected={isNarrowedToCode(filters, field.key, bar.code)}
            onPress={() => {
              closeSheet();
              setChosenKey(field.key);
              onChange(toggleCatalogCode(filters, field, bar.code));
            }}
          />
        )}
      />
      <AppText variant="caption" color="textSecondary">
        {t(field.type === 'multiList' ? 'queries.catalog.multiListHint' : 'queries.catalog.hint')}
      </AppText>
      <OptionSheet
        visible={isChoosing}
        title={t('filters.catalog.chooseField')}
        options={fields.map(({key, label, templateName}) => ({
          value: key,
          label,
          description: templateName,
        }))}
        value={field.key}
        onSelect={setChosenKey}
        onClose={() => setIsChoosing(false)}
      />
    </Card>
  );
}

interface BarRowProps {
  bar: CatalogBar;
  /** The count that fills the track when `recordCount` is absent. */
  maxCount: number;
  /** Draws and labels the bar as a percentage of this count. */
  recordCount?: number;
  isSelected: boolean;
  onPress: () => void;
}

function BarRow({
  bar: {label, count},
  maxCount,
  recordCount,
  isSelected,
  onPress,
}: BarRowProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const value = useFormatters().formatNumber(count);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${label}: ${t('records.count', {count, value})}`}
      onPress={onPress}
      style={styles.row}
    >
      <Row>
        <Row fill gap="xs">
          <AppText
            variant="bodyStrong"
            color={isSelected ? 'accent' : 'text'}
            numberOfLines={2}
            style={styles.label}
          >
            {label}
          </AppText>
          {isSelected && <Icon icon={X} size={14} color="accent" />}
        </Row>
        {recordCount !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {Math.round((100 * count) / recordCount)}%
          </AppText>
        )}
        <AppText variant="cardTitle" align="right" style={styles.count}>
          {value}
        </AppText>
      </Row>
      <StackedBar parts={[{tone: 'info', value: count}]} maxValue={recordCount ?? maxCount} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({sizes, spacing}) => ({
  card: {gap: spacing.sm},
  row: {minHeight: sizes.touchTarget, gap: spacing.xs, paddingVertical: 6},
  label: {flexShrink: 1},
  count: {minWidth: spacing.xxl, fontVariant: ['tabular-nums']},
}));
