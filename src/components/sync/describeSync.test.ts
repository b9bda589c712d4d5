import {createI18n} from '../../i18n';
import type {Tone} from '../../theme';
import type {SyncSummary} from '../../types/entities';
import {describeSync} from './describeSync';

const {t} = createI18n('en');
const synced: SyncSummary = {
  pendingItemCount: 0,
  pendingRecordCount: 0,
  pendingPhotoCount: 0,
  localRecordCount: 0,
  conflictCount: 0,
  rejectedCount: 0,
  lastSyncAt: 1,
  isOnline: true,
  isSyncing: false,
  isWaitingForWifi: false,
};
const pending = {...synced, pendingItemCount: 3, pendingRecordCount: 2, pendingPhotoCount: 1};

test('counts pending records, photos and other changes separately', () => {
  expect(describeSync(t, pending, false).title).toBe('2 records, 1 photo, 1 change pending');
});

test('reports success when nothing is pending', () => {
  expect(describeSync(t, synced, false).tone).toBe('success');
});

test.each<[Partial<SyncSummary>, Tone]>([
  [{lastSyncAt: undefined}, 'info'],
  [{errorCode: 'unexpected_response'}, 'warning'],
  [{isOnline: false}, 'neutral'],
  [{isWaitingForWifi: true}, 'neutral'],
])('reports %j in the %s tone', (state, tone) => {
  expect(describeSync(t, {...synced, ...state}, false).tone).toBe(tone);
});

test('a rejection stays visible while offline', () => {
  const summary = {...pending, rejectedCount: 1, errorCode: 'forbidden', isOnline: false} as const;
  expect(describeSync(t, summary, false)).toMatchObject({
    title: '1 item needs attention',
    reason: t('errors.forbidden'),
  });
});

test('gives the Wi-Fi setting as the reason for held work', () => {
  expect(describeSync(t, {...pending, isWaitingForWifi: true}, false).reason).toBe(
    'Waiting for Wi-Fi.',
  );
});

test('gives the ended membership as the reason to a removed member', () => {
  expect(describeSync(t, pending, true).reason).toBe(t('sync.reason.removed'));
});
