import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EditorUnavailable} from '../../components/editors/EditorUnavailable';
import {useToast} from '../../components/ui';
import {useCanManageProject} from '../../components/useCanManageProject';
import {useDiscardGuard} from '../../components/useDiscardGuard';
import {listImportWrites, type CatalogImportPlan} from '../../domain/catalogs/catalogImport';
import {formatQuantity} from '../../domain/decimal';
import {isBlank} from '../../domain/text';
import {saveCatalog, selectCatalog, useAppDispatch, useAppSelector} from '../../redux';
import type {ScreenProps} from '../../types/navigation';
import {ImportPreviewStep} from './components/ImportPreviewStep';
import {ImportTextStep} from './components/ImportTextStep';

export function CatalogImportScreen({
  navigation,
  route,
}: ScreenProps<'CatalogImport'>): ReactElement {
  const {projectId, catalogId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const canManage = useCanManageProject(projectId);
  const catalog = useAppSelector(state => selectCatalog(state, catalogId));
  const [text, setText] = useState('');
  const [isPreviewing, setIsPreviewing] = useState(false);
  const goBackAfterSave = useDiscardGuard(!isBlank(text));
  if (!canManage || !catalog) {
    return <EditorUnavailable />;
  }

  const importItems = async (plan: CatalogImportPlan) => {
    const items = listImportWrites(plan);
    await dispatch(saveCatalog(catalogId, {projectId, name: catalog.name, items}));
    showToast({
      title: t('catalogs.import.done'),
      message: t('catalogs.import.doneMessage', {
        added: formatQuantity(plan.added.length),
        updated: formatQuantity(plan.updated.length),
      }),
    });
    goBackAfterSave();
  };

  return isPreviewing ? (
    <ImportPreviewStep
      catalog={catalog}
      text={text}
      onImport={importItems}
      onEditText={() => setIsPreviewing(false)}
      onClose={navigation.goBack}
    />
  ) : (
    <ImportTextStep
      catalogName={catalog.name}
      text={text}
      onChangeText={setText}
      onPreview={() => setIsPreviewing(true)}
      onClose={navigation.goBack}
    />
  );
}
