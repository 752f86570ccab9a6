package demo

import (
	"context"
	"time"

	"aplomb/server/api"
	"aplomb/server/internal/hourscheck"
)

const (
	missingHours = 8
	basis        = hourscheck.RegulatorBasis
)

type declarationKey struct {
	period   hourscheck.Period
	employer employer
}

// seedDeclarations declares the logged hours of every complete period, less missingHours in the last one.
func (s *seeder) seedDeclarations(ctx context.Context, workdays []workday) error {
	lastPeriod := findPeriod(s.today).AddMonths(-1)
	hoursByKey := map[declarationKey]float64{{lastPeriod, boreal}: -missingHours}
	for _, day := range workdays {
		if period := findPeriod(day.start); period.Compare(lastPeriod) <= 0 {
			hoursByKey[declarationKey{period, day.site.employer}] += day.hours
		}
	}
	for key, hours := range hoursByKey {
		id := deriveID(key.period.String() + ":" + key.employer.key)
		write := api.DeclaredHoursWrite{Mutation: deriveMutation(id), DeclaredHours: api.DeclaredHours{
			Period: key.period.String(), Employer: key.employer.name, EmployerKey: key.employer.key,
			Hours: hours, Source: api.DeclarationSourceManual, UpdatedAt: formatInstant(s.today),
		}}
		if _, err := s.app.Core.Timesheet.PutDeclaredHours(ctx, s.session.UserId, id, write); err != nil {
			return err
		}
	}
	return nil
}

func findPeriod(localTime time.Time) hourscheck.Period {
	return hourscheck.FindPeriod(time.Date(localTime.Year(), localTime.Month(), localTime.Day(), 0, 0, 0, 0, time.UTC), basis)
}
