package declaredimport

import (
	"regexp"
	"slices"
	"strconv"
	"time"

	"aplomb/server/api"
	"aplomb/server/internal/hourscheck"
)

const (
	minYear = 1970
	maxYear = 2099
)

var monthsByName = map[string]time.Month{
	"january": 1, "jan": 1, "janvier": 1, "janv": 1,
	"february": 2, "feb": 2, "fevrier": 2, "fevr": 2, "fev": 2,
	"march": 3, "mar": 3, "mars": 3,
	"april": 4, "apr": 4, "avril": 4, "avr": 4,
	"may": 5, "mai": 5,
	"june": 6, "jun": 6, "juin": 6,
	"july": 7, "jul": 7, "juillet": 7, "juil": 7, "juill": 7,
	"august": 8, "aug": 8, "aout": 8, "aou": 8,
	"september": 9, "sep": 9, "sept": 9, "septembre": 9,
	"october": 10, "oct": 10, "octobre": 10,
	"november": 11, "nov": 11, "novembre": 11,
	"december": 12, "dec": 12, "decembre": 12,
}

var (
	ordinalSuffixes    = []string{"er", "st", "nd", "rd", "th"}
	timeOfDayPattern   = regexp.MustCompile(`(?i)[ T]\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([AP]M|Z|[+-]\d\d:?\d\d)?$`)
	compactDatePattern = regexp.MustCompile(`^(\d{4})(\d\d)(\d\d)?$`)
	// Excel saves a month cell as May-26 or févr.-26.
	excelMonthPattern = regexp.MustCompile(`^\pL+\.?-\d\d$`)
	// A spreadsheet stores 2026.10 as the number 2026.1.
	truncatedOctoberPattern = regexp.MustCompile(`^\d{4}[.,]1$`)
)

// dateOrders gives the token indexes of year-month-day, day-month-year and month-day-year.
var dateOrders = []struct{ year, month, day int }{{0, 1, 2}, {2, 1, 0}, {2, 0, 1}}

// parsePeriod returns the YYYY-MM period on which every valid reading of text agrees.
func parsePeriod(text string) (string, api.ImportErrorCode) {
	if text == "" {
		return "", api.ImportErrorCodeMissingPeriod
	}
	var periods []string
	switch tokens := splitDateTokens(text); len(tokens) {
	case 2:
		periods = listMonthReadings(tokens)
		hasFullYear := len(tokens[0]) == 4 || len(tokens[1]) == 4
		isYearCertain := hasFullYear || excelMonthPattern.MatchString(text)
		if len(periods) > 0 && (!isYearCertain || truncatedOctoberPattern.MatchString(text)) {
			return "", api.ImportErrorCodeAmbiguousPeriod
		}
	case 3:
		periods = listDateReadings(tokens)
	}
	switch periods = slices.Compact(periods); len(periods) {
	case 0:
		return "", api.ImportErrorCodeInvalidPeriod
	case 1:
		return periods[0], ""
	default:
		return "", api.ImportErrorCodeAmbiguousPeriod
	}
}

func splitDateTokens(text string) []string {
	// A date cell that lost its format is saved as its serial number, but 52026 can also be 05/2026.
	if number, err := strconv.Atoi(text); err == nil && parseYear(text[1:]) == 0 {
		if date, isDate := formatDateSerial(float64(number), false); isDate {
			text = date
		}
	}
	text = timeOfDayPattern.ReplaceAllString(text, "")
	text = compactDatePattern.ReplaceAllString(text, "$1 $2 $3")
	return slices.DeleteFunc(splitTokens(text), func(token string) bool { return slices.Contains(ordinalSuffixes, token) })
}

func listMonthReadings(tokens []string) []string {
	var periods []string
	for yearIndex := range tokens {
		year, month := parseYear(tokens[yearIndex]), parseMonth(tokens[1-yearIndex])
		if year != 0 && month != 0 {
			periods = append(periods, hourscheck.Period{Year: year, Month: month}.String())
		}
	}
	return periods
}

// listDateReadings returns the period of each valid date order on each period basis.
func listDateReadings(tokens []string) []string {
	var periods []string
	for _, order := range dateOrders {
		year, month := parseYear(tokens[order.year]), parseMonth(tokens[order.month])
		day, err := strconv.Atoi(tokens[order.day])
		date := time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
		if err != nil || year == 0 || month == 0 || date.Day() != day {
			continue
		}
		periods = append(periods,
			hourscheck.FindPeriod(date, hourscheck.RegulatorBasis).String(),
			hourscheck.FindPeriod(date, hourscheck.CalendarBasis).String())
	}
	return periods
}

// parseYear returns 0 unless token is a two-digit or four-digit year.
func parseYear(token string) int {
	year, err := strconv.Atoi(token)
	if len(token) == 2 {
		year += 2000
	}
	if err != nil || year < minYear || year > maxYear {
		return 0
	}
	return year
}

// parseMonth returns 0 unless token is a month's name or number.
func parseMonth(token string) time.Month {
	if number, err := strconv.Atoi(token); err == nil && len(token) <= 2 && number <= 12 {
		return time.Month(number)
	}
	return monthsByName[token]
}
