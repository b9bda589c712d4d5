package service

import (
	"context"
	"time"

	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

// syncReportInterval keeps most polls from writing to the database.
const syncReportInterval = time.Minute

// ChangePage is a model.ChangePage whose records are passed on as they are stored, without decoding.
type ChangePage struct {
	model.ChangePage
	// RecordDocuments takes the place of Records.
	RecordDocuments [][]byte
}

// feedStage is what a cursor reads next. A snapshot passes through the stages in this order.
type feedStage int

const (
	// definitionStage reads everything except records, in commit order.
	definitionStage feedStage = iota
	// newestRecordStage reads the newest records up to the sequence at which definitionStage ended.
	newestRecordStage
	// awaitingRecordStage reads the older records that await the user.
	awaitingRecordStage
	// changeStage reads everything in commit order, indefinitely.
	changeStage
)

// feedCursor is valid for one revision of one membership, since the role determines what was read.
type feedCursor struct {
	Epoch        string    `json:"epoch"`
	MembershipID model.ID  `json:"membershipId"`
	Revision     int       `json:"revision"`
	Stage        feedStage `json:"stage"`
	Sequence     int64     `json:"sequence"`
	// Snapshot is nil once the last page of the snapshot was read.
	Snapshot *snapshotProgress `json:"snapshot,omitempty"`
}

type snapshotProgress struct {
	RecordCount     int              `json:"recordCount"`
	LastRecord      *store.RecordKey `json:"lastRecord,omitempty"`
	HasOlderRecords bool             `json:"hasOlder"`
}

// ListChanges returns the page of the project's change feed that follows params.Since, or the first
// page of a snapshot.
func (s *Service) ListChanges(
	ctx context.Context, actor model.Actor, projectID model.ID, params model.ListChangesParams,
) (ChangePage, error) {
	membership, err := requireRole(ctx, s.store.Queries, actor, projectID, model.RoleAgent)
	if err != nil {
		return ChangePage{}, err
	}
	// Every row up to this sequence is committed. Reading it first and bounding each table by it keeps a
	// commit between two reads from being skipped.
	position, err := s.store.GetFeedPosition(ctx, projectID)
	if err != nil {
		return ChangePage{}, err
	}
	cursor, err := parseFeedCursor(params.Since, membership, position)
	if err != nil {
		return ChangePage{}, err
	}

	reader := newFeedReader(s.store.Queries, membership, position.Sequence, cursor)
	if err := reader.readPage(ctx); err != nil {
		return ChangePage{}, err
	}
	page := reader.page
	page.Epoch = position.Epoch
	if page.Cursor, err = encodeCursor(reader.cursor); err != nil {
		return ChangePage{}, err
	}
	return page, s.reportSync(ctx, membership, params.PendingCount)
}

func parseFeedCursor(since *string, membership store.Membership, position store.FeedPosition) (feedCursor, error) {
	if since == nil {
		return feedCursor{Epoch: position.Epoch, MembershipID: membership.ID, Revision: membership.Revision, Snapshot: &snapshotProgress{}}, nil
	}
	cursor, isValid := decodeCursor[feedCursor](*since)
	switch {
	case !isValid || cursor.Stage < definitionStage || (cursor.Snapshot == nil && cursor.Stage != changeStage):
		return cursor, model.NewError(model.ProblemCodeCursorExpired, "since is not a cursor of the change feed")
	case cursor.Epoch != position.Epoch || cursor.Sequence > position.Sequence:
		return cursor, model.NewError(model.ProblemCodeCursorExpired, "the database was restored")
	case cursor.MembershipID != membership.ID || cursor.Revision != membership.Revision:
		return cursor, model.NewError(model.ProblemCodeCursorExpired, "the membership has changed")
	default:
		return cursor, nil
	}
}

func (s *Service) reportSync(ctx context.Context, membership store.Membership, pendingCount *int) error {
	now := s.now()
	isRecent := membership.LastSyncAt != nil && now.Sub(*membership.LastSyncAt) < syncReportInterval
	isCountKnown := pendingCount == nil || (membership.PendingCount != nil && *membership.PendingCount == *pendingCount)
	if isRecent && isCountKnown {
		return nil
	}
	return s.store.RecordMemberSync(ctx, membership.ID, now, pendingCount)
}
