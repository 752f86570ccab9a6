package complaint

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"aplomb/server/api"
	"aplomb/server/internal/report/document"
)

type evidenceKind int

const (
	handPunchEvidence evidenceKind = iota
	automaticPunchEvidence
	editedPunchEvidence
	missingPunchEvidence
	typedEvidence
)

// These limits keep one entry within one page.
const (
	maxListedPunchCount = 8
	maxListedBreakCount = 8
)

// interval holds phone-clock instants in their stored UTC offset. end is zero while it is open.
type interval struct {
	start, end time.Time
}

type punch struct {
	api.Punch
	interval
	breaks []interval
}

// parseInterval parses timestamps that were validated when they were stored.
func parseInterval(startAt string, endAt *string) interval {
	var parsed interval
	parsed.start, _ = time.Parse(time.RFC3339, startAt)
	if endAt != nil {
		parsed.end, _ = time.Parse(time.RFC3339, *endAt)
	}
	return parsed
}

// parsePunches returns the punches of entry in punch-in order, each with its breaks in start order.
func parsePunches(entry document.Entry) []punch {
	punches := make([]punch, len(entry.Punches))
	for index, stored := range entry.Punches {
		punches[index] = punch{Punch: stored, interval: parseInterval(stored.InAt, stored.OutAt)}
		for _, storedBreak := range stored.Breaks {
			punches[index].breaks = append(punches[index].breaks, parseInterval(storedBreak.StartAt, storedBreak.EndAt))
		}
		slices.SortFunc(punches[index].breaks, func(first, second interval) int { return first.start.Compare(second.start) })
	}
	slices.SortFunc(punches, func(first, second punch) int { return first.start.Compare(second.start) })
	return punches
}

// classifyEvidence trusts entrySource only as far as the stored punches confirm it.
func classifyEvidence(entry document.Entry, punches []punch) evidenceKind {
	isAutomatic := func(current punch) bool { return current.Source == api.PunchSourceGeofence }
	switch {
	case entry.EntrySource == api.EntrySourceManual && len(entry.PunchIds) == 0:
		return typedEvidence
	case len(punches) == 0 || len(punches) < len(entry.PunchIds):
		return missingPunchEvidence
	case entry.EntrySource == api.EntrySourceManual || entry.EntrySource == api.EntrySourceEditedPunch || !hasPunchedTimes(entry, punches):
		return editedPunchEvidence
	case slices.ContainsFunc(punches, isAutomatic):
		return automaticPunchEvidence
	default:
		return handPunchEvidence
	}
}

func hasPunchedTimes(entry document.Entry, punches []punch) bool {
	const layout = time.DateOnly + clockLayout
	start, end := entry.GetClockInterval()
	return !slices.ContainsFunc(punches, func(current punch) bool { return current.end.IsZero() }) &&
		punches[0].start.Format(layout) == start.Format(layout) &&
		punches[len(punches)-1].end.Format(layout) == end.Format(layout)
}

// sumBreaks counts once the time that two phones both recorded.
func (p punch) sumBreaks() time.Duration {
	var total time.Duration
	var countedUntil time.Time
	for _, recorded := range p.breaks {
		if recorded.end.IsZero() {
			recorded.end = p.end
		}
		if recorded.start.After(countedUntil) {
			countedUntil = recorded.start
		}
		if recorded.end.After(countedUntil) {
			total += recorded.end.Sub(countedUntil)
			countedUntil = recorded.end
		}
	}
	return total
}

// sumRecordedBreakMinutes adds the break intervals and the gaps between punches, rounded as the phone does.
func sumRecordedBreakMinutes(punches []punch) int {
	var total time.Duration
	for index, current := range punches {
		total += current.sumBreaks().Round(time.Minute)
		if index > 0 && !punches[index-1].end.IsZero() {
			total += max(0, current.start.Truncate(time.Minute).Sub(punches[index-1].end.Truncate(time.Minute)))
		}
	}
	return int(total.Minutes())
}

// describeEvidence returns the kind of evidence and the sentences that detail it.
func (t *texts) describeEvidence(entry document.Entry) (evidenceKind, string) {
	punches := parsePunches(entry)
	kind := classifyEvidence(entry, punches)
	format := t.punchFormat
	if kind == editedPunchEvidence {
		format = t.originalPunchFormat
	}
	var sentences []string
	for _, current := range punches {
		sentences = append(sentences, fmt.Sprintf(format, t.describePunch(current, entry)))
	}
	sentences = t.truncateList(sentences, maxListedPunchCount)

	if missingCount := len(entry.PunchIds) - len(punches); missingCount > 0 {
		sentences = append(sentences, fmt.Sprintf(t.missingPunchFormat, missingCount))
	} else if recordedMinutes := sumRecordedBreakMinutes(punches); len(punches) > 0 && recordedMinutes != entry.BreakMin {
		sentences = append(sentences, fmt.Sprintf(t.manualBreakFormat, formatMinutes(recordedMinutes)))
	}
	if entry.IsManualOvertime {
		sentences = append(sentences, t.manualOvertime)
	}
	return kind, strings.Join(sentences, ". ")
}

func (t *texts) describePunch(current punch, entry document.Entry) string {
	parts := []string{t.formatPunchTimes(current.interval, entry.Date)}
	var breaks []string
	for _, recorded := range current.breaks {
		text := recorded.start.Format(clockLayout) + "–"
		if !recorded.end.IsZero() {
			text += recorded.end.Format(clockLayout)
		}
		breaks = append(breaks, text)
	}
	if len(breaks) > 0 {
		parts = append(parts, fmt.Sprintf(t.breaksFormat, strings.Join(t.truncateList(breaks, maxListedBreakCount), ", ")))
	}
	switch {
	case current.SiteId != entry.SiteId:
		parts = append(parts, t.otherSite)
	case current.SiteDistanceMeters == nil:
		parts = append(parts, t.noDistance)
	default:
		parts = append(parts, fmt.Sprintf(t.distanceFormat, t.formatDistance(*current.SiteDistanceMeters)))
	}
	return strings.Join(parts, ", ")
}

// formatPunchTimes adds the date to a time that is not on the date before it in the sentence,
// and prints both offsets when the clock changed during the punch.
func (t *texts) formatPunchTimes(times interval, entryDate string) string {
	formatTime := func(instant time.Time, impliedDate string) string {
		if instant.Format(time.DateOnly) == impliedDate {
			return instant.Format(clockLayout)
		}
		return t.formatShortDate(instant) + " " + instant.Format(clockLayout)
	}
	start, startOffset := formatTime(times.start, entryDate), formatOffset(times.start)
	if times.end.IsZero() {
		return fmt.Sprintf("%s (%s), %s", start, startOffset, t.noPunchOut)
	}
	end, endOffset := formatTime(times.end, times.start.Format(time.DateOnly)), formatOffset(times.end)
	if startOffset != endOffset {
		return fmt.Sprintf("%s (%s) – %s (%s)", start, startOffset, end, endOffset)
	}
	return fmt.Sprintf("%s – %s (%s)", start, end, endOffset)
}
