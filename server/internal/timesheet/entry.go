package timesheet

import (
	"context"
	"math"
	"reflect"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/changelog"
	"aplomb/server/internal/clock"
)

const (
	maxWorkedHours = 16
	hoursStep      = 0.25
	// hoursTolerance absorbs the floating-point error of a manual split such as 7.9 + 0.1.
	hoursTolerance = 1e-6
)

// ConflictError means that an entry was written from a revision that is no longer the stored one.
type ConflictError struct {
	Conflict api.EntryConflict
}

func (e *ConflictError) Error() string {
	return e.Conflict.Message
}

// PutEntry stores an entry, or returns a *ConflictError.
func (s *Service) PutEntry(ctx context.Context, userID, id string, write api.EntryWrite) (api.WriteResult, error) {
	if _, err := clock.ParseDate("date", write.Date); err != nil {
		return api.WriteResult{}, err
	}
	workedHours, err := sumWorkedHours(write.Entry)
	if err != nil {
		return api.WriteResult{}, err
	}
	key := changelog.Key{UserID: userID, Type: api.RecordTypeEntry, RecordID: id}
	return s.putRecord(ctx, key, write.Mutation, write.Entry, func(head changelog.Head, revision *changelog.Revision) error {
		stored, err := decodeContent[api.Entry](head)
		if err != nil {
			return err
		}
		if head.Revision != 0 && head.Revision != write.BaseRevision && !hasSameContent(stored, write.Entry) {
			return s.newConflictError(head, stored)
		}
		revision.EntryColumns = &changelog.EntryColumns{
			Date: write.Date, EmployerKey: write.EmployerKey, WorkedHours: workedHours, FirstReceivedAt: revision.ReceivedAt,
		}
		if hasSameShift(stored, write.Entry) {
			revision.EntryColumns.FirstReceivedAt = head.FirstReceivedAt
		}
		return nil
	})
}

func sumWorkedHours(entry api.Entry) (float64, error) {
	sum := entry.RegularHours + entry.OvertimeHours
	rounded := math.Round(sum/hoursStep) * hoursStep
	if math.Abs(sum-rounded) > hoursTolerance || rounded > maxWorkedHours {
		return 0, apperror.NewInvalidField("regularHours",
			"regularHours + overtimeHours is %g; it must be a multiple of %g and at most %d", sum, hoursStep, maxWorkedHours)
	}
	return rounded, nil
}

func hasSameContent(stored *api.Entry, incoming api.Entry) bool {
	if stored == nil {
		return false
	}
	incoming.UpdatedAt = stored.UpdatedAt
	return reflect.DeepEqual(*stored, incoming)
}

// hasSameShift compares the values whose time of receipt a complaint cites.
func hasSameShift(stored *api.Entry, incoming api.Entry) bool {
	return stored != nil && stored.Date == incoming.Date && stored.Start == incoming.Start && stored.End == incoming.End &&
		stored.BreakMin == incoming.BreakMin && stored.EmployerKey == incoming.EmployerKey
}

func (s *Service) newConflictError(head changelog.Head, stored *api.Entry) error {
	return &ConflictError{api.EntryConflict{
		Code:          api.ErrorCodeConflict,
		Message:       "baseRevision is not the entry's stored revision",
		Revision:      head.Revision,
		Deleted:       stored == nil,
		Record:        stored,
		DatabaseEpoch: s.db.Epoch(),
	}}
}
