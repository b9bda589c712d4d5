import {
  canViewRecord,
  getStatusAfterReview,
  getStatusAfterSave,
} from '../../src/domain/permissions';
import type {
  DeliverableJob,
  RecordInput,
  ReviewInput,
  Role,
  ServerRecord,
  Session,
  User,
} from '../../src/types/api';
import {
  createChangePage,
  createServerRecord,
  createUser,
  project,
  template,
  templateVersion,
} from './fixtures';
import {createProblem, getOperationId, getRoute, type HttpRequest, type HttpResponse} from './http';

const toResponse = (data: unknown): HttpResponse => ({status: 200, data: JSON.stringify(data)});

/**
 * The sign-in, feed, record and photo endpoints of one project, for tests of the app's own logic.
 * dev/sync checks the same protocol against the real server.
 */
export class FakeApi {
  readonly records = new Map<string, ServerRecord>();
  readonly jobs = new Map<string, DeliverableJob>();
  /** The role of each member, by user id. */
  readonly roles = new Map<string, Role>();
  project = project;
  epoch = 'first';
  /** Incrementing a generation invalidates the tokens that were issued before. */
  accessTokenGeneration = 0;
  refreshTokenGeneration = 0;
  private sequence = 0;
  private readonly deletedIds = new Set<string>();
  private readonly outcomes = new Map<string, HttpResponse>();

  /** Stores a new version of a record, as a write from another device does. */
  putRecord(properties: Partial<ServerRecord> & {id: string}): ServerRecord {
    const updatedAt = new Date(Date.UTC(2026, 2, 10) + this.sequence).toISOString();
    const merged = {...this.records.get(properties.id), updatedAt, ...properties};
    const record = createServerRecord({...merged, sequence: ++this.sequence});
    this.records.set(record.id, record);
    return record;
  }

  readonly handleRequest = async (request: HttpRequest): Promise<HttpResponse> => {
    const route = getRoute(request);
    const body = typeof request.data === 'string' ? JSON.parse(request.data) : undefined;
    if (route === 'POST /auth/login') {
      return toResponse(this.createSession(body.email.split('@')[0]));
    }
    if (route === 'POST /auth/refresh') {
      const [name, generation] = body.refreshToken.split(':');
      return Number(generation) === this.refreshTokenGeneration
        ? toResponse(this.createSession(name))
        : createProblem(401, 'invalid_refresh_token');
    }
    const [, name = '', generation] = String(request.headers.get('Authorization')).split(/[ :]/);
    if (Number(generation) !== this.accessTokenGeneration) {
      return createProblem(401, 'unauthorized');
    }
    const operationId = getOperationId(request);
    const response =
      this.outcomes.get(operationId ?? '') ?? this.routeRequest(createUser(name), request, body);
    if (operationId && response.status < 300) {
      this.outcomes.set(operationId, response);
    }
    return response;
  };

  private createSession(name: string): Session {
    return {
      accessToken: `${name}:${this.accessTokenGeneration}`,
      refreshToken: `${name}:${this.refreshTokenGeneration}`,
      user: createUser(name),
    };
  }

  private routeRequest(
    user: User,
    request: HttpRequest,
    body: RecordInput & ReviewInput,
  ): HttpResponse {
    const role = this.roles.get(user.id);
    const [, collection, id = '', action = ''] = (request.url ?? '').split('/');
    if (collection === 'projects' && !id) {
      const projects = role
        ? [{project: this.project, role, membershipId: `${user.id}-membership`}]
        : [];
      return toResponse({projects, epoch: this.epoch});
    }
    if (!role) {
      return createProblem(403, 'forbidden');
    }
    const stored = this.records.get(id);
    const route = `${request.method} ${collection} ${action}`.trim();
    if (route === 'get projects changes') {
      return this.listChanges(user, role, request.params.since);
    } else if (route === 'put records' && !this.deletedIds.has(id)) {
      return this.saveRecord(user, id, body);
    } else if (route === 'get deliverables' && this.jobs.has(id)) {
      return toResponse(this.jobs.get(id));
    } else if (!stored) {
      return createProblem(404, 'not_found');
    } else if (route === 'post records photos') {
      const remoteKey = `photo-${request.params.photoId}`;
      const photos = stored.photos.map(photo =>
        photo.id === request.params.photoId ? {...photo, remoteKey} : photo,
      );
      this.putRecord({...stored, photos});
      return toResponse({remoteKey});
    } else if (route === 'post records review') {
      const status = getStatusAfterReview(stored.status, body.decision);
      return status && stored.updatedAt === body.updatedAt
        ? toResponse(this.putRecord({id, status, returnComment: body.comment}))
        : createProblem(409, 'conflict', {record: stored});
    } else if (route === 'delete records') {
      this.records.delete(id);
      this.deletedIds.add(id);
      return {status: 204};
    }
    return toResponse(stored);
  }

  private saveRecord(author: User, id: string, {updatedAt, ...input}: RecordInput): HttpResponse {
    const stored = this.records.get(id);
    const status = getStatusAfterSave(stored?.status, input.status);
    if (!status || (stored && stored.updatedAt !== updatedAt)) {
      return createProblem(409, status ? 'conflict' : 'record_locked', {record: stored});
    }
    const photos = input.photos.map(photo => ({
      ...photo,
      remoteKey: stored?.photos.find(storedPhoto => storedPhoto.id === photo.id)?.remoteKey,
    }));
    const record = this.putRecord({...input, id, status, photos, authorId: author.id});
    const missingPhotoIds = photos.filter(photo => !photo.remoteKey).map(photo => photo.id);
    return toResponse({record, missingPhotoIds});
  }

  private listChanges(user: User, role: Role, since: string | undefined): HttpResponse {
    const scope = `${this.epoch}-${role}`;
    const [cursorScope, afterSequence] = since?.split(':') ?? [scope, 0];
    if (cursorScope !== scope) {
      return createProblem(410, 'cursor_expired');
    }
    const page = createChangePage({
      cursor: `${scope}:${this.sequence}`,
      epoch: this.epoch,
      records: [...this.records.values()].filter(
        record => record.sequence > Number(afterSequence) && canViewRecord(role, user.id, record),
      ),
      ...(!since && {
        templates: [template],
        templateVersions: [templateVersion],
        deliverableJobs: [...this.jobs.values()],
      }),
    });
    return toResponse(page);
  }
}
