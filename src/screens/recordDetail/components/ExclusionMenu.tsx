import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, IconButton, useErrorToast, useToast} from '../../../components/ui';
import {setRecordExclusion, useAppDispatch} from '../../../redux';
import type {ProjectRecord} from '../../../types/entities';
import {CommentSheet} from './CommentSheet';

/** Lets a supervisor exclude the record from queries and deliverables, or include it again. */
export function ExclusionMenu({record}: {record: ProjectRecord}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isExcluding, setIsExcluding] = useState(false);

  async function excludeRecord(reason: string) {
    await dispatch(setRecordExclusion(record.id, {excluded: true, reason}));
    setIsExcluding(false);
    showToast({title: t('review.exclude.done')});
  }

  async function includeRecord() {
    await dispatch(setRecordExclusion(record.id, {excluded: false}));
    showToast({title: t('review.exclude.included')});
  }

  const action =
    record.exclusionReason === undefined
      ? {
          icon: EyeOff,
          label: t('review.exclude.title'),
          description: t('review.exclude.description'),
          onPress: () => setIsExcluding(true),
        }
      : {
          icon: Eye,
          label: t('review.exclude.include'),
          description: t('review.exclude.includeDescription'),
          onPress: () => includeRecord().catch(showError),
        };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        visible={isMenuOpen}
        title={record.title}
        actions={[action]}
        onClose={() => setIsMenuOpen(false)}
      />
      {isExcluding && (
        <CommentSheet
          purpose="exclude"
          subtitle={record.title}
          onSubmit={excludeRecord}
          onClose={() => setIsExcluding(false)}
        />
      )}
    </>
  );
}
