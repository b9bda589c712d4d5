import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, IconButton, Row, SectionHeader} from '../../../components/ui';
import {addDays} from '../../../domain/timeZone';
import {useFormatters} from '../../../i18n';
import {createStylesHook} from '../../../theme';
import type {WeekCount} from '../../../types/api';
import {ColumnChart} from './ColumnChart';

const WEEKS_PER_PAGE = 10;
const MAX_TICK_COUNT = 4;

/** Records by the week of their creation, latest weeks first. All pages share one scale. */
export function WeekChart({weeks}: {weeks: readonly WeekCount[]}): ReactElement | null {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatCalendarDate, formatCalendarDay, formatNumber} = useFormatters();
  const [requestedPageIndex, setPageIndex] = useState(0);
  const lastPageIndex = Math.ceil(weeks.length / WEEKS_PER_PAGE) - 1;
  const pageIndex = Math.min(requestedPageIndex, lastPageIndex);
  const endIndex = weeks.length - pageIndex * WEEKS_PER_PAGE;
  const page = weeks.slice(Math.max(endIndex - WEEKS_PER_PAGE, 0), endIndex);
  const [firstWeek] = page;
  if (!firstWeek) {
    return null;
  }
  const lastDay = addDays(firstWeek.weekStart, page.length * 7 - 1);
  const tickStep = Math.ceil(page.length / MAX_TICK_COUNT);

  const pager = (
    <Row gap="xxs">
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label={t('queries.weeks.earlier')}
        disabled={pageIndex === lastPageIndex}
        onPress={() => setPageIndex(pageIndex + 1)}
      />
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label={t('queries.weeks.later')}
        disabled={pageIndex === 0}
        onPress={() => setPageIndex(pageIndex - 1)}
      />
    </Row>
  );

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('queries.weeks.title')}
        caption={`${formatCalendarDate(firstWeek.weekStart)} – ${formatCalendarDate(lastDay)}`}
        action={lastPageIndex > 0 && pager}
      />
      <ColumnChart
        description={page
          .map(({weekStart, count}) =>
            t('queries.weeks.description', {
              date: formatCalendarDate(weekStart),
              records: t('records.count', {count, value: formatNumber(count)}),
            }),
          )
          .join('. ')}
        columns={page.map(({count}) => ({count, tone: 'info', isLabeled: true}))}
        maxCount={weeks.reduce((max, {count}) => Math.max(max, count), 0)}
        ticks={page
          .map(({weekStart}, index) => ({
            label: formatCalendarDay(weekStart),
            position: (index + 0.5) / page.length,
          }))
          .filter((_, index) => index % tickStep === 0)}
        axis={<View style={styles.axis} />}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({colors, spacing}) => ({
  card: {gap: spacing.sm},
  axis: {height: 1, backgroundColor: colors.border},
}));
