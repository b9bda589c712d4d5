import FileX from 'lucide-react-native/icons/file-x';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Screen, ScrollContent, SkeletonList, TopBar} from '../../components/ui';
import {translateError} from '../../i18n';
import {useAppDispatch} from '../../redux';
import type {ScreenProps} from '../../types/navigation';
import {openForm, type OpenResult} from './openForm';
import {RecordEditor} from './RecordEditor';

export function RecordFormScreen({navigation, route}: ScreenProps<'RecordForm'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<OpenResult>();

  useEffect(() => {
    void dispatch(openForm(route.params)).then(setResult);
  }, [dispatch, route.params]);

  if (result?.status === 'opened') {
    return <RecordEditor key={result.form.recordId} {...result} />;
  }
  return (
    <Screen>
      <TopBar onClose={navigation.goBack} />
      <ScrollContent>
        {result ? (
          <EmptyState
            icon={FileX}
            tone="warning"
            title={t('form.unavailable.title')}
            message={
              result.status === 'failed'
                ? translateError(t, result.error)
                : t(`form.unavailable.${result.status}`)
            }
            action={{label: t('form.unavailable.action'), onPress: navigation.goBack}}
          />
        ) : (
          <SkeletonList rowCount={3} />
        )}
      </ScrollContent>
    </Screen>
  );
}
