import {createHash, randomUUID} from 'node:crypto';
import sharp from 'sharp';
import type {
  FieldValue,
  PhotoInput,
  PublishResult,
  RecordInput,
  ReviewInput,
  ServerRecord,
} from '../../src/types/api';
import {type Account, createOperationParams, getData, uploadFile} from './account';

export interface PhotoDefinition extends Pick<
  PhotoInput,
  'fieldKey' | 'takenAt' | 'lat' | 'lng' | 'caption'
> {
  bytes: Buffer;
  /** Lists the photo on the record without uploading it. */
  isMissing?: boolean;
}

export interface RecordDefinition extends Partial<
  Omit<RecordInput, 'projectId' | 'templateVersionId' | 'photos'>
> {
  photos?: PhotoDefinition[];
}

/** Value of a list or multi-list field. The server fills in the labels. */
export function toChoices(...codes: string[]): FieldValue {
  return {choices: codes.map(code => ({code, label: code}))};
}

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Saves a record, submitted by default, then uploads its photos. */
export async function createRecord(
  author: Account,
  {template, templateVersion}: PublishResult,
  {photos = [], ...definition}: RecordDefinition,
): Promise<ServerRecord> {
  const id = randomUUID();
  const createdAt = definition.createdAt ?? new Date().toISOString();
  const uploads = await Promise.all(
    photos.map(async ({bytes, isMissing, ...properties}) => {
      const {width, height} = await sharp(bytes).metadata();
      const sha256 = computeSha256(bytes);
      const input = {id: randomUUID(), sha256, width, height, takenAt: createdAt, ...properties};
      return {bytes, isMissing, input};
    }),
  );
  const {record} = await getData(
    author.api.PUT('/records/{id}', {
      params: createOperationParams(id),
      body: {
        status: 'submitted',
        values: {},
        ...definition,
        projectId: template.projectId,
        templateVersionId: templateVersion.id,
        photos: uploads.map(upload => upload.input),
        createdAt,
      },
    }),
  );
  for (const {bytes, input} of uploads.filter(upload => !upload.isMissing)) {
    await uploadFile(author, 'POST', `/records/${id}/photos?photoId=${input.id}`, bytes);
  }
  return record;
}

export function reviewRecord(
  reviewer: Account,
  record: ServerRecord,
  decision: ReviewInput['decision'],
  comment?: string,
): Promise<ServerRecord> {
  return getData(
    reviewer.api.POST('/records/{id}/review', {
      params: createOperationParams(record.id),
      body: {decision, comment, updatedAt: record.updatedAt},
    }),
  );
}
