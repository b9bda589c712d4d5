import {FlashList, type FlashListRef} from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useMemo, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {RecordCard} from '../../../components/records/RecordCard';
import {AppText, Banner, SkeletonList, useListContentStyle} from '../../../components/ui';
import {useSyncRefresh} from '../../../components/useSyncRefresh';
import {useTimeZone} from '../../../components/useTimeZone';
import {translateError} from '../../../i18n';
import {selectIsOnline, selectRecords, selectUser, useAppSelector} from '../../../redux';
import {createStylesHook} from '../../../theme';
import type {ProjectRecord} from '../../../types/entities';
import type {RecordList} from '../useRecordList';

interface RecordListViewProps {
  projectId: string;
  list: RecordList;
  header: ReactElement;
  /** The search field, filters and count. Hidden while the project has no records. */
  renderControls: (scrollToControls: () => void) => ReactNode;
  placeholder: ReactElement;
  onOpenRecord: (record: ProjectRecord) => void;
}

type Heading = 'returnedHeading' | 'otherHeading';
type ListItem = ProjectRecord | Heading;

/** The user's returned records come first, under their own heading. */
function buildItems(
  matches: ProjectRecord[],
  sortedRecords: ProjectRecord[],
  userId: string | undefined,
): ListItem[] {
  const isReturnedToUser = ({status, authorId}: ProjectRecord) =>
    status === 'returned' && authorId === userId;
  const returned = matches.filter(isReturnedToUser);
  if (returned.length === 0) {
    return sortedRecords;
  }
  const others = sortedRecords.filter(record => !isReturnedToUser(record));
  const returnedItems: ListItem[] = ['returnedHeading', ...returned];
  return others.length === 0 ? returnedItems : [...returnedItems, 'otherHeading', ...others];
}

export function RecordListView({
  projectId,
  list,
  header,
  renderControls,
  placeholder,
  onOpenRecord,
}: RecordListViewProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  const timeZone = useTimeZone(projectId);
  const userId = useAppSelector(state => selectUser(state)?.id);
  const hasRecords = useAppSelector(state => selectRecords(state, projectId).length > 0);
  const {matches, sortedRecords, olderPages} = list;
  const items = useMemo(
    () => buildItems(matches, sortedRecords, userId),
    [matches, sortedRecords, userId],
  );

  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [listHeight, setListHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const scrollToControls = () =>
    listRef.current?.scrollToOffset({offset: headerHeight, animated: !isMotionReduced});
  const contentStyle = {
    ...useListContentStyle({hasFloatingButton: true}),
    // The header can always scroll away, so the controls stay still when a filter shortens the list.
    minHeight: hasRecords ? listHeight + headerHeight : undefined,
  };

  return (
    <View style={styles.list} onLayout={event => setListHeight(event.nativeEvent.layout.height)}>
      <FlashList
        ref={listRef}
        {...useSyncRefresh()}
        data={items}
        keyExtractor={item => (typeof item === 'string' ? item : item.id)}
        getItemType={item => typeof item}
        renderItem={({item}) =>
          typeof item === 'string' ? (
            <AppText
              role="heading"
              variant="overline"
              color="textSecondary"
              tone={item === 'returnedHeading' ? 'danger' : undefined}
              style={styles.heading}
            >
              {t(`records.${item}`)}
            </AppText>
          ) : (
            <View style={styles.row}>
              <RecordCard record={item} timeZone={timeZone} onPress={onOpenRecord} />
            </View>
          )
        }
        ListHeaderComponent={
          <>
            <View onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>
              {header}
            </View>
            {hasRecords && renderControls(scrollToControls)}
          </>
        }
        ListEmptyComponent={olderPages.hasMore ? null : placeholder}
        ListFooterComponent={list.isPartial ? <OlderRecordsStatus list={list} /> : null}
        onEndReached={olderPages.error ? undefined : olderPages.loadMore}
        // With it, a record that arrives at the top would scroll the summary card away.
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={contentStyle}
      />
    </View>
  );
}

function OlderRecordsStatus({list: {olderPages}}: {list: RecordList}): ReactElement {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  if (!isOnline) {
    return <Banner tone="neutral" icon={CloudOff} message={t('records.older.offline')} />;
  }
  if (olderPages.error) {
    return (
      <Banner
        tone="warning"
        title={t('records.older.failed')}
        message={translateError(t, olderPages.error)}
        action={{label: t('common.retry'), onPress: olderPages.loadMore}}
      />
    );
  }
  return <SkeletonList rowCount={1} />;
}

const useStyles = createStylesHook(({spacing}) => ({
  list: {flex: 1},
  heading: {paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm},
  row: {paddingBottom: spacing.sm},
}));
