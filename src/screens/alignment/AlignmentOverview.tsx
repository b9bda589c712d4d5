import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileUp from 'lucide-react-native/icons/file-up';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  ButtonRow,
  Footer,
  Screen,
  ScrollContent,
  TopBar,
  useConfirm,
  useErrorToast,
  useToast,
} from '../../components/ui';
import {isCalibrationStale} from '../../domain/alignmentSummary';
import {
  deleteAlignment,
  selectAlignment,
  selectIsOnline,
  useAppDispatch,
  useAppSelector,
} from '../../redux';
import type {Project} from '../../types/api';
import {AlignmentIntroduction} from './components/AlignmentIntroduction';
import {AlignmentCard, AlignmentCardSkeleton} from './components/AlignmentCard';
import {PostIssuesCard} from './components/PostIssuesCard';

interface AlignmentOverviewProps {
  project: Project;
  onChooseFile: () => void;
}

/** The saved alignment, or what one is for. */
export function AlignmentOverview({project, onChooseFile}: AlignmentOverviewProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const summary = useAppSelector(state => selectAlignment(state, project.id)?.summary);
  const hasAlignment = project.alignmentId !== undefined;

  return (
    <Screen
      footer={
        <Footer>
          <ButtonRow>
            {hasAlignment && <RemoveButton projectId={project.id} disabled={!isOnline} />}
            <Button
              size="large"
              icon={FileUp}
              label={t(hasAlignment ? 'alignment.replace' : 'alignment.chooseFile')}
              disabled={!isOnline}
              onPress={onChooseFile}
            />
          </ButtonRow>
        </Footer>
      }
    >
      <TopBar title={t('alignment.title')} subtitle={project.name} onBack={navigation.goBack} />
      <ScrollContent>
        {!isOnline && <Banner tone="neutral" icon={CloudOff} message={t('alignment.offline')} />}
        {!hasAlignment && <AlignmentIntroduction />}
        {hasAlignment && !summary && <AlignmentCardSkeleton label={t('alignment.downloading')} />}
        {summary && isCalibrationStale(summary, project) && (
          <Banner
            tone="warning"
            title={t('alignment.stale.title')}
            message={t('alignment.stale.message')}
          />
        )}
        {summary && (
          <>
            <AlignmentCard summary={summary} />
            <PostIssuesCard posts={summary.posts} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

function RemoveButton({projectId, disabled}: {projectId: string; disabled: boolean}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const [isRemoving, setIsRemoving] = useState(false);

  async function removeAlignment(): Promise<void> {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('alignment.removal.title'),
      message: t('alignment.removal.message'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    setIsRemoving(true);
    try {
      await dispatch(deleteAlignment(projectId));
      showToast({title: t('alignment.removal.done')});
    } catch (error) {
      showError(error);
    }
    setIsRemoving(false);
  }

  return (
    <Button
      variant="dangerTinted"
      size="large"
      label={t('common.remove')}
      loading={isRemoving}
      disabled={disabled}
      onPress={removeAlignment}
    />
  );
}
