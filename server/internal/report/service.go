package report

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"time"

	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/account"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/clock"
	"aplomb/server/internal/database"
	"aplomb/server/internal/jobqueue"
	"aplomb/server/internal/mail"
	"aplomb/server/internal/timesheet"
	"aplomb/server/internal/userfiles"
)

const (
	fileCategory   = "reports"
	maxListedCount = 200
	// The quota is counted in the database, so that a restart does not reset it.
	quotaCount  = 20
	quotaWindow = 24 * time.Hour
)

// Options holds a Service's dependencies.
type Options struct {
	Database *database.DB
	Clock    clock.Clock
	Files    *userfiles.Store
	Queue    *jobqueue.Queue
	Mailer   *mail.Mailer
}

// Service implements reports.
type Service struct {
	options Options
}

// NewService returns a Service and registers its worker on options.Queue.
func NewService(options Options) *Service {
	service := &Service{options: options}
	options.Queue.Register(jobKind, jobqueue.Worker{Concurrency: workerCount, MaxAttempts: maxAttemptCount, Handle: service.runJob})
	return service
}

// CreateReport queues a report. A repeated request.Id queues nothing and returns the stored report.
func (s *Service) CreateReport(ctx context.Context, userID string, request api.ReportRequest) (api.Report, error) {
	if stored, err := getReport(s.options.Database.Read(ctx), userID, request.Id); !isNotFound(err) {
		return stored.toAPI(), err
	}
	created, err := s.prepareReport(ctx, userID, request)
	if err != nil {
		return api.Report{}, err
	}
	err = s.options.Database.Write(ctx, func(tx *gorm.DB) error {
		// A concurrent request may have stored the id or used the quota since the reads above.
		if stored, err := getReport(tx, userID, request.Id); !isNotFound(err) {
			created = stored
			return err
		}
		if err := s.checkQuota(tx, userID); err != nil {
			return err
		}
		created.CreatedAt = s.options.Clock.Now().UnixMilli()
		if err := tx.Create(&created).Error; err != nil {
			return err
		}
		return s.options.Queue.Enqueue(tx, jobqueue.Job{Kind: jobKind, UserID: userID, Payload: created.ID})
	})
	return created.toAPI(), err
}

// prepareReport checks request against the user's records without holding the writer.
func (s *Service) prepareReport(ctx context.Context, userID string, request api.ReportRequest) (prepared report, err error) {
	err = s.options.Database.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		profile, err := account.GetProfile(tx, userID)
		if err != nil {
			return err
		}
		if prepared, err = newReport(userID, request, profile); err != nil {
			return err
		}
		_, err = loadContent(tx, prepared, timesheet.ListShifts)
		return err
	})
	return prepared, err
}

func (s *Service) checkQuota(tx *gorm.DB, userID string) error {
	windowStart := s.options.Clock.Now().Add(-quotaWindow)
	var creationTimes []int64
	err := tx.Model(&report{}).Where("user_id = ? AND created_at > ?", userID, windowStart.UnixMilli()).
		Order("created_at").Pluck("created_at", &creationTimes).Error
	if err != nil || len(creationTimes) < quotaCount {
		return err
	}
	return apperror.New(api.ErrorCodeRateLimited, "the limit of %d reports in %s is reached", quotaCount, quotaWindow).
		WithRetryAfter(time.UnixMilli(creationTimes[0]).Sub(windowStart))
}

// ListReports returns the user's latest reports, newest first.
func (s *Service) ListReports(ctx context.Context, userID string) ([]api.Report, error) {
	var rows []report
	err := s.options.Database.Read(ctx).Where("user_id = ?", userID).Order("created_at DESC, rowid DESC").Limit(maxListedCount).Find(&rows).Error
	reports := make([]api.Report, len(rows))
	for index, row := range rows {
		reports[index] = row.toAPI()
	}
	return reports, err
}

// File is the document that was built for a report.
type File struct {
	ContentType string
	Data        []byte
}

// GetFile returns the file of one of the user's reports, or not_found while it has none.
func (s *Service) GetFile(ctx context.Context, userID, id string) (File, error) {
	stored, err := getReport(s.options.Database.Read(ctx), userID, id)
	if err != nil {
		return File{}, err
	}
	data, err := s.readFile(stored)
	if errors.Is(err, fs.ErrNotExist) {
		return File{}, apperror.New(api.ErrorCodeNotFound, "report %s has no file", id)
	}
	return File{ContentType: fileTypes[stored.Format].contentType, Data: data}, err
}

func (s *Service) readFile(stored report) ([]byte, error) {
	file, err := s.options.Files.Open(stored.UserID, fileCategory, stored.getStoredFileName())
	if err != nil {
		return nil, err
	}
	data, err := io.ReadAll(file)
	return data, errors.Join(err, file.Close())
}

func selectReport(tx *gorm.DB, userID, id string) *gorm.DB {
	return tx.Model(&report{}).Where("user_id = ? AND id = ?", userID, id)
}

func getReport(tx *gorm.DB, userID, id string) (report, error) {
	var stored report
	err := selectReport(tx, userID, id).Take(&stored).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return report{}, apperror.New(api.ErrorCodeNotFound, "report %s does not exist", id)
	}
	return stored, err
}

func isNotFound(err error) bool {
	return apperror.HasCode(err, api.ErrorCodeNotFound)
}
