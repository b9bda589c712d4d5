import {useIsFocused} from '@react-navigation/native';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Card,
  EmptyState,
  Row,
  Screen,
  ScrollContent,
  Skeleton,
  Stack,
  TopBar,
} from '../../components/ui';
import {translateError} from '../../i18n';
import {fetchRecord, toAppError, useAppDispatch, useHeldRecord, type AppError} from '../../redux';
import type {ScreenProps} from '../../types/navigation';
import {RecordDetail} from './RecordDetail';

export function RecordDetailScreen({navigation, route}: ScreenProps<'RecordDetail'>): ReactElement {
  const {recordId} = route.params;
  const record = useHeldRecord(recordId);
  const isFocused = useIsFocused();
  const [wasShown, setWasShown] = useState(false);
  if (record && !wasShown) {
    setWasShown(true);
  }

  // The record is gone, for example because its draft was deleted in the form.
  const isRemoved = wasShown && !record;
  useEffect(() => {
    if (isRemoved && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, isRemoved, navigation]);

  if (record) {
    return <RecordDetail record={record} navigation={navigation} route={route} />;
  }
  return isRemoved ? (
    <Screen>{null}</Screen>
  ) : (
    <RecordLoader recordId={recordId} onBack={navigation.goBack} />
  );
}

/** Fetches a record that is not on the device. The screen replaces it once the record is stored. */
function RecordLoader({recordId, onBack}: {recordId: string; onBack: () => void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [error, setError] = useState<AppError>();

  useEffect(() => {
    if (!error) {
      dispatch(fetchRecord(recordId)).catch(cause => setError(toAppError(cause)));
    }
  }, [dispatch, error, recordId]);

  const isGone = error?.code === 'not_found' || error?.code === 'forbidden';
  return (
    <Screen>
      <TopBar title={t('review.record')} onBack={onBack} />
      <ScrollContent>
        {error ? (
          <EmptyState
            icon={isGone ? ClipboardX : CloudOff}
            tone="neutral"
            title={t('review.missing.title')}
            message={isGone ? t('errors.not_found') : translateError(t, error)}
            action={
              isGone
                ? {label: t('review.missing.action'), onPress: onBack}
                : {label: t('common.retry'), onPress: () => setError(undefined)}
            }
          />
        ) : (
          <RecordSkeleton />
        )}
      </ScrollContent>
    </Screen>
  );
}

function RecordSkeleton(): ReactElement {
  const {t} = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')} gap="lg">
      <Skeleton width="65%" height={28} />
      <Row>
        <Skeleton width={92} height={24} borderRadius={12} />
        <Skeleton width={76} height={24} />
      </Row>
      <Card>
        <Skeleton width="30%" height={18} />
        <Skeleton height={200} borderRadius={12} />
      </Card>
      <Card>
        <Skeleton width="30%" height={18} />
        <Skeleton width="80%" />
        <Skeleton width="55%" />
      </Card>
    </Stack>
  );
}
