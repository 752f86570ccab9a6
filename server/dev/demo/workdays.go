package demo

import (
	"context"
	"math/rand/v2"
	"time"

	"golang.org/x/sync/errgroup"

	"aplomb/server/api"
)

const (
	thresholdHours = 8.0
	breakMinutes   = 30
	writerCount    = 32
	// The latest weeks have no time off, so that Home and the hours check have data on any date.
	recentWeekCount = 10
)

var (
	// shiftHours lists the worked hours of a day, each as often as it should occur.
	shiftHours = []float64{8, 8, 8, 8, 8, 8, 8, 7.5, 8.5, 9, 9.5, 10}
	notes      = []string{
		"Coffrage des murs de fondation.", "Coulée de la dalle reportée à 13 h.", "Décoffrage et nettoyage des panneaux.",
		"Pose des fermes de toit.", "Attente de la grue en matinée.",
	}
	expenses = []api.Expense{
		{Category: api.ExpenseCategoryParking, AmountCents: 1400},
		{Category: api.ExpenseCategoryMeal, AmountCents: 1850, Note: "Dîner"},
		{Category: api.ExpenseCategoryTools, AmountCents: 4299, Note: "Lames de scie"},
	}
)

type workday struct {
	site     *site
	start    time.Time
	hours    float64
	notes    string
	expenses []api.Expense
}

func (w workday) getDate() string {
	return w.start.Format(time.DateOnly)
}

func (w workday) getEnd() time.Time {
	return w.start.Add(time.Duration(w.hours*60+breakMinutes) * time.Minute)
}

// planWorkdays returns the weekdays worked up to yesterday. A date always gets the same shift.
func planWorkdays(today time.Time) []workday {
	var workdays []workday
	for date := today.AddDate(-yearCount, 0, 0); date.Before(today); date = date.AddDate(0, 0, 1) {
		monday := date.AddDate(0, 0, int(time.Monday-date.Weekday()))
		weeksAgo := int(today.Sub(monday).Hours() / (7 * 24))
		isWeekend := date.Weekday() == time.Saturday || date.Weekday() == time.Sunday
		if isWeekend || (weeksAgo > recentWeekCount && isTimeOff(date)) {
			continue
		}
		random := rand.New(rand.NewPCG(uint64(date.Year()), uint64(date.YearDay())))
		day := workday{
			site:     chooseSite(weeksAgo, date.Weekday()),
			start:    time.Date(date.Year(), date.Month(), date.Day(), 7, -30*random.IntN(2), 0, 0, date.Location()),
			hours:    shiftHours[random.IntN(len(shiftHours))],
			expenses: []api.Expense{},
		}
		if random.IntN(4) == 0 {
			day.notes = notes[random.IntN(len(notes))]
		}
		if random.IntN(5) == 0 {
			day.expenses = append(day.expenses, expenses[random.IntN(len(expenses))])
			day.expenses[0].Id = deriveID("expense:" + day.getDate())
		}
		workdays = append(workdays, day)
	}
	return workdays
}

// isTimeOff covers the summer construction holiday and a winter layoff.
func isTimeOff(date time.Time) bool {
	_, week := date.ISOWeek()
	return week == 30 || week == 31 || week >= 51 || week <= 8
}

func chooseSite(weeksAgo int, weekday time.Weekday) *site {
	switch {
	case weeksAgo > 110:
		return beloeilBridge
	case weeksAgo > 70:
		return sherbrookeHospital
	case weekday == time.Friday:
		return mapleResidence
	case weeksAgo%9 == 4:
		return drummondSchool
	case weeksAgo > 30 || (weekday == time.Wednesday && weeksAgo%2 == 1):
		return granbyPlant
	default:
		return canalTower
	}
}

// seedWorkdays writes concurrently, so that the writes share commits.
func (s *seeder) seedWorkdays(ctx context.Context, workdays []workday) error {
	var group errgroup.Group
	group.SetLimit(writerCount)
	for _, day := range workdays {
		group.Go(func() error {
			service := s.getTimesheetAt(day.getEnd().Add(time.Minute))
			punchID, entryID := deriveID("punch:"+day.getDate()), deriveID("entry:"+day.getDate())
			_, err := service.PutPunch(ctx, s.session.UserId, punchID, api.PunchWrite{Mutation: deriveMutation(punchID), Punch: day.buildPunch()})
			if err != nil {
				return err
			}
			_, err = service.PutEntry(ctx, s.session.UserId, entryID, api.EntryWrite{Mutation: deriveMutation(entryID), Entry: day.buildEntry(punchID)})
			return err
		})
	}
	return group.Wait()
}

func (w workday) buildPunch() api.Punch {
	const metersPerLatitudeDegree = 111_195
	distanceMeters := 12 + w.start.YearDay()*7%50
	breakStart := w.start.Add(5 * time.Hour)
	return api.Punch{
		SiteId: w.site.getID(), InAt: w.start.Format(time.RFC3339), OutAt: new(w.getEnd().Format(time.RFC3339)),
		InLat: new(w.site.position.Lat + float64(distanceMeters)/metersPerLatitudeDegree), InLng: &w.site.position.Lng,
		SiteDistanceMeters: &distanceMeters, Status: api.PunchStatusClosed, Source: api.PunchSourcePunch,
		Breaks: []api.BreakInterval{{
			StartAt: breakStart.Format(time.RFC3339), EndAt: new(breakStart.Add(breakMinutes * time.Minute).Format(time.RFC3339)),
		}},
		UpdatedAt: formatInstant(w.getEnd()),
	}
}

func (w workday) buildEntry(punchID string) api.Entry {
	const timeLayout = "15:04"
	return api.Entry{
		SiteId: w.site.getID(), SiteName: w.site.name, SiteAddress: w.site.address, Sector: w.site.sector,
		Employer: w.site.employer.name, EmployerKey: w.site.employer.key,
		OneWayKm: new(w.site.getOneWayKm()), Km: 2 * w.site.getOneWayKm(),
		Date: w.getDate(), Start: w.start.Format(timeLayout), End: w.getEnd().Format(timeLayout), BreakMin: breakMinutes,
		RegularHours: min(w.hours, thresholdHours), OvertimeHours: max(0, w.hours-thresholdHours), OvertimeThresholdHours: thresholdHours,
		Notes: w.notes, EntrySource: api.EntrySourcePunch, PunchIds: []string{punchID}, PhotoIds: []string{}, Expenses: w.expenses,
		UpdatedAt: formatInstant(w.getEnd()),
	}
}
