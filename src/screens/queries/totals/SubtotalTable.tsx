import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {TruncatedList} from '../../../components/TruncatedList';
import {AppText, Row, Stack} from '../../../components/ui';
import {formatTotal, type SubtotalGroup} from '../../../domain/queries/fieldTotals';
import {createStylesHook} from '../../../theme';
import type {Field, QuantityTotal} from '../../../types/api';
import {StackedBar} from '../charts/StackedBar';

interface SubtotalTableProps {
  /** The quantity. */
  field: Field;
  group: SubtotalGroup;
}

/** Above this scale, the headings and figures are wider than the cells beside a label. */
const MAX_INLINE_FONT_SCALE = 1.15;

/** Only for ordering and for the length of a bar. The figures stay exact decimals. */
function getMagnitude({approved, unapproved}: QuantityTotal): number {
  return Number(approved) + Number(unapproved);
}

export function SubtotalTable({field, group}: SubtotalTableProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const isStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
  const cellsStyle = [styles.cells, isStacked && styles.stackedCells];
  const cellStyle = [styles.cell, isStacked && styles.stackedCell];
  const subtotals = [...group.subtotals].sort((a, b) => getMagnitude(b) - getMagnitude(a));
  const maxMagnitude = subtotals[0] && getMagnitude(subtotals[0]);

  function renderSubtotal(subtotal: QuantityTotal): ReactElement {
    const {label, unit} = subtotal;
    const approved = formatTotal(field, subtotal.approved);
    const unapproved = formatTotal(field, subtotal.unapproved);
    return (
      <Stack
        accessible
        role="group"
        aria-label={t('queries.totals.subtotal', {label, approved, unapproved, unit})}
        gap="xs"
        style={styles.row}
      >
        <Row wrap gap="xs">
          <AppText variant="bodyStrong" style={styles.label}>
            {label}
          </AppText>
          <Row gap="md" style={cellsStyle}>
            <AppText variant="label" tone="success" align="right" style={cellStyle}>
              {approved}
            </AppText>
            <AppText variant="bodyStrong" tone="warning" align="right" style={cellStyle}>
              {unapproved}
            </AppText>
          </Row>
        </Row>
        <StackedBar
          parts={[
            {tone: 'success', value: Number(subtotal.approved)},
            {tone: 'warning', value: Number(subtotal.unapproved)},
          ]}
          maxValue={maxMagnitude}
          height={6}
        />
      </Stack>
    );
  }

  const title = t('queries.catalog.title', {field: group.field.label});
  const header = (
    <Row wrap gap="xs" style={styles.header}>
      <AppText role="heading" variant="label" color="heading" style={styles.label}>
        {group.field.label}
      </AppText>
      <Row gap="md" style={cellsStyle}>
        {(['approved', 'unapproved'] as const).map(column => (
          <AppText
            key={column}
            variant="captionStrong"
            tone={column === 'approved' ? 'success' : 'warning'}
            align="right"
            style={cellStyle}
          >
            {t(`queries.totals.${column}`)}
          </AppText>
        ))}
      </Row>
    </Row>
  );
  return (
    <Stack style={styles.table}>
      <TruncatedList
        title={title}
        subtitle={`${field.label} (${field.unit})`}
        header={header}
        items={subtotals}
        getKey={subtotal => subtotal.code ?? ''}
        renderItem={renderSubtotal}
      />
    </Stack>
  );
}

const useStyles = createStylesHook(({colors, spacing}) => ({
  header: {paddingBottom: spacing.xs},
  table: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  row: {paddingVertical: 6},
  label: {flexShrink: 1},
  // Below a long label, the figures wrap together and stay in their columns.
  cells: {marginLeft: 'auto'},
  cell: {minWidth: 76, fontVariant: ['tabular-nums']},
  stackedCells: {width: '100%'},
  stackedCell: {flex: 1},
}));
