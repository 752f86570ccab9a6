package report

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io/fs"

	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/account"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/jobqueue"
	"aplomb/server/internal/mail"
	"aplomb/server/internal/report/document"
	"aplomb/server/internal/timesheet"
)

const (
	jobKind     = "report"
	workerCount = 2
	// With the queue's backoff, the last attempt runs about 20 minutes after the first.
	maxAttemptCount = 8
	// Base64 adds a third, and common mail providers accept 25 MB.
	maxAttachmentBytes = 15 << 20
)

// failure is the outcome of an unsuccessful attempt.
type failure struct {
	code        api.ReportFailureCode
	isPermanent bool
	cause       error
}

func (s *Service) runJob(ctx context.Context, attempt jobqueue.Attempt) error {
	var id string
	if err := attempt.DecodePayload(&id); err != nil {
		return jobqueue.MarkPermanent(err)
	}
	current, err := getReport(s.options.Database.Read(ctx), attempt.UserID, id)
	if err != nil || current.Status == api.ReportStatusSent {
		return err
	}
	failed := s.deliverReport(ctx, current)
	if failed == nil {
		return s.updateReport(ctx, current, map[string]any{"status": api.ReportStatusSent, "failure_code": nil})
	}
	isShutdown := errors.Is(ctx.Err(), context.Canceled)
	if isShutdown || (!failed.isPermanent && !attempt.IsLast) {
		return failed.cause
	}
	if err := s.updateReport(ctx, current, map[string]any{"status": api.ReportStatusFailed, "failure_code": failed.code}); err != nil {
		return errors.Join(failed.cause, err)
	}
	return jobqueue.MarkPermanent(failed.cause)
}

// updateReport outlives ctx: an accepted email that is not recorded would be sent again.
func (s *Service) updateReport(ctx context.Context, current report, columns map[string]any) error {
	return s.options.Database.Write(context.WithoutCancel(ctx), func(tx *gorm.DB) error {
		return selectReport(tx, current.UserID, current.ID).Updates(columns).Error
	})
}

func (s *Service) deliverReport(ctx context.Context, current report) *failure {
	data, err := s.ensureFile(ctx, current)
	if err != nil {
		// A coded error means that the records changed after the request was accepted.
		isRefused := apperror.HasCode(err, api.ErrorCodeEmptyReport) || apperror.HasCode(err, api.ErrorCodeOverlappingEntries)
		return &failure{api.ReportFailureCodeBuildFailed, isRefused, err}
	}
	if len(data) > maxAttachmentBytes {
		return &failure{api.ReportFailureCodeAttachmentTooLarge, true, fmt.Errorf("file size %d exceeds %d bytes", len(data), maxAttachmentBytes)}
	}
	profile, err := account.GetProfile(s.options.Database.Read(ctx), current.UserID)
	if err != nil {
		return &failure{api.ReportFailureCodeBuildFailed, isNotFound(err), err}
	}
	switch err := s.options.Mailer.Send(ctx, current.composeEmail(profile.Email, data)); {
	case err == nil:
		return nil
	case mail.IsTooLarge(err):
		return &failure{api.ReportFailureCodeAttachmentTooLarge, true, err}
	case mail.IsPermanent(err):
		return &failure{api.ReportFailureCodeRecipientRejected, true, err}
	default:
		return &failure{api.ReportFailureCodeMailUnavailable, false, err}
	}
}

// ensureFile builds the file once, so that every attempt and download has the same bytes.
func (s *Service) ensureFile(ctx context.Context, current report) ([]byte, error) {
	data, err := s.readFile(current)
	if errors.Is(err, fs.ErrNotExist) {
		if data, err = s.buildFile(ctx, current); err == nil {
			_, err = s.options.Files.Write(current.UserID, fileCategory, current.getStoredFileName(), bytes.NewReader(data))
		}
	}
	if err != nil || current.HasFile {
		return data, err
	}
	return data, s.updateReport(ctx, current, map[string]any{"has_file": true})
}

func (s *Service) buildFile(ctx context.Context, current report) (data []byte, err error) {
	// A panic in a document library would otherwise leave the report queued forever.
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("building the %s file panicked: %v", current.Format, value)
		}
	}()
	var content document.Content
	err = s.options.Database.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		if content, err = loadContent(tx, current, timesheet.ListEntries); err != nil || current.Format != api.ReportFormatPdf {
			return err
		}
		return attachPunches(tx, current.UserID, content.Entries)
	})
	if err != nil {
		return nil, err
	}
	content.CreatedAt = s.options.Clock.Now()
	return fileTypes[current.Format].build(content)
}
