package timesheet

import (
	"cmp"
	"context"
	"time"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/changelog"
)

// PutPunch stores a punch. An open punch written over a closed one leaves the closed
// content in place under a new revision, which the sender then pulls.
func (s *Service) PutPunch(ctx context.Context, userID, id string, write api.PunchWrite) (api.WriteResult, error) {
	if err := validatePunch(write.Punch); err != nil {
		return api.WriteResult{}, err
	}
	key := changelog.Key{UserID: userID, Type: api.RecordTypePunch, RecordID: id}
	return s.putRecord(ctx, key, write.Mutation, write.Punch, func(head changelog.Head, revision *changelog.Revision) error {
		if write.Status == api.PunchStatusClosed {
			return nil
		}
		stored, err := decodeContent[api.Punch](head)
		if stored != nil && stored.Status == api.PunchStatusClosed {
			revision.Content = head.Content
		}
		return err
	})
}

// validatePunch does not compare the instants: a punch is raw evidence, and the phone's
// clock can be changed between two taps.
func validatePunch(punch api.Punch) error {
	err := cmp.Or(validateInstant("inAt", &punch.InAt), validateInstant("outAt", punch.OutAt))
	for _, interval := range punch.Breaks {
		err = cmp.Or(err, validateInstant("breaks", &interval.StartAt), validateInstant("breaks", interval.EndAt))
	}
	return err
}

func validateInstant(field string, value *string) error {
	if value == nil {
		return nil
	}
	if _, err := time.Parse(time.RFC3339, *value); err != nil {
		return apperror.NewInvalidField(field, "%s %q is not an RFC 3339 timestamp on a calendar date", field, *value)
	}
	return nil
}
