package complaint

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"aplomb/server/api"
	"aplomb/server/internal/report/document"
	"aplomb/server/test/documenttest"
)

func TestDescribeEvidence(t *testing.T) {
	cases := map[string]struct {
		change func(entry *document.Entry)
		kind   evidenceKind
		detail string
	}{
		"punched by hand": {
			func(*document.Entry) {}, handPunchEvidence,
			"Phone clock 07:00 – 15:30 (UTC−04:00), break 12:00–12:30, punched in 35\u00A0m from the site",
		},
		"punched automatically": {
			func(entry *document.Entry) {
				entry.EntrySource, entry.Punches[0].Source = api.EntrySourceGeofence, api.PunchSourceGeofence
			},
			automaticPunchEvidence, "Phone clock 07:00 – 15:30",
		},
		"typed": {
			func(entry *document.Entry) {
				entry.EntrySource, entry.PunchIds, entry.Punches = api.EntrySourceManual, nil, nil
			},
			typedEvidence, "",
		},
		"marked as edited": {
			func(entry *document.Entry) { entry.EntrySource = api.EntrySourceEditedPunch },
			editedPunchEvidence, "Original punch 07:00 – 15:30",
		},
		"start differs from the punch": {
			func(entry *document.Entry) { entry.Start = "06:59" }, editedPunchEvidence, "Original punch 07:00 – 15:30",
		},
		"end differs from the punch": {
			func(entry *document.Entry) { entry.End = "17:00" }, editedPunchEvidence, "Original punch 07:00 – 15:30",
		},
		"date differs from the punch": {
			func(entry *document.Entry) {
				entry.Date, entry.Day = "2026-06-02", documenttest.ParseDate("2026-06-02")
			},
			editedPunchEvidence, "Original punch Jun 1, 2026 07:00 – 15:30",
		},
		"punched out a day later": {
			func(entry *document.Entry) { entry.Punches[0].OutAt = new("2026-06-02T15:30:00-04:00") },
			editedPunchEvidence, "07:00 – Jun 2, 2026 15:30",
		},
		"punch still open": {
			func(entry *document.Entry) { entry.Punches[0].OutAt = nil }, editedPunchEvidence, "no punch out",
		},
		"one of two punches missing": {
			func(entry *document.Entry) { entry.PunchIds = append(entry.PunchIds, "absent") },
			missingPunchEvidence, "Punches not found on the server: 1",
		},
		"punch source without punches": {
			func(entry *document.Entry) { entry.PunchIds, entry.Punches = nil, nil }, missingPunchEvidence, "",
		},
		"overlapping breaks from two phones": {
			func(entry *document.Entry) {
				overlapping := api.BreakInterval{StartAt: "2026-06-01T11:50:00-04:00", EndAt: new("2026-06-01T12:20:00-04:00")}
				entry.Punches[0].Breaks = append(entry.Punches[0].Breaks, overlapping)
			},
			handPunchEvidence, "(40\u00A0min recorded)",
		},
		"break entered by hand": {
			func(entry *document.Entry) { entry.BreakMin = 0 }, handPunchEvidence, "Break entered by hand (30\u00A0min recorded)",
		},
		"overtime set by hand": {
			func(entry *document.Entry) { entry.IsManualOvertime = true }, handPunchEvidence, "Overtime set by hand",
		},
		"site changed after the punch": {
			func(entry *document.Entry) { entry.SiteId = "other" }, handPunchEvidence, "12:30, punched for another site",
		},
		"no position": {
			func(entry *document.Entry) { entry.Punches[0].SiteDistanceMeters = nil },
			handPunchEvidence, "distance from the site not recorded",
		},
		"night of a clock change": {
			func(entry *document.Entry) {
				entry.Date, entry.Day, entry.Start, entry.End = "2026-10-31", documenttest.ParseDate("2026-10-31"), "22:00", "06:00"
				entry.Punches[0].InAt, entry.Punches[0].OutAt = "2026-10-31T22:00:00-04:00", new("2026-11-01T06:00:00-05:00")
			},
			handPunchEvidence, "22:00 (UTC−04:00) – Nov 1, 2026 06:00 (UTC−05:00)",
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			entry := documenttest.NewEntry("2026-06-01")
			testCase.change(&entry)
			kind, details := englishTexts.describeEvidence(entry)
			assert.Equal(t, testCase.kind, kind)
			assert.Contains(t, details, testCase.detail)
		})
	}
}

func TestBreakThatMatchesTheGapBetweenPunchesIsNotCalledManual(t *testing.T) {
	_, details := englishTexts.describeEvidence(newTwoPunchEntry())
	assert.NotContains(t, details, "by hand")
}

func TestPunchesAreListedInTimeOrder(t *testing.T) {
	kind, details := englishTexts.describeEvidence(newTwoPunchEntry())
	assert.Equal(t, handPunchEvidence, kind)
	assert.Regexp(t, `07:00 – 11:00.*11:30 – 15:30.*1\.3.km from the site`, details)
}

func newTwoPunchEntry() document.Entry {
	entry := documenttest.NewEntry("2026-06-01")
	entry.PunchIds = []string{"second", "first"}
	entry.Punches = []api.Punch{
		{SiteId: "site", InAt: "2026-06-01T11:30:50-04:00", OutAt: new("2026-06-01T15:30:00-04:00"), SiteDistanceMeters: new(1250)},
		{SiteId: "site", InAt: "2026-06-01T07:00:00-04:00", OutAt: new("2026-06-01T11:00:05-04:00")},
	}
	return entry
}
