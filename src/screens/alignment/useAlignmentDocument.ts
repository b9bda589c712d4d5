import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorToast, useToast} from '../../components/ui';
import {MAX_ALIGNMENT_FILE_BYTES} from '../../domain/limits';
import {usePlatform, type FileStore, type PickedDocument} from '../../platform';

interface AlignmentDocument {
  document: PickedDocument | null;
  /** Keeps the current document when the picker is cancelled or the file is too large. */
  chooseDocument: () => void;
  clearDocument: () => void;
}

/** The system also clears the cache, so a failure is ignored. */
function discardDocument(files: FileStore, {path}: PickedDocument): void {
  files.remove(path).catch(() => undefined);
}

/** Holds the chosen file, and removes its copy when it is replaced or the screen closes. */
export function useAlignmentDocument(): AlignmentDocument {
  const {t} = useTranslation();
  const {documents, files} = usePlatform();
  const showToast = useToast();
  const showError = useErrorToast();
  const [document, setDocument] = useState<PickedDocument | null>(null);

  useEffect(
    () => (document ? () => discardDocument(files, document) : undefined),
    [document, files],
  );

  function acceptDocument(pickedDocument: PickedDocument | null): void {
    if (!pickedDocument) {
      return;
    }
    if (pickedDocument.sizeBytes <= MAX_ALIGNMENT_FILE_BYTES) {
      setDocument(pickedDocument);
      return;
    }
    discardDocument(files, pickedDocument);
    showToast({
      tone: 'danger',
      title: t('alignment.errors.too_large.title'),
      message: t('alignment.errors.too_large.message'),
    });
  }

  return {
    document,
    chooseDocument: () => documents.pickDocument().then(acceptDocument, showError),
    clearDocument: () => setDocument(null),
  };
}
