import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/ui';
import {useTimeZone} from '../../components/useTimeZone';
import {listRecordsToReview} from '../../domain/recordList';
import {usePlatform} from '../../platform';
import {selectIsOnline, selectRecords, useAppDispatch} from '../../redux';
import type {ProjectRecord, RecordScope} from '../../types/entities';
import type {ScreenProps} from '../../types/navigation';

const WHOLE_PROJECT: RecordScope = {filters: {}, sort: 'newest'};

/** Returns a function that confirms a review, then opens the next submitted record or goes back. */
export function useOpenNextRecord({
  navigation,
  route,
}: ScreenProps<'RecordDetail'>): (reviewed: ProjectRecord, toastTitle: string) => void {
  const {projectId, scope = WHOLE_PROJECT} = route.params;
  const {t} = useTranslation();
  const {clock} = usePlatform();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const timeZone = useTimeZone(projectId);

  return (reviewed, title) => {
    // Read on demand, so that a change to another record does not re-render the screen.
    const state = dispatch((_, getState) => getState());
    const remaining = listRecordsToReview(selectRecords(state, projectId), reviewed, scope, {
      now: clock.now(),
      timeZone,
    });
    const [next] = remaining;
    const progress = next
      ? t('review.remaining', {count: remaining.length})
      : t('review.noneRemaining');
    const message = selectIsOnline(state) ? progress : `${t('form.queuedOffline')} ${progress}`;
    showToast({title, message});
    if (next) {
      navigation.replace('RecordDetail', {
        projectId,
        recordId: next.id,
        scope,
        isNextInReview: true,
      });
    } else {
      navigation.goBack();
    }
  };
}
