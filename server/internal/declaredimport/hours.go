package declaredimport

import (
	"math"
	"regexp"
	"strconv"
	"strings"
	"time"

	"aplomb/server/api"
	"aplomb/server/internal/hourscheck"
)

const maxHours = 744

var (
	durationPattern = regexp.MustCompile(`^(\d+) ?[:h] ?([0-5]\d)(?::00)? ?(?:h|min|m)?$`)
	decimalPattern  = regexp.MustCompile(`^([+-]?(?:\d+[.,]?\d*|[.,]\d+)(?:e[+-]?\d\d?)?) ?(?:h|hrs?|hres?|hours?|heures?)?\.?$`)
	// In 1,234 and 1.234 the separator can mark decimals or thousands.
	thousandsPattern = regexp.MustCompile(`^[+-]?[1-9]\d{0,2}[.,]\d{3}$`)
)

// parseHours returns the hours in text, rounded to two decimals.
func parseHours(text string) (float64, api.ImportErrorCode) {
	if text == "" {
		return 0, api.ImportErrorCodeMissingHours
	}
	hours, code := parseQuantity(strings.ReplaceAll(strings.ToLower(text), "−", "-"))
	if code != "" {
		return 0, code
	}
	if hours < 0 || hours > maxHours {
		return 0, api.ImportErrorCodeHoursOutOfRange
	}
	return math.Abs(hourscheck.RoundHours(hours)), ""
}

func parseQuantity(text string) (float64, api.ImportErrorCode) {
	if match := durationPattern.FindStringSubmatch(text); match != nil {
		duration, err := time.ParseDuration(match[1] + "h" + match[2] + "m")
		if err != nil {
			return 0, api.ImportErrorCodeHoursOutOfRange
		}
		return duration.Hours(), ""
	}
	match := decimalPattern.FindStringSubmatch(text)
	if match == nil {
		return 0, api.ImportErrorCodeInvalidHours
	}
	if thousandsPattern.MatchString(match[1]) {
		return 0, api.ImportErrorCodeAmbiguousHours
	}
	hours, err := strconv.ParseFloat(strings.Replace(match[1], ",", ".", 1), 64)
	if err != nil {
		return 0, api.ImportErrorCodeHoursOutOfRange
	}
	return hours, ""
}
