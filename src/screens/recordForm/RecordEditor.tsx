import {useNavigation} from '@react-navigation/native';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useMemo, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {
  FormProvider,
  useNewFormStore,
  type FormEnvironment,
} from '../../components/form/FormContext';
import {FormFields} from '../../components/form/FormFields';
import {
  Banner,
  Button,
  Footer,
  IconButton,
  Row,
  Screen,
  ScrollContent,
  TopBar,
  useToast,
} from '../../components/ui';
import {listInputNames} from '../../domain/form/formSections';
import {translateError, translateFieldError} from '../../i18n';
import {selectRecord, selectTemplate, useAppSelector} from '../../redux';
import {createStylesHook, useTheme} from '../../theme';
import type {FieldError} from '../../types/api';
import {AutosaveLabel} from './AutosaveLabel';
import type {OpenedForm} from './openForm';
import {RecordNotices} from './RecordNotices';
import {useAutosave} from './useAutosave';
import {useRecordActions} from './useRecordActions';

export function RecordEditor({form, version, record}: OpenedForm): ReactElement {
  const styles = useStyles();
  const {spacing} = useTheme();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isMotionReduced = useReducedMotion();
  const template = useAppSelector(state => selectTemplate(state, version.templateId));
  const isDraft = useAppSelector(state => selectRecord(state, form.recordId)?.status === 'draft');
  const store = useNewFormStore(version.fields, form, record?.syncError?.fieldErrors);
  const {autosaver, autosave} = useAutosave(store);
  const environment = useMemo<FormEnvironment>(
    () => ({
      store,
      projectId: form.projectId,
      inputViews: new Map(),
      flushAutosave: autosaver.flush,
    }),
    [store, form.projectId, autosaver],
  );
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealErrors(errors: FieldError[]) {
    const inputName = listInputNames(version.fields).find(name =>
      errors.some(error => error.field === name),
    );
    const view = inputName && environment.inputViews.get(inputName);
    if (view && contentRef.current) {
      view.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({y: y - spacing.lg, animated: !isMotionReduced}),
      );
    }
    showToast({
      tone: 'danger',
      title: t('form.errorCount', {count: errors.length}),
      // An error of the whole record has no input to appear under.
      message: !inputName && errors[0] ? translateFieldError(t, errors[0]) : undefined,
    });
  }

  const isReturned = record?.status === 'returned';
  const {runningAction, failure, saveForm, deleteDraft} = useRecordActions({
    store,
    autosaver,
    templateId: version.templateId,
    blankForm: record ? undefined : form,
    isReturned,
    onInvalid: revealErrors,
  });
  const saveError = failure ?? (autosave.status === 'failed' ? autosave.error : undefined);

  const footer = (
    <Footer>
      {saveError !== undefined && <Banner tone="danger" message={translateError(t, saveError)} />}
      <Row wrap gap="md">
        <Button
          variant="secondary"
          size="large"
          label={t(isReturned ? 'form.saveChanges' : 'form.saveDraft')}
          loading={runningAction === 'saveDraft'}
          onPress={() => saveForm('saveDraft')}
          style={styles.saveButton}
        />
        <Button
          size="large"
          label={t('form.submit')}
          loading={runningAction === 'submit'}
          onPress={() => saveForm('submit')}
          style={styles.submitButton}
        />
      </Row>
    </Footer>
  );

  return (
    <Screen footer={footer}>
      <TopBar
        title={template?.name}
        subtitle={
          <AutosaveLabel
            status={saveError === undefined ? autosave.status : 'failed'}
            recordStatus={record?.status}
          />
        }
        onClose={() => navigation.goBack()}
        actions={
          isDraft && (
            <IconButton icon={Trash2} label={t('form.delete.action')} onPress={deleteDraft} />
          )
        }
      />
      <ScrollContent ref={scrollViewRef}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {record && <RecordNotices record={record} />}
          <FormProvider environment={environment}>
            <FormFields />
          </FormProvider>
          {template && !template.archived && !isReturned && (
            <Button
              variant="tinted"
              size="large"
              icon={CopyPlus}
              label={t('form.submitAndAddAnother')}
              loading={runningAction === 'submitAndAddAnother'}
              onPress={() => saveForm('submitAndAddAnother')}
            />
          )}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  saveButton: {flexGrow: 1},
  submitButton: {flexGrow: 6},
  content: {gap: spacing.lg},
}));
