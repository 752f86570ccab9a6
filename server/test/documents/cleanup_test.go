package documents

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"aplomb/server/api"
)

// runCleanupAfterReports stores one failed report and laterCount others, and returns the first.
func runCleanupAfterReports(t *testing.T, laterCount int) (fixture, api.Report) {
	t.Helper()
	f := startFixture(t)
	f.logDays("2026-06-15")
	f.Inbox.SetRecipientStatus(550)
	first := f.runReport(newRequest(api.ReportFormatXlsx))
	require.NoError(t, f.Core.Database.Write(t.Context(), func(tx *gorm.DB) error {
		return tx.Exec(`
			WITH RECURSIVE numbers (number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM numbers LIMIT ?)
			INSERT INTO reports
			SELECT user_id, number, start_date, end_date, format, recipient, period_basis, employer_key, locale, time_zone,
				'sent', NULL, 0, created_at + number
			FROM reports, numbers`, laterCount).Error
	}))
	require.NoError(t, f.Core.RunMaintenance(t.Context()))
	return f, first
}

func TestCleanupKeepsTheLatestTwoHundredReports(t *testing.T) {
	t.Parallel()
	f, first := runCleanupAfterReports(t, 199)
	f.user.Get("/reports/" + first.Id + "/file").RequireStatus(http.StatusOK)
}

func TestCleanupRemovesAnUnlistedReportWithItsFileAndJob(t *testing.T) {
	t.Parallel()
	f, first := runCleanupAfterReports(t, 200)

	var rowCount, jobCount int
	require.NoError(t, f.Core.Database.ReadRow(
		"SELECT (SELECT count(*) FROM reports WHERE id = ?), (SELECT count(*) FROM background_jobs)", first.Id).Scan(&rowCount, &jobCount))
	files, err := f.Core.Files.ListFiles(f.user.UserID)
	require.NoError(t, err)
	assert.Zero(t, rowCount)
	assert.Zero(t, jobCount)
	assert.Empty(t, files)
}
