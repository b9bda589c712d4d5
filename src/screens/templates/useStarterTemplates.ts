import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {createFieldKey} from '../../components/editors/fieldTypes';
import {useErrorToast, useToast} from '../../components/ui';
import {isSameName} from '../../domain/names';
import {STARTER_IDS, type StarterId} from '../../domain/templates/starterDefinitions';
import {buildStarterTemplate} from '../../domain/templates/starterTemplates';
import {
  publishTemplate,
  saveCatalog,
  saveTemplate,
  selectCatalogs,
  selectTemplates,
  useAppDispatch,
  useAppSelector,
} from '../../redux';

export interface Starter {
  id: StarterId;
  name: string;
  description: string;
  isAdded: boolean;
  /** Adds and publishes the starter, or opens the template that has its name. */
  onPress: () => void;
}

export function useStarterTemplates(
  projectId: string,
  openEditor: (templateId: string) => void,
): Starter[] {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const templates = useAppSelector(state => selectTemplates(state, projectId));
  const catalogs = useAppSelector(state => selectCatalogs(state, projectId));
  const isAdding = useRef(false);
  const texts = t('starters', {returnObjects: true});

  async function addStarter(starterId: StarterId) {
    if (isAdding.current) {
      return;
    }
    isAdding.current = true;
    const templateId = createUuid();
    const {newCatalogs, fields, ...settings} = buildStarterTemplate(starterId, {
      texts,
      catalogs,
      createId: createUuid,
      createKey: createFieldKey,
    });
    try {
      for (const {id, name, items} of newCatalogs) {
        await dispatch(saveCatalog(id, {projectId, name, items}));
      }
      // With the fields as its draft, a template whose publish fails can be published by hand.
      await dispatch(
        saveTemplate(templateId, {...settings, projectId, archived: false, draftFields: fields}),
      );
      await dispatch(publishTemplate({templateId, fields}));
      showToast({
        title: t('templates.starters.added', {name: settings.name}),
        action: {label: t('common.edit'), onPress: () => openEditor(templateId)},
      });
    } catch (error) {
      showError(error);
    }
    isAdding.current = false;
  }

  return STARTER_IDS.map(id => {
    const {name, description} = texts.templates[id];
    const added = templates.find(template => isSameName(template.name, name));
    const onPress = () => (added ? openEditor(added.id) : addStarter(id));
    return {id, name, description, isAdded: added !== undefined, onPress};
  });
}
