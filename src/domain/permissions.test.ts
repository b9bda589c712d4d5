import vectors from '../../server/api/testdata/permissions.json';
import type {RecordInput, RecordStatus, ReviewInput, Role} from '../types/api';
import {
  canDeleteRecord,
  canEditRecord,
  canManageProject,
  canReviewRecord,
  canSupervise,
  canViewRecord,
  getStatusAfterReview,
  getStatusAfterSave,
} from './permissions';
import {RECORD_STATUSES} from './recordList';

test.each(vectors.roles)('grants the permissions of $role', expected => {
  const role = expected.role as Role;
  expect(canManageProject(role)).toBe(expected.canManageProject);
  expect(canSupervise(role)).toBe(expected.canSupervise);
});

test.each(vectors.roles)("$role views another author's record only when supervising", expected => {
  const role = expected.role as Role;
  expect(canViewRecord(role, 'ana', {authorId: 'ben'})).toBe(expected.canSupervise);
  expect(canViewRecord(role, 'ana', {authorId: 'ana'})).toBe(true);
});

test.each(vectors.saves)('saving $current as $requested gives $expected', vector => {
  const requested = vector.requested as RecordInput['status'];
  expect(getStatusAfterSave(vector.current as RecordStatus, requested)).toBe(vector.expected);
});

test.each(vectors.reviews)('deciding to $decision $current gives $expected', vector => {
  const decision = vector.decision as ReviewInput['decision'];
  expect(getStatusAfterReview(vector.current as RecordStatus, decision)).toBe(vector.expected);
});

test('only the author edits, and only a draft or returned record', () => {
  const listEditable = (userId: string) =>
    RECORD_STATUSES.filter(status => canEditRecord(userId, {authorId: 'ana', status}));
  expect(listEditable('ana')).toEqual(['draft', 'returned']);
  expect(listEditable('ben')).toEqual([]);
});

test('only the author deletes, and only a draft', () => {
  const listDeletable = (userId: string) =>
    RECORD_STATUSES.filter(status => canDeleteRecord(userId, {authorId: 'ana', status}));
  expect(listDeletable('ana')).toEqual(['draft']);
  expect(listDeletable('ben')).toEqual([]);
});

test('only a supervising role reviews, and only a submitted record', () => {
  const listReviewable = (role: Role) =>
    RECORD_STATUSES.filter(status => canReviewRecord(role, {status}));
  expect(listReviewable('supervisor')).toEqual(['submitted']);
  expect(listReviewable('agent')).toEqual([]);
});
