package complaint

import (
	"fmt"
	"math"
	"strconv"
	"strings"
	"time"

	"aplomb/server/internal/hourscheck"
)

const (
	clockLayout  = "15:04"
	noBreakSpace = "\u00A0"
	metersPerKm  = 1000
	absentValue  = "—"
)

// formatNumber prints a non-negative value with at most two decimals.
func (t *texts) formatNumber(value float64) string {
	integer, fraction, _ := strings.Cut(strconv.FormatFloat(value, 'f', 2, 64), ".")
	for index := len(integer) - 3; index > 0; index -= 3 {
		integer = integer[:index] + t.thousandsSeparator + integer[index:]
	}
	if fraction = strings.TrimRight(fraction, "0"); fraction == "" {
		return integer
	}
	return integer + t.decimalSeparator + fraction
}

func (t *texts) formatHours(hours float64) string {
	return t.formatNumber(hours) + noBreakSpace + "h"
}

// formatDifference prints loggedHours − declaredHours from the worker's side: missing hours are negative.
func (t *texts) formatDifference(differenceHours float64) string {
	switch {
	case differenceHours > 0:
		return "−" + t.formatHours(differenceHours)
	case differenceHours < 0:
		return "+" + t.formatHours(-differenceHours)
	default:
		return t.formatHours(0)
	}
}

func formatMinutes(minuteCount int) string {
	return strconv.Itoa(minuteCount) + noBreakSpace + "min"
}

func (t *texts) formatDistance(meters int) string {
	if meters < metersPerKm {
		return strconv.Itoa(meters) + noBreakSpace + "m"
	}
	return t.formatKm(float64(meters)/metersPerKm) + noBreakSpace + "km"
}

func (t *texts) formatKm(km float64) string {
	return t.formatNumber(math.Round(km*10) / 10)
}

func (t *texts) formatDateWith(date time.Time, monthNames *[12]string) string {
	day := strconv.Itoa(date.Day())
	if date.Day() == 1 {
		day = t.firstDay
	}
	return fmt.Sprintf(t.dateFormat, day, monthNames[date.Month()-1], date.Year())
}

func (t *texts) formatDate(date time.Time) string {
	return t.formatDateWith(date, &t.months)
}

func (t *texts) formatShortDate(date time.Time) string {
	return t.formatDateWith(date, &t.shortMonths)
}

func (t *texts) formatPeriod(period hourscheck.Period) string {
	month := t.months[period.Month-1]
	return fmt.Sprintf("%s%s %d", strings.ToUpper(month[:1]), month[1:], period.Year)
}

func (t *texts) formatPeriodDates(period hourscheck.Period, basis hourscheck.Basis) string {
	return fmt.Sprintf(t.rangeFormat, t.formatShortDate(period.StartDate(basis)), t.formatShortDate(period.EndDate(basis)))
}

// truncateList keeps maxCount items and appends the count of the others.
func (t *texts) truncateList(items []string, maxCount int) []string {
	if len(items) <= maxCount {
		return items
	}
	return append(items[:maxCount:maxCount], fmt.Sprintf(t.moreFormat, len(items)-maxCount))
}

func formatOffset(instant time.Time) string {
	return "UTC" + strings.Replace(instant.Format("-07:00"), "-", "−", 1)
}

// formatPhone prints a Canadian E.164 number as 514 555-0142.
func formatPhone(phone string) string {
	digits, isCanadian := strings.CutPrefix(phone, "+1")
	if !isCanadian || len(digits) != 10 {
		return phone
	}
	return digits[:3] + " " + digits[3:6] + "-" + digits[6:]
}
