import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, beforeEach, describe, test} from 'node:test';
import {zipSync} from 'fflate';
import sharp, {type Sharp} from 'sharp';
import type {Field, Problem, RecordInput} from '../../src/types/api';
import {createOperationParams, getData, sendFile} from '../seed/account';
import {downloadFile} from '../seed/deliverables';
import {createRecord} from '../seed/records';
import {type Deployment, startDeployment} from './deployment';
import {
  createFixture,
  createPhoto,
  createRecordInput,
  type Fixture,
  listPendingPhotos,
  waitUntilJobsEnd,
} from './fixture';
import {runWithinMemory} from './memory';
import {mebibyte} from './services';

const timeoutMs = 120_000;

type Result = Promise<{error?: Problem; response: Response}>;

interface Limit {
  name: string;
  bound: number;
  send(size: number): Result;
  /** The properties that the problem has at `bound + 1`. */
  rejection: Partial<Problem>;
  /** How many requests at the bound are sent at once. Defaults to 1. */
  concurrency?: number;
}

let deployment: Deployment;
let fixture: Fixture;

function saveRecord(
  changes: Partial<RecordInput>,
  serialize = (body: unknown) => JSON.stringify(body),
): Result {
  return fixture.agent.api.PUT('/records/{id}', {
    params: createOperationParams(randomUUID()),
    bodySerializer: serialize,
    body: createRecordInput(fixture, changes),
  });
}

/** Pads a record with empty objects, which take the most memory per byte to decode. */
function sendJson(byteCount: number): Result {
  return saveRecord({}, body => {
    const padding = Array(Math.floor((byteCount - 1000) / 3)).fill({});
    return JSON.stringify({...(body as object), padding}).padEnd(byteCount);
  });
}

/** Also checks that an accepted photo gets its renditions. */
async function sendPhoto(bytes: Buffer): Result {
  const {agent, published} = fixture;
  const {id, photos} = await createRecord(agent, published, {
    photos: [{fieldKey: 'photos', bytes, isMissing: true}],
  });
  const photoId = photos[0]?.id;
  const result = await sendFile(agent, 'POST', `/records/${id}/photos?photoId=${photoId}`, bytes);
  if (result.response.ok) {
    await waitUntilJobsEnd(deployment);
    const fileNames = await deployment.fileStore.listFiles(`${fixture.project.id}/photos`);
    assert.ok(fileNames.includes(`${photoId}.print.jpg`), 'The photo has no print rendition');
    assert.ok(bytes.equals(await downloadFile(agent, `photo-${photoId}`)));
  }
  return result;
}

function createImageLimit(
  name: string,
  maxPixelCount: number,
  encode: (image: Sharp) => Sharp,
): Limit {
  const width = 10_000;
  return {
    name: `rows of 10,000 pixels in ${name}`,
    bound: maxPixelCount / width,
    async send(height) {
      const image = sharp({create: {width, height, channels: 3, background: 'olive'}});
      return sendPhoto(await encode(image).toBuffer());
    },
    rejection: {code: 'limit_exceeded', limit: maxPixelCount},
  };
}

function publishFields(fieldCount: number): Result {
  const fields = Array.from({length: fieldCount}, (_, order): Field => ({
    key: `field${order}`,
    label: `Field ${order}`,
    type: 'text',
    required: false,
    order,
  }));
  return fixture.admin.api.PUT('/template-versions/{id}', {
    params: createOperationParams(randomUUID()),
    body: {templateId: fixture.published.template.id, fields},
  });
}

function saveCatalog(items: {code: string; label: string}[], id: string = randomUUID()): Result {
  return fixture.admin.api.PUT('/catalogs/{id}', {
    params: createOperationParams(id),
    body: {
      projectId: fixture.project.id,
      name: id,
      items: items.map(item => ({...item, active: true})),
    },
  });
}

function createLongestItems(count: number) {
  return Array.from({length: count}, (_, index) => ({
    code: String(index).padStart(64, '0'),
    label: String(index).padEnd(200, 'x'),
  }));
}

/** A winding line along the project's 36 km. */
function createKml(vertexCount: number, byteCount = 0): Buffer {
  const coordinates = Array.from({length: vertexCount}, (_, index) => {
    const share = index / vertexCount;
    return `${(-99.7 - 0.33 * share).toFixed(8)},${(19.3 + 0.005 * Math.sin(share * 20)).toFixed(8)}`;
  });
  const line = `<LineString><coordinates>${coordinates.join(' ')}</coordinates></LineString>`;
  return Buffer.from(`<kml><Placemark>${line}</Placemark></kml>`.padEnd(byteCount));
}

function sendAlignment(bytes: Uint8Array): Result {
  return sendFile(fixture.admin, 'PUT', `/projects/${fixture.project.id}/alignment`, bytes);
}

function createLengthRejection(field: string, limit: number): Partial<Problem> {
  return {code: 'validation_failed', errors: [{field, code: 'too_long', limit}]};
}

const limits: Limit[] = [
  {
    name: 'bytes of a JSON body',
    bound: 4 * mebibyte,
    send: sendJson,
    concurrency: 6,
    rejection: {code: 'payload_too_large', limit: 4 * mebibyte},
  },
  {
    name: 'bytes of a photo',
    bound: 15 * mebibyte,
    send: async byteCount => sendPhoto(Buffer.concat([await createPhoto()], byteCount)),
    rejection: {code: 'payload_too_large', limit: 15 * mebibyte},
  },
  createImageLimit('a baseline JPEG', 50_000_000, image =>
    image.jpeg({chromaSubsampling: '4:4:4'}),
  ),
  createImageLimit('an 8-bit PNG', 50_000_000, image => image.png()),
  createImageLimit('a progressive CMYK JPEG', 13_000_000, image =>
    image.toColourspace('cmyk').jpeg({progressive: true, chromaSubsampling: '4:4:4'}),
  ),
  createImageLimit('a 16-bit interlaced PNG', 13_000_000, image =>
    image.toColourspace('rgb16').png({progressive: true}),
  ),
  {
    name: 'fields of a template',
    bound: 200,
    send: publishFields,
    rejection: createLengthRejection('fields', 200),
  },
  {
    name: 'photos of a record',
    bound: 200,
    send: photoCount => saveRecord({photos: listPendingPhotos(photoCount)}),
    rejection: createLengthRejection('photos', 200),
  },
  {
    name: 'characters of a text value',
    bound: 2000,
    send: length => saveRecord({values: {note: {text: '🚧'.repeat(length)}}}),
    rejection: createLengthRejection('values.note', 2000),
  },
  {
    name: 'catalog items in one request',
    bound: 10_000,
    send: itemCount => saveCatalog(createLongestItems(itemCount)),
    rejection: createLengthRejection('items', 10_000),
  },
  {
    name: 'catalog items in two requests',
    bound: 10_000,
    async send(itemCount) {
      const [id, items] = [randomUUID(), createLongestItems(itemCount)];
      await getData(saveCatalog(items.slice(1), id));
      return saveCatalog(items.slice(0, 1), id);
    },
    rejection: {code: 'limit_exceeded', limit: 10_000},
  },
  {
    name: 'characters of a catalog code',
    bound: 64,
    send: length => saveCatalog([{code: '🚧'.repeat(length), label: 'Label'}]),
    rejection: createLengthRejection('items.0.code', 64),
  },
  {
    name: 'characters of a catalog label',
    bound: 200,
    send: length => saveCatalog([{code: 'A', label: '🚧'.repeat(length)}]),
    rejection: createLengthRejection('items.0.label', 200),
  },
  {
    name: 'bytes of a KML road line',
    bound: 20 * mebibyte,
    send: byteCount => sendAlignment(createKml(200_000, byteCount)),
    concurrency: 3,
    rejection: {alignmentError: {code: 'too_large'}},
  },
  {
    name: 'uncompressed bytes of a KMZ road line',
    bound: 20 * mebibyte,
    send: byteCount => sendAlignment(zipSync({'doc.kml': createKml(1000, byteCount)})),
    rejection: {alignmentError: {code: 'too_large'}},
  },
  {
    name: 'vertices of a road line',
    bound: 200_000,
    send: vertexCount => sendAlignment(createKml(vertexCount)),
    rejection: {alignmentError: {code: 'too_many_vertices'}},
  },
];

describe('the server accepts the limit and rejects one more', () => {
  before(async () => {
    deployment = await startDeployment('limits');
  });
  beforeEach(async () => {
    await deployment.recover();
    fixture = await createFixture(deployment);
  });
  after(() => deployment?.stop());

  for (const {name, bound, send, rejection, concurrency = 1} of limits) {
    test(`${bound.toLocaleString('en')} ${name}`, {timeout: timeoutMs}, context =>
      runWithinMemory(context, deployment, async () => {
        await Promise.all(Array.from({length: concurrency}, () => getData(send(bound))));
        const {error} = await send(bound + 1);
        assert.deepEqual(error, {...error, ...rejection});
      }),
    );
  }
});
