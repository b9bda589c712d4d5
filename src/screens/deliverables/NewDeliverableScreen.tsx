import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {QueryFilterChips} from '../../components/filters/QueryFilterChips';
import {TeamSyncList} from '../../components/members/TeamSyncList';
import {useLiveSummary} from '../../components/records/useLiveSummary';
import {
  Button,
  Footer,
  Screen,
  ScrollContent,
  Stack,
  TopBar,
  useErrorToast,
} from '../../components/ui';
import {DEFAULT_DELIVERABLE_FILTERS, getRecordCountProblem} from '../../domain/deliverables';
import {createDeliverable, previewDeliverable, useAppDispatch} from '../../redux';
import type {ScreenProps} from '../../types/navigation';
import {FormatPicker} from './components/FormatPicker';
import {PreviewCard} from './components/PreviewCard';
import {SelectionHeading} from './components/SelectionHeading';

export function NewDeliverableScreen({
  navigation,
  route,
}: ScreenProps<'NewDeliverable'>): ReactElement {
  const {projectId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const [filters, setFilters] = useState(route.params.filters ?? DEFAULT_DELIVERABLE_FILTERS);
  const [format, setFormat] = useState(route.params.format ?? 'pdf');
  const [isSubmitting, setIsSubmitting] = useState(false);

  const request = useMemo(() => ({projectId, queryFilters: filters}), [projectId, filters]);
  // The id lasts as long as the choices, so a retry after a lost response creates no second job.
  const input = useMemo(() => ({...request, format, id: createUuid()}), [request, format]);
  const preview = useLiveSummary(previewDeliverable, request);
  const canGenerate =
    !preview.isLoading && preview.result && !getRecordCountProblem(preview.result);
  const chipProps = {projectId, filters, onChange: setFilters};

  async function generateDeliverable() {
    setIsSubmitting(true);
    try {
      await dispatch(createDeliverable(input));
      if (navigation.isFocused()) {
        navigation.popTo('ProjectHome', {projectId, tab: 'deliverables'});
      }
    } catch (error) {
      showError(error);
      setIsSubmitting(false);
    }
  }

  const footer = (
    <Footer>
      <Button
        size="large"
        label={t('deliverables.form.generate', {format: t(`deliverables.format.${format}.name`)})}
        loading={isSubmitting}
        disabled={!canGenerate}
        onPress={generateDeliverable}
      />
    </Footer>
  );

  return (
    <Screen footer={footer}>
      <TopBar title={t('deliverables.new')} onClose={navigation.goBack} />
      <ScrollContent>
        <FormatPicker value={format} onSelect={setFormat} />
        <Stack gap="xs">
          <SelectionHeading {...chipProps} />
          <QueryFilterChips {...chipProps} />
        </Stack>
        <PreviewCard {...chipProps} format={format} preview={preview} />
        <TeamSyncList projectId={projectId} />
      </ScrollContent>
    </Screen>
  );
}
