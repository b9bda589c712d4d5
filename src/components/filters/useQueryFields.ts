import {useMemo} from 'react';
import {listQueryFields, type QueryField} from '../../domain/queries/queryFields';
import {selectTemplates, selectTemplateVersions, useAppSelector} from '../../redux';

export function useQueryFields(projectId: string): QueryField[] {
  const templates = useAppSelector(state => selectTemplates(state, projectId));
  const versions = useAppSelector(state => selectTemplateVersions(state, projectId));
  return useMemo(() => listQueryFields(templates, versions), [templates, versions]);
}
