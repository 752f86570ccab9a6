package complaint

import (
	"maps"
	"slices"

	"aplomb/server/api"
	"aplomb/server/internal/hourscheck"
	"aplomb/server/internal/report/document"
)

// periodSummary is one employer's comparison for one period.
type periodSummary struct {
	api.EmployerComparison
	period  hourscheck.Period
	entries []document.Entry
	// runningDifferenceHours adds the differences from the first period of the document through this one.
	runningDifferenceHours float64
}

type employerSummary struct {
	name           string
	statementNames []string
	periods        []periodSummary
}

// comparisonTotals keeps missing and excess hours apart, so that neither offsets the other.
type comparisonTotals struct {
	comparedHours, uncomparedHours, declaredHours float64
	missingHours, excessHours                     float64
	comparedPeriodCount                           int
}

type periodRecords struct {
	logged, declared []hourscheck.EmployerHours
	entriesByKey     map[string][]document.Entry
}

// summarizeEmployers returns the employers in employerKey order, each with its periods in date order.
func summarizeEmployers(content document.Content) ([]employerSummary, error) {
	recordsByPeriod, err := groupByPeriod(content)
	if err != nil {
		return nil, err
	}
	summariesByKey := map[string]employerSummary{}
	for _, period := range slices.SortedFunc(maps.Keys(recordsByPeriod), hourscheck.Period.Compare) {
		records := recordsByPeriod[period]
		for _, comparison := range hourscheck.CompareHours(records.logged, records.declared) {
			summary := summariesByKey[comparison.EmployerKey]
			summary.addPeriod(periodSummary{EmployerComparison: comparison, period: period, entries: records.entriesByKey[comparison.EmployerKey]})
			summariesByKey[comparison.EmployerKey] = summary
		}
	}
	for _, declaration := range content.Declarations {
		summary, name := summariesByKey[declaration.EmployerKey], declaration.StatementEmployer
		if name != nil && *name != summary.name && !slices.Contains(summary.statementNames, *name) {
			summary.statementNames = append(summary.statementNames, *name)
			summariesByKey[declaration.EmployerKey] = summary
		}
	}
	var summaries []employerSummary
	for _, employerKey := range slices.Sorted(maps.Keys(summariesByKey)) {
		summaries = append(summaries, summariesByKey[employerKey])
	}
	return summaries, nil
}

func groupByPeriod(content document.Content) (map[hourscheck.Period]*periodRecords, error) {
	recordsByPeriod := map[hourscheck.Period]*periodRecords{}
	getRecords := func(period hourscheck.Period) *periodRecords {
		if recordsByPeriod[period] == nil {
			recordsByPeriod[period] = &periodRecords{entriesByKey: map[string][]document.Entry{}}
		}
		return recordsByPeriod[period]
	}
	for _, entry := range content.Entries {
		records := getRecords(hourscheck.FindPeriod(entry.Day, content.Basis))
		records.logged = append(records.logged, hourscheck.GetLoggedHours(entry.Entry))
		records.entriesByKey[entry.EmployerKey] = append(records.entriesByKey[entry.EmployerKey], entry)
	}
	for _, declaration := range content.Declarations {
		period, err := hourscheck.ParsePeriod(declaration.Period)
		if err != nil {
			return nil, err
		}
		records := getRecords(period)
		records.declared = append(records.declared, hourscheck.GetDeclaredHours(declaration))
	}
	return recordsByPeriod, nil
}

func (s *employerSummary) addPeriod(current periodSummary) {
	if len(s.periods) > 0 {
		current.runningDifferenceHours = s.periods[len(s.periods)-1].runningDifferenceHours
	}
	if current.DifferenceHours != nil {
		current.runningDifferenceHours = hourscheck.RoundHours(current.runningDifferenceHours + *current.DifferenceHours)
	}
	if s.name == "" || len(current.entries) > 0 {
		s.name = current.Employer
	}
	s.periods = append(s.periods, current)
}

func sumComparisons(employers ...employerSummary) comparisonTotals {
	var totals comparisonTotals
	for _, employer := range employers {
		for _, current := range employer.periods {
			if current.DifferenceHours == nil {
				totals.uncomparedHours += current.LoggedHours
				continue
			}
			totals.comparedPeriodCount++
			totals.comparedHours += current.LoggedHours
			totals.declaredHours += *current.DeclaredHours
			if difference := *current.DifferenceHours; hourscheck.IsFlagged(difference) {
				totals.missingHours += max(0, difference)
				totals.excessHours += max(0, -difference)
			}
		}
	}
	return totals
}
