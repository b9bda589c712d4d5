import type {
  DeletionPreview,
  DeliverableInput,
  DeliverableJob,
  DeliverablePreview,
  DeliverablePreviewRequest,
  InvitationInput,
  Membership,
  MembershipList,
  PasswordInput,
  ProfileInput,
  Project,
  QueryRequest,
  QueryResult,
  RecordHistory,
  ServerRecord,
  ShareLink,
  User,
} from '../types/api';
import type {HttpClient} from './httpClient';

export type LogoParty = 'contractor' | 'client';

/** The calls that are never queued. */
export interface OnlineApi {
  getProfile(): Promise<User>;
  updateProfile(input: ProfileInput): Promise<User>;
  changePassword(input: PasswordInput): Promise<void>;
  previewDeletion(): Promise<DeletionPreview>;
  requestDeletion(): Promise<void>;
  deleteProject(id: string): Promise<void>;
  deleteLogo(projectId: string, party: LogoParty): Promise<Project>;
  deleteAlignment(projectId: string): Promise<Project>;
  listMembers(projectId: string): Promise<MembershipList>;
  inviteMember(projectId: string, input: InvitationInput): Promise<Membership>;
  resendInvitation(membershipId: string): Promise<void>;
  getRecord(id: string): Promise<ServerRecord>;
  getRecordHistory(id: string): Promise<RecordHistory>;
  runQuery(input: QueryRequest): Promise<QueryResult>;
  previewDeliverable(input: DeliverablePreviewRequest): Promise<DeliverablePreview>;
  createDeliverable(input: DeliverableInput): Promise<DeliverableJob>;
  getDeliverable(id: string): Promise<DeliverableJob>;
  deleteDeliverable(id: string): Promise<void>;
  retryDeliverable(id: string): Promise<DeliverableJob>;
  extendDeliverableLink(id: string): Promise<DeliverableJob>;
  revokeDeliverableLink(id: string): Promise<DeliverableJob>;
  createFileLink(key: string): Promise<ShareLink>;
}

export function createOnlineApi({requestJson, requestEmpty}: HttpClient): OnlineApi {
  return {
    getProfile: () => requestJson({url: '/me'}, 'id'),
    updateProfile: data => requestJson({method: 'PUT', url: '/me', data}, 'id'),
    changePassword: data => requestEmpty({method: 'PUT', url: '/me/password', data}, 204),
    previewDeletion: () => requestJson({url: '/me/deletion-preview'}, 'deletesAt'),
    requestDeletion: () => requestEmpty({method: 'POST', url: '/me/deletion-request'}, 202),
    deleteProject: id => requestEmpty({method: 'DELETE', url: `/projects/${id}`}, 204),
    deleteLogo: (projectId, party) =>
      requestJson({method: 'DELETE', url: `/projects/${projectId}/logos/${party}`}, 'id'),
    deleteAlignment: projectId =>
      requestJson({method: 'DELETE', url: `/projects/${projectId}/alignment`}, 'id'),
    listMembers: projectId => requestJson({url: `/projects/${projectId}/members`}, 'memberships'),
    inviteMember: (projectId, data) =>
      requestJson({method: 'POST', url: `/projects/${projectId}/invitations`, data}, 'id'),
    resendInvitation: membershipId =>
      requestEmpty({method: 'POST', url: `/memberships/${membershipId}/resend`}, 202),
    getRecord: id => requestJson({url: `/records/${id}`}, 'id'),
    getRecordHistory: id => requestJson({url: `/records/${id}/history`}, 'events'),
    runQuery: data => requestJson({method: 'POST', url: '/queries/run', data}, 'records'),
    previewDeliverable: data =>
      requestJson({method: 'POST', url: '/deliverables/preview', data}, 'recordCount'),
    createDeliverable: data => requestJson({method: 'POST', url: '/deliverables', data}, 'id'),
    getDeliverable: id => requestJson({url: `/deliverables/${id}`}, 'id'),
    deleteDeliverable: id => requestEmpty({method: 'DELETE', url: `/deliverables/${id}`}, 204),
    retryDeliverable: id => requestJson({method: 'POST', url: `/deliverables/${id}/retry`}, 'id'),
    extendDeliverableLink: id =>
      requestJson({method: 'POST', url: `/deliverables/${id}/link/extension`}, 'id'),
    revokeDeliverableLink: id =>
      requestJson({method: 'DELETE', url: `/deliverables/${id}/link`}, 'id'),
    createFileLink: key =>
      requestJson({method: 'POST', url: `/files/${encodeURIComponent(key)}/link`}, 'expiresAt'),
  };
}
