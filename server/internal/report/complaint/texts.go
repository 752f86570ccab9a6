package complaint

import "aplomb/server/api"

// texts holds the wording of one locale. A field named …Format is an fmt format.
type texts struct {
	decimalSeparator, thousandsSeparator string
	months, shortMonths                  [12]string
	weekdays                             [7]string
	firstDay                             string
	// dateFormat takes the day, month and year.
	dateFormat, rangeFormat string

	title, subtitle, preparedFormat, pageFormat, notice, unsupportedTextNote string

	worker, employer, employers, moreFormat, certificateFormat, missingName string

	loggedTotal, declaredTotal, uncomparedFormat, comparedFormat string
	missingTotal, excessTotal, excessFormat                      string
	noDifference, nothingCompared                                string

	comparisonHeading, regulatorBasis, calendarBasis, statementNameFormat  string
	period, logged, declared, difference, runningDifference, comparedTotal string
	missing, excess, matches, noFigure, notDeclared                        string

	methodHeading, hoursMethod, differenceMethod, evidenceMethodFormat string

	logHeading, date, site, start, breakTime, end, regular, overtime, km  string
	nextDay, periodTotalFormat, grandTotalFormat, grandTotalFiguresFormat string

	evidenceHeading                                            string
	evidenceLabels                                             map[evidenceKind]string
	punchFormat, originalPunchFormat, noPunchOut, breaksFormat string
	distanceFormat, noDistance, otherSite, missingPunchFormat  string
	manualBreakFormat, manualOvertime, receivedFormat          string

	attestationHeading, attestation, signature string
}

var textsByLocale = map[api.Locale]*texts{"en": &englishTexts, "fr": &frenchTexts}
