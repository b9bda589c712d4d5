import Bookmark from 'lucide-react-native/icons/bookmark';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, IconButton, Row, SectionHeader} from '../../../components/ui';
import {hasFilters, isSameFilters} from '../../../domain/queries/queryFilters';
import {selectSavedQueries, useAppSelector} from '../../../redux';
import type {DraftProps} from './draftProps';
import {SavedQuerySheet} from './SavedQuerySheet';

/** Names the query on screen, and opens the saved ones. */
export function QueryHeading({
  projectId,
  draft,
  onChange,
  onClear,
}: DraftProps & {onClear: () => void}): ReactElement {
  const {t} = useTranslation();
  const queries = useAppSelector(state => selectSavedQueries(state, projectId));
  const [isOpen, setIsOpen] = useState(false);
  const savedQuery = queries.find(({id}) => id === draft.savedQueryId);
  const isChanged = savedQuery && !isSameFilters(savedQuery.filters, draft.filters);
  const openProps = {
    icon: Bookmark,
    label: t('queries.saved.open', {count: queries.length}),
    onPress: () => setIsOpen(true),
  };
  // Beside the clear button, the label would leave no room for a long name.
  const actions =
    savedQuery || hasFilters(draft.filters) ? (
      <Row gap="xxs">
        <IconButton
          variant="plain"
          tone="info"
          icon={FunnelX}
          label={t('queries.clear')}
          onPress={onClear}
        />
        <IconButton variant="plain" tone="info" {...openProps} />
      </Row>
    ) : (
      <Button variant="text" {...openProps} />
    );

  return (
    <>
      <SectionHeader
        title={savedQuery?.name ?? t('queries.new')}
        caption={isChanged ? t('queries.saved.changed') : undefined}
        action={actions}
      />
      {isOpen && (
        <SavedQuerySheet
          projectId={projectId}
          onSelect={({id, filters}) => {
            setIsOpen(false);
            onChange({filters, savedQueryId: id});
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
