package declaredimport

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"aplomb/server/api"
)

func TestParsePeriodReadsMonthSpellings(t *testing.T) {
	for _, text := range []string{
		"2026-02", "2026/2", "02/2026", "2.2026", "202602", "February 2026", "FÉVRIER 2026", "2026 fevrier", "févr.-26", "Feb-26",
		"2026-02-01", "20260228", "46054", "2026-02-01T00:00:00Z", "2/13/2026 12:00 AM", "13/02/2026", "02/02/2026", "1er février 2026", "Feb 3rd, 2026",
	} {
		period, code := parsePeriod(text)
		assert.Empty(t, code, text)
		assert.Equal(t, "2026-02", period, text)
	}
}

func TestParsePeriodRejects(t *testing.T) {
	for expected, texts := range map[api.ImportErrorCode][]string{
		api.ImportErrorCodeAmbiguousPeriod: {"01/02/2026", "2026-04-26", "05/26", "26-May", "May 26", "25-05-01", "2026.1"},
		api.ImportErrorCodeInvalidPeriod:   {"2026", "May", "2026-13", "2026-00", "2026-02-30", "1826-05", "jui 2026", "mai-juin 2026", "52026"},
	} {
		for _, text := range texts {
			_, code := parsePeriod(text)
			assert.Equal(t, expected, code, text)
		}
	}
}

func TestParseHoursReadsSpellings(t *testing.T) {
	for text, expected := range map[string]float64{
		"0": 0, "744": 744, "7,75": 7.75, "7.75 H": 7.75, ",5": 0.5, "160 heures": 160, "8 hrs.": 8, "0,250": 0.25,
		"16:15": 16.25, "152:30:00": 152.5, "16h15": 16.25, "16 h 20 min": 16.33, "1.525E+02": 152.5,
	} {
		hours, code := parseHours(text)
		assert.Empty(t, code, text)
		assert.Equal(t, expected, hours, text)
	}
}

func TestParseHoursRejects(t *testing.T) {
	for expected, texts := range map[api.ImportErrorCode][]string{
		api.ImportErrorCodeAmbiguousHours:  {"1,234", "1.000 h"},
		api.ImportErrorCodeInvalidHours:    {"NaN", "Inf", "0x10", "8 $", "16:75", "16h5", "1,2,3", "8-10", "50%"},
		api.ImportErrorCodeHoursOutOfRange: {"-8", "−8", "744,25", "745:00", "1e9"},
	} {
		for _, text := range texts {
			_, code := parseHours(text)
			assert.Equal(t, expected, code, text)
		}
	}
}
