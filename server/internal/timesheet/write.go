// Package timesheet validates, stores and queries sites, punches, entries, declared hours
// and employer aliases, and decides between concurrent writes.
package timesheet

import (
	"context"
	"encoding/json"

	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/changelog"
	"aplomb/server/internal/clock"
	"aplomb/server/internal/database"
)

// Service applies the writes that phones push.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// resolver adjusts the revision about to be stored over head, or refuses it.
type resolver func(head changelog.Head, revision *changelog.Revision) error

func acceptLastWrite(changelog.Head, *changelog.Revision) error { return nil }

// PutSite stores a site.
func (s *Service) PutSite(ctx context.Context, userID, id string, write api.SiteWrite) (api.WriteResult, error) {
	key := changelog.Key{UserID: userID, Type: api.RecordTypeSite, RecordID: id}
	return s.putRecord(ctx, key, write.Mutation, write.Site, acceptLastWrite)
}

// PutDeclaredHours stores a declaration.
func (s *Service) PutDeclaredHours(ctx context.Context, userID, id string, write api.DeclaredHoursWrite) (api.WriteResult, error) {
	key := changelog.Key{UserID: userID, Type: api.RecordTypeDeclaredHours, RecordID: id}
	return s.putRecord(ctx, key, write.Mutation, write.DeclaredHours, acceptLastWrite)
}

// PutEmployerAlias stores an employer alias.
func (s *Service) PutEmployerAlias(ctx context.Context, userID, id string, write api.EmployerAliasWrite) (api.WriteResult, error) {
	key := changelog.Key{UserID: userID, Type: api.RecordTypeEmployerAlias, RecordID: id}
	return s.putRecord(ctx, key, write.Mutation, write.EmployerAlias, acceptLastWrite)
}

// DeleteRecord stores a tombstone. For an entry it can return a *ConflictError.
func (s *Service) DeleteRecord(ctx context.Context, key changelog.Key, mutation api.Mutation) (api.WriteResult, error) {
	return s.applyMutation(ctx, key, mutation, nil, func(head changelog.Head, _ *changelog.Revision) error {
		if key.Type != api.RecordTypeEntry || head.Content == nil || head.Revision == mutation.BaseRevision {
			return nil
		}
		stored, err := decodeContent[api.Entry](head)
		if err != nil {
			return err
		}
		return s.newConflictError(head, stored)
	})
}

func (s *Service) putRecord(ctx context.Context, key changelog.Key, mutation api.Mutation, record any, resolve resolver) (api.WriteResult, error) {
	content, err := json.Marshal(record)
	if err != nil {
		return api.WriteResult{}, err
	}
	return s.applyMutation(ctx, key, mutation, content, resolve)
}

func (s *Service) applyMutation(ctx context.Context, key changelog.Key, mutation api.Mutation, content []byte, resolve resolver) (api.WriteResult, error) {
	result := api.WriteResult{DatabaseEpoch: s.db.Epoch()}
	// The user chooses between two versions of an entry, whatever their order.
	if key.Type == api.RecordTypeEntry {
		mutation.LostRevision = 0
	}
	err := s.db.Write(ctx, func(tx *gorm.DB) error {
		head, err := changelog.GetHead(tx, key)
		if err != nil {
			return err
		}
		if head.Covers(mutation.LostRevision) {
			result.Revision = mutation.LostRevision
			return nil
		}
		// An accepted mutation moved the record past its base, so only a stale base can be a repeat.
		if head.Revision != 0 && head.Revision != mutation.BaseRevision {
			if result.Revision, err = changelog.FindMutation(tx, key, mutation.MutationId); err != nil || result.Revision != 0 {
				return err
			}
		}
		revision := changelog.Revision{MutationID: mutation.MutationId, ReceivedAt: s.clock.Now().UnixMilli(), Content: content, LostRevision: mutation.LostRevision}
		if err := resolve(head, &revision); err != nil {
			return err
		}
		result.Revision, err = changelog.Append(tx, head, revision)
		return err
	})
	return result, err
}

// decodeContent returns nil for a record that is deleted or was never written.
func decodeContent[Record any](head changelog.Head) (record *Record, err error) {
	if head.Content != nil {
		err = json.Unmarshal(head.Content, &record)
	}
	return record, err
}
