import {useNavigation} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, View} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {NameSheet} from '../../components/editors/NameSheet';
import {usePendingIds} from '../../components/editors/usePendingIds';
import {FirstSyncState} from '../../components/sync/FirstSyncState';
import {
  Banner,
  Card,
  FloatingButton,
  ScrollContent,
  SectionHeader,
  Stack,
} from '../../components/ui';
import {useSyncRefresh} from '../../components/useSyncRefresh';
import {
  saveTemplate,
  selectHasLoadedProject,
  selectPublishNotices,
  selectRecords,
  selectTemplates,
  useAppDispatch,
  useAppSelector,
} from '../../redux';
import type {Template} from '../../types/api';
import type {ProjectTabProps} from '../../types/navigation';
import {NewTemplateSheet} from './components/NewTemplateSheet';
import {PublishNoticeBanner} from './components/PublishNoticeBanner';
import {StarterList} from './components/StarterList';
import {TemplateCard} from './components/TemplateCard';
import {useStarterTemplates} from './useStarterTemplates';

const DEFAULT_SETTINGS = {pdfLayout: 'card', photosPerPage: 4, archived: false} as const;

export function TemplatesTab({projectId, header, onSelectTab}: ProjectTabProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const refreshProps = useSyncRefresh();
  const templates = useAppSelector(state => selectTemplates(state, projectId));
  const notices = useAppSelector(state => selectPublishNotices(state, projectId));
  const hasLoaded = useAppSelector(state => selectHasLoadedProject(state, projectId));
  const hasRecords = useAppSelector(state => selectRecords(state, projectId).length > 0);
  const pendingIds = usePendingIds(projectId);
  const [openSheet, setOpenSheet] = useState<'new' | 'name' | null>(null);

  const openEditor = (templateId: string) =>
    navigation.navigate('TemplateEditor', {projectId, templateId});
  const starters = useStarterTemplates(projectId, openEditor);

  async function createTemplate(name: string) {
    const templateId = createUuid();
    await dispatch(saveTemplate(templateId, {projectId, name, ...DEFAULT_SETTINGS}));
    openEditor(templateId);
  }

  const renderCards = (group: Template[]) => (
    <Stack gap="md">
      {group.map(template => (
        <TemplateCard
          key={template.id}
          template={template}
          isPending={pendingIds.has(template.id)}
          onPress={() => openEditor(template.id)}
        />
      ))}
    </Stack>
  );
  const activeTemplates = templates.filter(template => !template.archived);
  const archivedTemplates = templates.filter(template => template.archived);
  const isEmpty = hasLoaded && activeTemplates.length === 0;
  const isReadyForFirstRecord =
    hasLoaded && !hasRecords && activeTemplates.some(template => template.currentVersion > 0);

  return (
    <>
      <ScrollContent hasFloatingButton refreshControl={<RefreshControl {...refreshProps} />}>
        <View>
          {header}
          <SectionHeader
            title={t(isEmpty ? 'templates.emptyTitle' : 'templates.title')}
            caption={t(isEmpty ? 'templates.emptyMessage' : 'templates.caption')}
          />
        </View>
        {notices.map(notice => (
          <PublishNoticeBanner key={notice.templateId} notice={notice} />
        ))}
        {activeTemplates.length > 0 && renderCards(activeTemplates)}
        {isReadyForFirstRecord && (
          <Banner
            icon={ClipboardList}
            title={t('templates.nextStep.title')}
            message={t('templates.nextStep.message')}
            action={{label: t('common.openRecords'), onPress: () => onSelectTab('records')}}
          />
        )}
        {activeTemplates.length === 0 && !hasLoaded && <FirstSyncState projectId={projectId} />}
        {isEmpty && (
          <Card>
            <StarterList starters={starters} />
          </Card>
        )}
        {archivedTemplates.length > 0 && (
          <>
            <SectionHeader title={t('templates.archived')} />
            {renderCards(archivedTemplates)}
          </>
        )}
      </ScrollContent>
      <FloatingButton label={t('templates.create')} onPress={() => setOpenSheet('new')} />
      <NewTemplateSheet
        visible={openSheet === 'new'}
        starters={starters}
        onSelectBlank={() => setOpenSheet('name')}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === 'name' && (
        <NameSheet
          title={t('templates.blank')}
          label={t('templates.name')}
          submitLabel={t('templates.createAction')}
          otherNames={templates.map(template => template.name)}
          duplicateMessage={t('templates.nameTaken')}
          onSubmit={createTemplate}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
