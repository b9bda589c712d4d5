import {useLayoutEffect, useRef, useState} from 'react';
import {useErrorToast} from '../../components/ui';
import {listFieldChanges} from '../../domain/templates/fieldChanges';
import {
  getStoredDraft,
  keepIfChanged,
  toDraftProperties,
  type TemplateDraft,
} from '../../domain/templates/templateDraft';
import {selectTemplateVersion, updateTemplate, useAppDispatch, useAppSelector} from '../../redux';
import type {Field, Template, TemplateVersion} from '../../types/api';

export interface DraftState {
  /** Those of the draft, else those of the current version. */
  fields: Field[];
  draft?: TemplateDraft;
  currentVersion?: TemplateVersion;
  /** Someone else published after the draft started. */
  isOutdated: boolean;
  /** Someone published or discarded the stored draft. Until the next edit, only this screen has it. */
  isUnsaved: boolean;
  /** Someone else stored a draft after the last edit on this screen. */
  hasOtherDraft: boolean;
  showOtherDraft: () => void;
  /** For callbacks that outlive their render, such as Undo. */
  getLatestFields: () => Field[];
  /** Shows `fields` at once and stores them. Resolves to false, and reverts, when that fails. */
  saveFields: (fields: Field[]) => Promise<boolean>;
}

const NO_FIELDS: Field[] = [];

/** Every edit is stored as the template's draft. A sync never replaces edits made on this screen. */
export function useTemplateDraft(template: Template): DraftState {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const currentVersion = useAppSelector(state =>
    selectTemplateVersion(state, template.currentVersionId ?? ''),
  );
  const [localDraft, setLocalDraft] = useState<TemplateDraft>();
  const [lastWrittenDraft, setLastWrittenDraft] = useState<TemplateDraft>();
  const storedDraft = getStoredDraft(template, currentVersion);
  const draft = localDraft ? keepIfChanged(localDraft, currentVersion) : storedDraft;
  const fields = (draft ?? currentVersion)?.fields ?? NO_FIELDS;
  const baseVersionId = draft ? draft.baseVersionId : template.currentVersionId;
  const isOutdated = baseVersionId !== template.currentVersionId;

  const isWriting = localDraft !== undefined && localDraft !== lastWrittenDraft;
  const hasOtherDraft =
    localDraft !== undefined &&
    !isWriting &&
    storedDraft !== undefined &&
    listFieldChanges(fields, storedDraft.fields).length > 0;

  const latest = useRef({fields, baseVersionId, currentVersion, localDraft});
  useLayoutEffect(() => {
    latest.current = {fields, baseVersionId, currentVersion, localDraft};
  });

  async function saveFields(nextFields: Field[]) {
    const previous = latest.current;
    const edited = {fields: nextFields, baseVersionId: previous.baseVersionId};
    const nextDraft = keepIfChanged(edited, previous.currentVersion);
    setLocalDraft(edited);
    try {
      await dispatch(updateTemplate(template.id, toDraftProperties(nextDraft)));
      setLastWrittenDraft(nextDraft);
      // Without changes to protect, the screen follows the stored template again.
      setLocalDraft(current => (current === edited ? nextDraft : current));
      return true;
    } catch (error) {
      setLocalDraft(current => (current === edited ? previous.localDraft : current));
      showError(error);
      return false;
    }
  }

  return {
    fields,
    draft,
    currentVersion,
    isOutdated,
    isUnsaved: draft !== undefined && !isWriting && storedDraft === undefined,
    hasOtherDraft,
    showOtherDraft: () => setLocalDraft(undefined),
    getLatestFields: () => latest.current.fields,
    saveFields,
  };
}
