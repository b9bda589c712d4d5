import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import type {ServerRecord} from '../../src/types/api';
import {waitUntil} from '../backend/waitUntil';
import {createOperationParams, getData, sendFile} from '../seed/account';
import {downloadFile} from '../seed/deliverables';
import {computeSha256} from '../seed/records';
import {createPhoto, createRecordInput, type Fixture} from './fixture';

const clientCount = 4;
const pauseMs = 100;

/** An HTTP status, or a request that got no complete response. */
type Failure = number | 'no response';

/**
 * Clients that submit records with a photo each, and one that follows the change feed. As phones do,
 * they repeat a request until it succeeds and never afterwards, so a lost write stays lost.
 */
export class Load {
  readonly failures: Failure[] = [];
  /** The text of each acknowledged record, by record id. */
  private readonly notes = new Map<string, string>();
  /** The SHA-256 of each acknowledged photo, by record id. */
  private readonly photoHashes = new Map<string, string>();
  private readonly pulledRecords = new Map<string, ServerRecord>();
  private cursor?: string;
  private isFinishing = false;
  private isAborted = false;
  private readonly clients: Promise<unknown>;

  constructor(
    private readonly fixture: Fixture,
    private readonly photoPaddingBytes?: number,
  ) {
    this.clients = Promise.allSettled([
      ...Array.from({length: clientCount}, () => this.repeat(() => this.submitRecord())),
      this.repeat(() => this.pullChanges()),
    ]);
  }

  get recordCount(): number {
    return this.notes.size;
  }

  /** Waits until `count` more records, with their photos, have come back through the feed. */
  async waitForProgress(count = 20): Promise<void> {
    const countSynced = () =>
      [...this.pulledRecords.values()].filter(record => record.photos[0]?.remoteKey).length;
    const expectedCount = Math.max(countSynced(), this.photoHashes.size) + count;
    await waitUntil(
      `${count} more records have synced`,
      async () => countSynced() >= expectedCount,
    );
  }

  /** Waits until as many more requests have failed as there are clients. */
  async waitForFailures(): Promise<void> {
    const expectedCount = this.failures.length + clientCount;
    await waitUntil('requests fail', async () => this.failures.length >= expectedCount);
  }

  /** Lets each client finish its record and photo. */
  async finish(): Promise<void> {
    this.isFinishing = true;
    await this.clients;
  }

  /** Also gives up on failing requests. */
  async abort(): Promise<void> {
    this.isAborted = true;
    await this.finish();
  }

  /** Asserts that the feed and the server hold exactly the acknowledged records and photos. */
  async assertNothingLost(): Promise<void> {
    const {supervisor} = this.fixture;
    await this.finish();
    await this.pullChanges();
    assert.deepEqual([...this.pulledRecords.keys()].sort(), [...this.notes.keys()].sort());

    const recordNumbers = new Set<number | undefined>();
    for (const [id, note] of this.notes) {
      const record = await getData(supervisor.api.GET('/records/{id}', {params: {path: {id}}}));
      assert.equal(record.values.note?.text, note);
      assert.deepEqual(this.pulledRecords.get(id), record);
      const photo = await downloadFile(supervisor, record.photos[0]?.remoteKey ?? '');
      assert.equal(computeSha256(photo), this.photoHashes.get(id));
      recordNumbers.add(record.recordNumber);
    }
    const expectedNumbers = Array.from({length: this.notes.size}, (_, index) => index + 1);
    assert.deepEqual(recordNumbers, new Set(expectedNumbers));
  }

  private async repeat(work: () => Promise<void>): Promise<void> {
    while (!this.isFinishing) {
      await work();
      await sleep(pauseMs);
    }
  }

  private async sendUntilAccepted<Result extends {response: Response}>(
    send: () => Promise<Result>,
  ): Promise<Result> {
    while (!this.isAborted) {
      const result = await send().catch(() => undefined);
      if (result?.response.ok) {
        return result;
      }
      this.failures.push(result?.response.status ?? 'no response');
      await sleep(pauseMs);
    }
    throw new Error('The load was aborted');
  }

  private async submitRecord(): Promise<void> {
    const {agent} = this.fixture;
    const [id, photoId, note] = [randomUUID(), randomUUID(), `Señal ${randomUUID()}`];
    const photo = await createPhoto(this.photoPaddingBytes);
    const sha256 = computeSha256(photo);
    const params = createOperationParams(id);
    const body = createRecordInput(this.fixture, {
      values: {note: {text: note}},
      photos: [{id: photoId, fieldKey: 'photos', sha256, width: 480, height: 360}],
    });
    await this.sendUntilAccepted(() => agent.api.PUT('/records/{id}', {params, body}));
    this.notes.set(id, note);
    await this.sendUntilAccepted(() =>
      sendFile(agent, 'POST', `/records/${id}/photos?photoId=${photoId}`, photo),
    );
    this.photoHashes.set(id, sha256);
  }

  private async pullChanges(): Promise<void> {
    const {supervisor, project} = this.fixture;
    for (let hasMore = true; hasMore;) {
      const {data} = await this.sendUntilAccepted(() =>
        supervisor.api.GET('/projects/{id}/changes', {
          params: {path: {id: project.id}, query: {since: this.cursor}},
        }),
      );
      data!.records.forEach(record => this.pulledRecords.set(record.id, record));
      ({cursor: this.cursor, hasMore} = data!);
    }
  }
}
