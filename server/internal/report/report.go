// Package report queues, builds, stores and emails complaint PDFs and workbooks.
package report

import (
	"cmp"
	"fmt"
	"time"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/clock"
	"aplomb/server/internal/hourscheck"
	"aplomb/server/internal/mail"
	"aplomb/server/internal/report/complaint"
	"aplomb/server/internal/report/document"
	"aplomb/server/internal/report/workbook"
)

const defaultTimeZone = "America/Toronto"

var fileTypes = map[api.ReportFormat]struct {
	contentType string
	build       func(document.Content) ([]byte, error)
}{
	api.ReportFormatPdf:  {"application/pdf", complaint.Build},
	api.ReportFormatXlsx: {"application/vnd.openxmlformats-officedocument.spreadsheetml.sheet", workbook.Build},
}

// report is a row of reports.
type report struct {
	UserID, ID         string
	StartDate, EndDate string
	Format             api.ReportFormat
	Recipient          string
	PeriodBasis        hourscheck.Basis
	EmployerKey        string
	Locale             api.Locale
	TimeZone           string
	Status             api.ReportStatus
	FailureCode        *api.ReportFailureCode
	HasFile            bool
	CreatedAt          int64 `gorm:"autoCreateTime:false"`
}

// newReport validates request and fills its defaults from profile.
func newReport(userID string, request api.ReportRequest, profile api.Profile) (report, error) {
	recipient, err := mail.NormalizeAddress("recipient", request.Recipient)
	if err != nil {
		return report{}, err
	}
	timeZone := *cmp.Or(request.TimeZone, new(defaultTimeZone))
	// LoadLocation also accepts "" and "Local", which would print the host's zone under no name.
	if _, err := time.LoadLocation(timeZone); err != nil || timeZone == "" || timeZone == "Local" {
		return report{}, apperror.NewInvalidField("timeZone", "timeZone %q is not an IANA zone name", timeZone)
	}
	startDate, endDate, err := parseRange(request.StartDate, request.EndDate)
	if err != nil {
		return report{}, err
	}
	if err := cmp.Or(hourscheck.ValidateYear("startDate", startDate.Year()), hourscheck.ValidateYear("endDate", endDate.Year())); err != nil {
		return report{}, err
	}
	basis := hourscheck.ResolveBasis(request.PeriodBasis, profile)
	if request.Format == api.ReportFormatPdf {
		startDate = hourscheck.FindPeriod(startDate, basis).StartDate(basis)
		endDate = hourscheck.FindPeriod(endDate, basis).EndDate(basis)
	}
	return report{
		UserID:      userID,
		ID:          request.Id,
		StartDate:   startDate.Format(time.DateOnly),
		EndDate:     endDate.Format(time.DateOnly),
		Format:      request.Format,
		Recipient:   recipient,
		PeriodBasis: basis,
		EmployerKey: *cmp.Or(request.EmployerKey, new("")),
		Locale:      *cmp.Or(request.Locale, profile.Locale),
		TimeZone:    timeZone,
		Status:      api.ReportStatusQueued,
	}, nil
}

func parseRange(startText, endText string) (startDate, endDate time.Time, err error) {
	startDate, startErr := clock.ParseDate("startDate", startText)
	endDate, endErr := clock.ParseDate("endDate", endText)
	if err = cmp.Or(startErr, endErr); err == nil && endDate.Before(startDate) {
		err = apperror.NewInvalidField("endDate", "endDate %s is before startDate %s", endText, startText)
	}
	return startDate, endDate, err
}

// getFileName returns the ASCII name that the recipient sees.
func (r report) getFileName() string {
	return fmt.Sprintf("aplomb-%s-%s-%s.%s", r.getEmailTexts().fileStem, r.StartDate, r.EndDate, r.Format)
}

func (r report) getStoredFileName() string {
	return r.ID + "." + string(r.Format)
}

func (r report) toAPI() api.Report {
	var employerKey *string
	if r.EmployerKey != "" {
		employerKey = &r.EmployerKey
	}
	return api.Report{
		Id:          r.ID,
		StartDate:   r.StartDate,
		EndDate:     r.EndDate,
		Format:      r.Format,
		Recipient:   r.Recipient,
		EmployerKey: employerKey,
		Status:      r.Status,
		FailureCode: r.FailureCode,
		FileName:    r.getFileName(),
		HasFile:     r.HasFile,
		CreatedAt:   clock.FormatInstant(r.CreatedAt),
	}
}
