import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  ButtonRow,
  EmptyState,
  Footer,
  Screen,
  ScrollContent,
  TopBar,
} from '../../components/ui';
import {selectConflict, useAppSelector} from '../../redux';
import type {ScreenProps} from '../../types/navigation';
import {CopyComparison} from './CopyComparison';
import {useConflictResolution} from './useConflictResolution';

export function RecordConflictScreen({
  navigation,
  route,
}: ScreenProps<'RecordConflict'>): ReactElement {
  const {projectId, recordId} = route.params;
  const {t} = useTranslation();
  const conflict = useAppSelector(state => selectConflict(state, recordId));
  const {keepCopy, pendingChoice} = useConflictResolution(keptId => {
    navigation.goBack();
    if (keptId !== recordId) {
      navigation.push('RecordDetail', {projectId, recordId: keptId});
    }
  });

  const footer = conflict && (
    <Footer>
      <ButtonRow>
        {(['mine', 'server'] as const).map(choice => (
          <Button
            key={choice}
            variant={choice === 'mine' ? 'primary' : 'secondary'}
            size="large"
            label={t(choice === 'mine' ? 'review.conflict.keepMine' : 'review.conflict.keepServer')}
            loading={pendingChoice === choice}
            onPress={() => keepCopy(conflict, choice)}
          />
        ))}
      </ButtonRow>
    </Footer>
  );

  return (
    <Screen footer={footer}>
      <TopBar
        title={t('review.conflict.action')}
        subtitle={conflict?.mine.title}
        onBack={navigation.goBack}
      />
      <ScrollContent>
        {conflict && (
          <>
            <Banner
              tone="warning"
              message={t(
                `review.conflict.${conflict.isServerLocked ? 'lockedMessage' : 'message'}`,
              )}
            />
            <CopyComparison conflict={conflict} />
          </>
        )}
        {!conflict && !pendingChoice && (
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('review.conflict.resolvedTitle')}
            message={t('review.conflict.resolvedMessage')}
            action={{label: t('common.done'), onPress: navigation.goBack}}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
