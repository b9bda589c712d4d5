import {FlashList} from '@shopify/flash-list';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Badge,
  Banner,
  Button,
  ButtonRow,
  Footer,
  ListRow,
  Screen,
  Stack,
  TopBar,
  useErrorToast,
  useListContentStyle,
} from '../../../components/ui';
import {parseCatalogCsv, type CatalogCsvError} from '../../../domain/catalogCsv';
import {
  planCatalogImport,
  type CatalogImportPlan,
  type ImportedItem,
} from '../../../domain/catalogs/catalogImport';
import {formatQuantity} from '../../../domain/decimal';
import {MAX_CATALOG_ITEM_COUNT} from '../../../domain/limits';
import {createStylesHook} from '../../../theme';
import type {CatalogWithItems} from '../../../types/entities';
import {CatalogItemRow} from './CatalogItemRow';
import {GroupedRow} from './GroupedRow';
import {ImportGroupTabs, type ImportGroup} from './ImportGroupTabs';
import {ImportOptions, type ImportChoices} from './ImportOptions';

interface ImportPreviewStepProps {
  catalog: CatalogWithItems;
  text: string;
  onImport: (plan: CatalogImportPlan) => Promise<void>;
  onEditText: () => void;
  onClose: () => void;
}

/** The first group with rows is shown until the user picks one. */
const GROUPS_BY_PRIORITY: ImportGroup[] = ['rejected', 'added', 'updated', 'unchanged'];

export function ImportPreviewStep({
  catalog,
  text,
  onImport,
  onEditText,
  onClose,
}: ImportPreviewStepProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const showError = useErrorToast();
  const contentStyle = useListContentStyle();
  const [choices, setChoices] = useState<ImportChoices>({});
  const [selectedGroup, setSelectedGroup] = useState<ImportGroup>();
  const [isImporting, setIsImporting] = useState(false);
  const result = useMemo(
    () => parseCatalogCsv(text, choices.columns, choices.hasHeader),
    [text, choices],
  );
  const plan = useMemo(() => planCatalogImport(catalog.items, result), [catalog.items, result]);

  const rowsByGroup = {...plan, rejected: result.errors};
  const group =
    selectedGroup ?? GROUPS_BY_PRIORITY.find(name => rowsByGroup[name].length > 0) ?? 'added';
  const rows: (ImportedItem | CatalogCsvError)[] = rowsByGroup[group];
  const count = plan.excessCount > 0 ? 0 : plan.added.length + plan.updated.length;

  function importItems() {
    setIsImporting(true);
    onImport(plan).catch(error => {
      setIsImporting(false);
      showError(error);
    });
  }

  const header = (
    <Stack gap="md" style={styles.header}>
      {plan.excessCount > 0 && (
        <Banner
          tone="danger"
          message={t('catalogs.import.excess', {
            limit: formatQuantity(MAX_CATALOG_ITEM_COUNT),
            value: formatQuantity(plan.excessCount),
          })}
        />
      )}
      {result.availableColumns.length > 0 && (
        <ImportOptions
          result={result}
          onChange={changes => {
            setChoices({...choices, ...changes});
            setSelectedGroup(undefined);
          }}
        />
      )}
      <ImportGroupTabs rowsByGroup={rowsByGroup} value={group} onSelect={setSelectedGroup} />
    </Stack>
  );

  return (
    <Screen
      footer={
        <Footer>
          <ButtonRow>
            <Button
              variant="secondary"
              size="large"
              label={t('catalogs.import.editText')}
              onPress={onEditText}
            />
            <Button
              size="large"
              label={
                count > 0
                  ? t('catalogs.import.confirm', {count, value: formatQuantity(count)})
                  : t('catalogs.import.nothing')
              }
              disabled={count === 0}
              loading={isImporting}
              onPress={importItems}
            />
          </ButtonRow>
        </Footer>
      }
    >
      <TopBar title={t('catalogs.import.previewTitle')} subtitle={catalog.name} onClose={onClose} />
      <FlashList
        data={rows}
        renderItem={({item, index}) => (
          <GroupedRow index={index} rowCount={rows.length}>
            {'reason' in item ? <RejectedRow error={item} /> : <CatalogItemRow item={item} />}
          </GroupedRow>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.empty}>
            {t('catalogs.import.emptyGroup')}
          </AppText>
        }
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

function RejectedRow({error}: {error: CatalogCsvError}): ReactElement {
  const {t} = useTranslation();
  const {lineNumber, firstLineNumber, reason, text} = error;
  return (
    <ListRow
      leading={<Badge tone="danger" label={t('catalogs.import.line', {lineNumber})} />}
      title={t(`catalogs.import.reasons.${reason}`, {firstLineNumber})}
      subtitle={text || undefined}
    />
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  header: {paddingBottom: spacing.md},
  empty: {padding: spacing.xxl},
}));
