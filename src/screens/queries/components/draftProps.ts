import type {QueryDraft} from '../../../types/entities';

export interface DraftProps {
  projectId: string;
  draft: QueryDraft;
  onChange: (draft: QueryDraft) => void;
}
