import {randomUUID} from 'node:crypto';
import type {OpenSocket} from '../../src/api/eventSocket';
import type {KeyValueStorage} from '../../src/platform/services';
import {getPhotoPath, openRecordForm, saveRecord, selectUser} from '../../src/redux';
import type {AppDispatch, AppStore, RootState} from '../../src/redux';
import {createDataLayer} from '../../src/sync';
import type {RecordInput} from '../../src/types/api';
import type {FormPhoto, RecordForm} from '../../src/types/entities';
import {createFakeClock} from '../fakes/memory/clock';
import {createFakeDevice} from '../fakes/memory/device';
import {getRoute, toAxiosAdapter, type HttpHandler, type Interceptor} from './http';

interface TestAppOptions {
  apiUrl: string;
  handleRequest: HttpHandler;
  /** Defaults to a socket that never connects. */
  openSocket?: OpenSocket;
  startTimestamp?: number;
}

export interface VersionTarget {
  projectId: string;
  templateVersionId: string;
}

/** The storage of one process: after the kill, nothing that the process still does is stored. */
function guardStorage(storage: KeyValueStorage, isKilled: () => boolean): KeyValueStorage {
  return new Proxy(storage, {
    get: (target, name: keyof KeyValueStorage) =>
      isKilled() ? () => Promise.reject(new Error('The process was killed')) : target[name],
  });
}

/** The real data layer on a fake device with a virtual clock. */
export class TestApp {
  readonly clock;
  readonly device;
  /** The route of every request, in order. */
  readonly routes: string[] = [];
  intercept: Interceptor | null = null;
  store!: AppStore;
  /** Ends the process at once, as the system does. */
  kill: () => void = () => undefined;

  constructor(private readonly options: TestAppOptions) {
    this.clock = createFakeClock(options.startTimestamp);
    this.device = createFakeDevice({clock: this.clock});
  }

  get state(): RootState {
    return this.store.getState();
  }

  get dispatch(): AppDispatch {
    return this.store.dispatch;
  }

  /** Starts a new process on the same device, and resolves when its storage is loaded. */
  async launch(): Promise<void> {
    this.kill();
    let isKilled = false;
    const {apiUrl, handleRequest, openSocket = () => () => undefined} = this.options;
    const httpAdapter = toAxiosAdapter(request => {
      this.routes.push(getRoute(request));
      const forward = () => handleRequest(request);
      return this.intercept ? this.intercept(request, forward) : forward();
    });
    const storage = guardStorage(this.device.storage, () => isKilled);
    const {store, start} = createDataLayer(
      {...this.device, storage},
      {apiUrl},
      {httpAdapter, openSocket},
    );
    this.store = store;
    const stop = start();
    this.kill = () => {
      isKilled = true;
      stop();
    };
    await this.waitUntil(state => state.auth.status !== 'loading');
  }

  async restart(): Promise<void> {
    await this.launch();
    await this.waitUntilIdle();
  }

  waitUntil(isReached: (state: RootState) => boolean): Promise<void> {
    const {store} = this;
    return new Promise(resolve => {
      const check = () => {
        if (isReached(store.getState())) {
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = store.subscribe(check);
      check();
    });
  }

  async waitUntilIdle(): Promise<void> {
    do {
      await this.waitUntil(state => !state.queue.isRunning);
      await this.clock.advance(0);
    } while (this.state.queue.isRunning);
  }

  async advance(durationMs: number): Promise<void> {
    await this.clock.advance(durationMs);
    await this.waitUntilIdle();
  }

  async setOnline(isConnected: boolean): Promise<void> {
    this.device.network.setStatus({isConnected});
    await this.waitUntilIdle();
  }

  countRequests(pattern: RegExp): number {
    return this.routes.filter(route => pattern.test(route)).length;
  }

  /** Writes a photo file as the form does after a capture. */
  async capturePhoto(
    bytes: Uint8Array = new TextEncoder().encode(randomUUID()),
  ): Promise<FormPhoto> {
    const id = randomUUID();
    const localUri = getPhotoPath(selectUser(this.state)?.id ?? '', id, 'jpg');
    await this.device.files.writeBytes(localUri, bytes);
    const sha256 = await this.device.files.computeSha256(localUri);
    const takenAt = new Date(this.clock.now()).toISOString();
    return {id, fieldKey: 'photos', sha256, width: 16, height: 16, takenAt, localUri};
  }

  capturePhotos(count: number): Promise<FormPhoto[]> {
    return Promise.all(Array.from({length: count}, () => this.capturePhoto()));
  }

  /** Opens a form, applies `changes` and saves it. Resolves to the record id. */
  async saveForm(
    target: VersionTarget | {recordId: string},
    changes: Partial<RecordForm>,
    status: RecordInput['status'] = 'submitted',
  ): Promise<string> {
    const form = await this.dispatch(openRecordForm(target));
    await this.dispatch(saveRecord({...form, ...changes}, status));
    return form.recordId;
  }
}
