import type {DeliverableJob} from '../../types/api';
import {listProjectRows} from '../entities/projectRows';
import {createKeyedSelector} from '../memoize';
import {sortNewestFirst} from '../lists';

export const selectDeliverables = createKeyedSelector(
  ({entities}) => [entities.deliverableJobs],
  ({entities}, projectId: string): DeliverableJob[] =>
    sortNewestFirst(listProjectRows(entities.deliverableJobs, projectId)),
);
