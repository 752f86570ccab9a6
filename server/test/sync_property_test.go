package test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"aplomb/server/api"
	"aplomb/server/internal/changelog"
	"aplomb/server/internal/timesheet"
	"aplomb/server/test/apptest"
)

type acceptedMutation struct {
	send     func() (api.WriteResult, error)
	revision int64
}

// entryModel is the expected state of one entry. Its notes are empty once it is deleted.
type entryModel struct {
	revision int64
	notes    string
}

func TestRandomMutationsFollowTheRevisionRules(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	ctx, service := t.Context(), server.Core.Timesheet
	rapid.Check(t, func(t *rapid.T) {
		userID := server.SignIn(uuid.NewString() + "@example.com").UserID
		ids := []string{uuid.NewString(), uuid.NewString()}
		models := map[string]entryModel{}
		latestRevision := int64(1)
		var accepted []acceptedMutation

		for range rapid.IntRange(1, 12).Draw(t, "mutationCount") {
			id := ids[rapid.IntRange(0, 1).Draw(t, "entryIndex")]
			model := models[id]
			base := rapid.OneOf(rapid.Just(model.revision), rapid.Int64Range(0, latestRevision)).Draw(t, "baseRevision")
			write := newEntryEdit(base, rapid.SampledFrom([]string{"", "a", "b"}).Draw(t, "notes"))
			send := func() (api.WriteResult, error) {
				if write.Notes == "" {
					return service.DeleteRecord(ctx, changelog.Key{UserID: userID, Type: api.RecordTypeEntry, RecordID: id}, write.Mutation)
				}
				return service.PutEntry(ctx, userID, id, write)
			}

			result, err := send()

			if model.revision != 0 && base != model.revision && write.Notes != model.notes {
				require.ErrorAs(t, err, new(*timesheet.ConflictError))
				continue
			}
			require.NoError(t, err)
			latestRevision++
			require.Equal(t, latestRevision, result.Revision)
			models[id] = entryModel{latestRevision, write.Notes}
			accepted = append(accepted, acceptedMutation{send, latestRevision})
		}

		for _, mutation := range accepted {
			result, err := mutation.send()
			require.NoError(t, err)
			require.Equal(t, mutation.revision, result.Revision)
		}
	})
}
