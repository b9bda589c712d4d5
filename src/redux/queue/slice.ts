import {createSlice, prepareAutoBatched, type PayloadAction} from '@reduxjs/toolkit';
import type {NetworkStatus} from '../../platform/services';
import type {ErrorCode} from '../../types/entities';
import {signedOut} from '../auth/slice';

const FIRST_RETRY_DELAY_MS = 30_000;
export const MAX_RETRY_DELAY_MS = 15 * 60_000;

/** The key of the retry entry for reads. Every other key is an operation id or a photo id. */
export const PULL_RETRY_KEY = 'pull';

export interface Retry {
  failureCount: number;
  nextAttemptAt: number;
  errorCode: ErrorCode;
}

interface UploadProgress {
  recordId: string;
  fraction?: number;
}

export interface QueueState {
  retries: Record<string, Retry>;
  lastSyncAt: number | null;
  network: NetworkStatus;
  isRunning: boolean;
  /** Overrides "Sync on Wi-Fi only" until the queue is empty. */
  isCellularAllowed: boolean;
  /** From 0 to 1, by record id, while photos of the record are uploading. */
  uploadProgress: Record<string, number>;
}

const initialState: QueueState = {
  retries: {},
  lastSyncAt: null,
  network: {isConnected: true, isUnmeteredWifi: false},
  isRunning: false,
  isCellularAllowed: false,
  uploadProgress: {},
};

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    attemptFailed(state, action: PayloadAction<{key: string; errorCode: ErrorCode; now: number}>) {
      const {key, errorCode, now} = action.payload;
      const previousCount = state.retries[key]?.failureCount ?? 0;
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** previousCount, MAX_RETRY_DELAY_MS);
      state.retries[key] = {
        failureCount: previousCount + 1,
        nextAttemptAt: now + delayMs,
        errorCode,
      };
    },
    retriesRemoved(state, action: PayloadAction<string[]>) {
      for (const key of action.payload) {
        delete state.retries[key];
      }
    },
    retryDelaysReset(state) {
      state.retries = {};
    },
    /** Makes every retry due and keeps its failure count. */
    retriesExpired(state) {
      for (const retry of Object.values(state.retries)) {
        retry.nextAttemptAt = 0;
      }
    },
    pullCompleted(state, action: PayloadAction<number>) {
      state.lastSyncAt = action.payload;
    },
    networkChanged(state, action: PayloadAction<NetworkStatus>) {
      state.network = action.payload;
    },
    runningChanged(state, action: PayloadAction<boolean>) {
      state.isRunning = action.payload;
    },
    cellularAllowedChanged(state, action: PayloadAction<boolean>) {
      state.isCellularAllowed = action.payload;
    },
    /** Without a fraction, no photo of the record is uploading any more. */
    uploadProgressed: {
      prepare: prepareAutoBatched<UploadProgress>(),
      reducer(state, {payload: {recordId, fraction}}: PayloadAction<UploadProgress>) {
        if (fraction === undefined) {
          delete state.uploadProgress[recordId];
        } else {
          state.uploadProgress[recordId] = fraction;
        }
      },
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, state => ({...initialState, network: state.network}));
  },
});

export const queueActions = queueSlice.actions;
