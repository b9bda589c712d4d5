import {randomBytes, randomUUID} from 'node:crypto';
import sharp from 'sharp';
import type {
  DeliverableFormat,
  DeliverableJob,
  PhotoInput,
  PublishResult,
  RecordInput,
} from '../../src/types/api';
import {listMail} from '../backend/mailInbox';
import {waitUntil} from '../backend/waitUntil';
import {getData} from '../seed/account';
import {generatePhoto} from '../seed/photos';
import {publishTemplate} from '../seed/projects';
import type {Team} from '../seed/team';
import {createUniqueTeam} from '../sync/cluster';
import type {Deployment} from './deployment';

/** Covers the recovery of a job whose worker died: its lease, its task's lock and one requeue. */
const jobTimeoutMs = 300_000;

/** A team whose project has one template, with a text field and a photo field. */
export interface Fixture extends Team {
  published: PublishResult;
}

export async function createFixture(deployment: Deployment): Promise<Fixture> {
  const team = await createUniqueTeam(deployment);
  const published = await publishTemplate(team.admin, team.project.id, {
    name: 'Pothole repair',
    fields: [
      {key: 'note', label: 'Note', type: 'text'},
      {key: 'photos', label: 'Photos', type: 'photo', max: 200},
    ],
  });
  return {...team, published};
}

let smallPhoto: Promise<Buffer> | undefined;

/** A 480 × 360 JPEG, followed by random bytes that set its size and make its hash unique. */
export async function createPhoto(paddingBytes = 16): Promise<Buffer> {
  smallPhoto ??= generatePhoto('pothole', 1).then(photo => sharp(photo).resize(480).toBuffer());
  return Buffer.concat([await smallPhoto, randomBytes(paddingBytes)]);
}

/** Photos that a record lists and whose files never arrive. */
export function listPendingPhotos(count: number): PhotoInput[] {
  return Array.from({length: count}, () => ({
    id: randomUUID(),
    fieldKey: 'photos',
    sha256: randomBytes(32).toString('hex'),
    width: 1600,
    height: 1200,
  }));
}

/** A submitted record of the fixture's template. */
export function createRecordInput(
  {project, published}: Fixture,
  changes: Partial<RecordInput>,
): RecordInput {
  return {
    projectId: project.id,
    templateVersionId: published.templateVersion.id,
    status: 'submitted',
    values: {},
    photos: [],
    createdAt: new Date().toISOString(),
    ...changes,
  };
}

export function requestDeliverable({supervisor, project}: Team, format: DeliverableFormat) {
  return supervisor.api.POST('/deliverables', {
    body: {id: randomUUID(), projectId: project.id, format, queryFilters: {}},
  });
}

export async function queueDeliverable(team: Team, format: DeliverableFormat): Promise<string> {
  return (await getData(requestDeliverable(team, format))).id;
}

export function getDeliverable({supervisor}: Team, id: string): Promise<DeliverableJob> {
  return getData(supervisor.api.GET('/deliverables/{id}', {params: {path: {id}}}));
}

/** Waits until the job has `status`, and fails at once when it ends in another. */
export function waitForDeliverable(
  team: Team,
  id: string,
  status: DeliverableJob['status'] = 'done',
): Promise<DeliverableJob> {
  return waitUntil(
    `deliverable ${id} is ${status}`,
    async () => {
      const job = await getDeliverable(team, id);
      if (job.status !== status && ['done', 'failed'].includes(job.status)) {
        throw new Error(`Deliverable ${id} is ${job.status} (${job.error}), expected ${status}`);
      }
      return job.status === status && job;
    },
    jobTimeoutMs,
  );
}

/** Invites a new address, and returns it. */
export async function queueInvitation({admin, project}: Team): Promise<string> {
  const email = `${randomUUID()}@tramo.example`;
  await getData(
    admin.api.POST('/projects/{id}/invitations', {
      params: {path: {id: project.id}},
      body: {email, role: 'agent'},
    }),
  );
  return email;
}

export async function waitForMail({inboxUrl}: Deployment, email: string): Promise<void> {
  const hasMail = async () => (await listMail(inboxUrl, email)).length > 0;
  await waitUntil(`a mail reaches ${email}`, hasMail, jobTimeoutMs);
}

/** Reads the database, since the API creates a missing rendition on demand and shows no mail. */
export async function waitUntilJobsEnd(deployment: Deployment): Promise<void> {
  const isIdle = async () => {
    const rows = await deployment.runQuery(`
      SELECT id FROM mails
      UNION ALL SELECT id FROM photos WHERE is_rendition_pending
      UNION ALL SELECT id FROM deliverables WHERE status IN ('queued', 'running')
      LIMIT 1`);
    return rows.length === 0;
  };
  await waitUntil('every job has ended', isIdle, jobTimeoutMs);
}
