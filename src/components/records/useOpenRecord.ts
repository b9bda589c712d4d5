import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {ProjectRecord, RecordScope} from '../../types/entities';

/** Returns a stable function that opens a record. After a review, the next one of `scope` opens. */
export function useOpenRecord(scope?: RecordScope): (record: ProjectRecord) => void {
  const navigation = useNavigation();
  return useCallback(
    ({id, projectId}) => navigation.navigate('RecordDetail', {projectId, recordId: id, scope}),
    [navigation, scope],
  );
}
