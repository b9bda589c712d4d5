import {useNavigation, usePreventRemove} from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  Footer,
  Screen,
  ScrollContent,
  TopBar,
  useErrorToast,
  useToast,
} from '../../components/ui';
import {useGuardedClose} from '../../components/useDiscardGuard';
import {formatKilometerRange} from '../../domain/kilometerPoint';
import {useFormatters} from '../../i18n';
import type {PickedDocument} from '../../platform';
import {saveAlignment, useAppDispatch} from '../../redux';
import type {Project} from '../../types/api';
import {AlignmentCard, AlignmentCardSkeleton} from './components/AlignmentCard';
import {ImportSources} from './components/ImportSources';
import {PostIssuesCard} from './components/PostIssuesCard';
import {PostsSheet} from './components/PostsSheet';
import {RejectionNotice} from './components/RejectionNotice';
import {RouteChoice} from './components/RouteChoice';
import {describeRejection, type FixAction} from './describeRejection';
import {useAlignmentPreview} from './useAlignmentPreview';

interface AlignmentImportProps {
  project: Project;
  document: PickedDocument;
  /** Empty when the posts come from the file. */
  postsCsv: string;
  onChangePosts: (postsCsv: string) => void;
  onChooseFile: () => void;
  onClose: () => void;
}

/** Previews a chosen file, and saves it as the project's alignment. */
export function AlignmentImport({
  project,
  document,
  postsCsv,
  onChangePosts,
  onChooseFile,
  onClose,
}: AlignmentImportProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const [routeIndex, setRouteIndex] = useState<number>();
  const [isReversed, setIsReversed] = useState(false);
  const [isEditingPosts, setIsEditingPosts] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const file = {path: document.path, postsCsv: postsCsv || undefined, routeIndex, isReversed};
  const {routes, summary, error, isLoading, retry} = useAlignmentPreview(project, file);

  const closeAfterConfirmation = useGuardedClose(postsCsv !== '', onClose);
  // Android back and the iOS swipe return to the overview, as the close button does.
  usePreventRemove(true, closeAfterConfirmation);

  const range = formatKilometerRange(project.kmStart ?? 0, project.kmEnd);
  const rejection =
    error && !isLoading ? describeRejection(error, {t, formatters, postsCsv, range}) : undefined;
  const fixHandlers: Record<FixAction, () => void> = {
    chooseFile: onChooseFile,
    editPosts: () => setIsEditingPosts(true),
    editRange: () => navigation.navigate('ProjectForm', {projectId: project.id}),
    retry,
  };

  async function saveFile(): Promise<void> {
    if (!summary) {
      showToast({tone: 'warning', title: t('alignment.errors.route_required.message')});
      return;
    }
    setIsSaving(true);
    try {
      await dispatch(saveAlignment(project.id, file));
      showToast({title: t('alignment.saved'), message: t('alignment.savedMessage')});
      onClose();
    } catch (saveError) {
      showError(saveError);
      setIsSaving(false);
    }
  }

  const footer = rejection ? (
    <Button
      size="large"
      label={t(`alignment.fix.${rejection.fixAction}`)}
      onPress={fixHandlers[rejection.fixAction]}
    />
  ) : (
    <Button
      size="large"
      label={t(isLoading ? 'alignment.reading' : 'alignment.save')}
      loading={isLoading || isSaving}
      onPress={saveFile}
    />
  );

  return (
    <Screen footer={<Footer>{footer}</Footer>}>
      <TopBar
        title={t('alignment.previewTitle')}
        subtitle={t('alignment.notSaved')}
        onClose={closeAfterConfirmation}
      />
      <ScrollContent>
        <ImportSources
          document={document}
          hasPastedPosts={postsCsv !== ''}
          hasFilePosts={summary?.calibration === 'posts'}
          onChooseFile={fixHandlers.chooseFile}
          onEditPosts={fixHandlers.editPosts}
        />
        {routes.length > 1 && (
          <RouteChoice
            routes={routes}
            selectedIndex={routeIndex}
            onSelect={index => {
              setRouteIndex(index);
              setIsReversed(false);
            }}
          />
        )}
        {rejection && <RejectionNotice rejection={rejection} />}
        {isLoading && !summary && <AlignmentCardSkeleton label={t('alignment.reading')} />}
        {summary && (
          <>
            <AlignmentCard summary={summary}>
              {summary.calibration === 'projectRange' && (
                <Button
                  variant="tinted"
                  icon={ArrowLeftRight}
                  label={t('alignment.flip')}
                  disabled={isLoading}
                  onPress={() => setIsReversed(!isReversed)}
                />
              )}
            </AlignmentCard>
            <PostIssuesCard posts={summary.posts} />
            {project.alignmentId !== undefined && (
              <AppText color="textSecondary" align="center">
                {t('alignment.replacementNote')}
              </AppText>
            )}
          </>
        )}
      </ScrollContent>
      {isEditingPosts && (
        <PostsSheet
          initialText={postsCsv}
          onApply={onChangePosts}
          onClose={() => setIsEditingPosts(false)}
        />
      )}
    </Screen>
  );
}
