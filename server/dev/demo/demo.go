// Package demo creates an account with three years of work, relative to today.
package demo

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/account"
	"aplomb/server/internal/app"
	"aplomb/server/internal/clock"
	"aplomb/server/internal/timesheet"
)

// Email is the demo account's address.
const Email = "demo@example.com"

const (
	timeZone  = "America/Toronto"
	trade     = "carpenter_joiner"
	yearCount = 3
)

var (
	home = api.Position{Lat: 45.5312, Lng: -73.4891}
	// idNamespace is the namespace in which the phone derives a declaration's id.
	idNamespace = uuid.MustParse("6f1d2c3e-8a47-4b59-9c10-5e7a3d92b8f4")
)

type seeder struct {
	app     *app.App
	session api.Session
	// today is 00:00 in timeZone.
	today time.Time
}

// Seed creates the demo account unless it exists.
func Seed(ctx context.Context, application *app.App) error {
	core := application.Core
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return err
	}
	year, month, day := core.Clock.Now().In(location).Date()
	s := &seeder{app: application, today: time.Date(year, month, day, 0, 0, 0, 0, location)}

	var profile api.Profile
	err = core.Database.Write(ctx, func(tx *gorm.DB) (err error) {
		if s.session, err = core.Auth.CreateSession(tx, account.Registration{Email: Email, Locale: api.LocaleEn}); err != nil {
			return err
		}
		profile, err = account.GetProfile(tx, s.session.UserId)
		return err
	})
	if err != nil || profile.Trade != nil {
		return err
	}
	workdays := planWorkdays(s.today)
	// The profile follows the records, so an interrupted seed runs again and repeats the same mutations.
	if err := s.seedSites(ctx); err != nil {
		return err
	}
	if err := s.seedWorkdays(ctx, workdays); err != nil {
		return err
	}
	if err := s.seedDeclarations(ctx, workdays); err != nil {
		return err
	}
	if err := s.seedProfile(ctx); err != nil {
		return err
	}
	return s.seedOffers(ctx)
}

func (s *seeder) seedProfile(ctx context.Context) error {
	_, err := s.app.Core.Accounts.UpdateProfile(ctx, s.session.UserId, api.ProfileFields{
		Trade:                  new(trade),
		Phone:                  new("450 555-0142"),
		HomeLat:                &home.Lat,
		HomeLng:                &home.Lng,
		HomeAddress:            new("Longueuil, Québec"),
		HomePrecision:          new(api.PositionPrecisionExact),
		Regions:                &[]string{"grand_montreal", "estrie"},
		OvertimeThresholdHours: new(thresholdHours),
		PeriodBasis:            new(api.PeriodBasisRegulator),
		HourlyRateCents:        new(3985),
		ApprenticePeriodCount:  new(3),
	}, 0)
	return err
}

type fixedClock time.Time

func (c fixedClock) Now() time.Time { return time.Time(c) }

// getTimesheetAt returns a service that records writes as received at receivedAt, which complaints cite.
func (s *seeder) getTimesheetAt(receivedAt time.Time) *timesheet.Service {
	return timesheet.NewService(s.app.Core.Database, fixedClock(receivedAt))
}

func deriveID(name string) string {
	return uuid.NewSHA1(idNamespace, []byte(name)).String()
}

func deriveMutation(recordID string) api.Mutation {
	return api.Mutation{MutationId: deriveID("mutation:" + recordID)}
}

func formatInstant(instant time.Time) string {
	return clock.FormatInstant(instant.UnixMilli())
}
