import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {describeItemCount} from '../../components/editors/describeCatalog';
import {EditorUnavailable} from '../../components/editors/EditorUnavailable';
import {NameSheet} from '../../components/editors/NameSheet';
import {
  Button,
  ButtonRow,
  EmptyState,
  Footer,
  IconButton,
  Screen,
  ScrollContent,
  TopBar,
  useToast,
} from '../../components/ui';
import {useCanManageProject} from '../../components/useCanManageProject';
import {formatQuantity} from '../../domain/decimal';
import {MAX_CATALOG_ITEM_COUNT} from '../../domain/limits';
import {saveCatalog, selectCatalogs, useAppDispatch, useAppSelector} from '../../redux';
import type {CatalogItem} from '../../types/api';
import type {ScreenProps} from '../../types/navigation';
import {CatalogItemList} from './components/CatalogItemList';
import {CatalogItemSheet} from './components/CatalogItemSheet';
import {CatalogUsage} from './components/CatalogUsage';

export function CatalogEditorScreen({
  navigation,
  route,
}: ScreenProps<'CatalogEditor'>): ReactElement {
  const {projectId, catalogId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const canManage = useCanManageProject(projectId);
  const catalogs = useAppSelector(state => selectCatalogs(state, projectId));
  const [itemSheet, setItemSheet] = useState<{item?: CatalogItem} | null>(null);
  const [isRenaming, setIsRenaming] = useState(false);
  const catalog = catalogs.find(({id}) => id === catalogId);
  if (!canManage || !catalog) {
    return <EditorUnavailable />;
  }

  const startNewItem = () => {
    if (catalog.items.length < MAX_CATALOG_ITEM_COUNT) {
      setItemSheet({});
    } else {
      const limit = formatQuantity(MAX_CATALOG_ITEM_COUNT);
      showToast({tone: 'danger', title: t('catalogs.limit', {limit})});
    }
  };

  return (
    <Screen
      footer={
        <Footer>
          <ButtonRow>
            <Button
              variant="tinted"
              size="large"
              icon={FileSpreadsheet}
              label={t('catalogs.import.action')}
              onPress={() => navigation.navigate('CatalogImport', {projectId, catalogId})}
            />
            <Button
              size="large"
              icon={Plus}
              label={t('catalogs.item.add')}
              onPress={startNewItem}
            />
          </ButtonRow>
        </Footer>
      }
    >
      <TopBar
        title={catalog.name}
        subtitle={describeItemCount(t, catalog)}
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon={Pencil}
            label={t('catalogs.rename')}
            onPress={() => setIsRenaming(true)}
          />
        }
      />
      {catalog.items.length > 0 ? (
        <CatalogItemList
          items={catalog.items}
          header={<CatalogUsage catalog={catalog} />}
          onPressItem={item => setItemSheet({item})}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icon={ListPlus}
            title={t('catalogs.items.emptyTitle')}
            message={t('catalogs.items.emptyMessage')}
          />
        </ScrollContent>
      )}
      {itemSheet && (
        <CatalogItemSheet
          catalog={catalog}
          item={itemSheet.item}
          onClose={() => setItemSheet(null)}
        />
      )}
      {isRenaming && (
        <NameSheet
          title={t('catalogs.rename')}
          label={t('catalogs.name')}
          submitLabel={t('common.save')}
          initialName={catalog.name}
          otherNames={catalogs.filter(other => other !== catalog).map(({name}) => name)}
          duplicateMessage={t('catalogs.nameTaken')}
          onSubmit={name => dispatch(saveCatalog(catalogId, {projectId, name, items: []}))}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}
