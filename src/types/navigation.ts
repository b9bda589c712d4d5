import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import type {CodePurpose, DeliverableFormat, QueryFilters} from './api';
import type {QueryDraft, RecordScope} from './entities';

export type ProjectTabKey =
  'records' | 'templates' | 'catalogs' | 'queries' | 'deliverables' | 'members';

export type RootStackParamList = {
  SignIn: undefined;
  RequestCode: {purpose: CodePurpose; email: string};
  EnterCode: {purpose: CodePurpose; email: string};
  SignInLink: {purpose: CodePurpose; token: string};
  ProjectList: undefined;
  ProjectForm: {projectId: string} | undefined;
  ProjectHome: {projectId: string; tab?: ProjectTabKey; isTransferringRole?: boolean};
  RecordForm: {projectId: string; templateId: string} | {projectId: string; recordId: string};
  RecordDetail: {
    projectId: string;
    recordId: string;
    /** After a review, the next submitted record of this scope opens. Defaults to the project. */
    scope?: RecordScope;
    isNextInReview?: boolean;
  };
  RecordConflict: {projectId: string; recordId: string};
  TemplateEditor: {projectId: string; templateId: string};
  CatalogEditor: {projectId: string; catalogId: string};
  CatalogImport: {projectId: string; catalogId: string};
  /** `filters` are those of an exported query or of an earlier deliverable. */
  NewDeliverable: {projectId: string; filters?: QueryFilters; format?: DeliverableFormat};
  Alignment: {projectId: string};
  ReportSettings: {projectId: string};
  SyncQueue: {projectId: string} | undefined;
  Settings: undefined;
  DataDeletion: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export interface RecordsView extends RecordScope {
  isMapShown: boolean;
}

/** What Project home passes to each of its tabs. */
export interface ProjectTabProps {
  projectId: string;
  /** The summary card and sync banner. A tab renders it first in its list, so it scrolls away. */
  header: ReactElement;
  onSelectTab: (tab: ProjectTabKey) => void;
  /** The Records tab's state, which outlasts a visit to another tab. The summary card also sets it. */
  recordsView: RecordsView;
  onRecordsViewChange: (changes: Partial<RecordsView>) => void;
  /** The Queries tab's query, which outlasts a visit to another tab. */
  queryDraft: QueryDraft;
  onQueryDraftChange: (draft: QueryDraft) => void;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
