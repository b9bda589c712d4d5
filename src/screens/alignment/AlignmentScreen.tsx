import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EditorUnavailable} from '../../components/editors/EditorUnavailable';
import {useCanManageProject} from '../../components/useCanManageProject';
import {selectProject, useAppSelector} from '../../redux';
import type {ScreenProps} from '../../types/navigation';
import {AlignmentImport} from './AlignmentImport';
import {AlignmentOverview} from './AlignmentOverview';
import {useAlignmentDocument} from './useAlignmentDocument';

export function AlignmentScreen({route}: ScreenProps<'Alignment'>): ReactElement {
  const {projectId} = route.params;
  const {t} = useTranslation();
  const project = useAppSelector(state => selectProject(state, projectId));
  const canManage = useCanManageProject(projectId);
  const {document, chooseDocument, clearDocument} = useAlignmentDocument();
  // Held here, so that pasted posts survive the choice of another file.
  const [postsCsv, setPostsCsv] = useState('');

  if (!project || !canManage) {
    return <EditorUnavailable message={t('alignment.unavailable')} />;
  }
  if (!document) {
    return <AlignmentOverview project={project} onChooseFile={chooseDocument} />;
  }
  return (
    <AlignmentImport
      key={document.path}
      project={project}
      document={document}
      postsCsv={postsCsv}
      onChangePosts={setPostsCsv}
      onChooseFile={chooseDocument}
      onClose={() => {
        clearDocument();
        setPostsCsv('');
      }}
    />
  );
}
