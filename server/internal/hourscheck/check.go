package hourscheck

import (
	"cmp"
	"context"
	"time"

	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/account"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/database"
	"aplomb/server/internal/timesheet"
)

// The dates of other years would not all be valid in a workbook or as YYYY-MM-DD.
const (
	minYear = 1901
	maxYear = 2999
)

// ValidateYear returns invalid_request for field unless year is supported.
func ValidateYear(field string, year int) error {
	if year < minYear || year > maxYear {
		return apperror.NewInvalidField(field, "year %d of %s is not in %d..%d", year, field, minYear, maxYear)
	}
	return nil
}

// ResolveBasis returns the requested basis, else the profile's, else the regulator's.
func ResolveBasis(requested *api.PeriodBasis, profile api.Profile) Basis {
	if basis := cmp.Or(requested, profile.PeriodBasis); basis != nil {
		return Basis(*basis)
	}
	return RegulatorBasis
}

// CheckPeriod compares a user's stored entries and declarations for one period.
func CheckPeriod(ctx context.Context, db *database.DB, userID string, params api.GetHoursCheckParams) (api.HoursCheck, error) {
	period, err := ParsePeriod(params.Period)
	if err != nil {
		return api.HoursCheck{}, apperror.NewInvalidField("period", "period %q is not YYYY-MM", params.Period)
	}
	if err := ValidateYear("period", period.Year); err != nil {
		return api.HoursCheck{}, err
	}
	var check api.HoursCheck
	err = db.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		profile, err := account.GetProfile(tx, userID)
		if err != nil {
			return err
		}
		check, err = readCheck(tx, userID, period, ResolveBasis(params.PeriodBasis, profile))
		return err
	})
	return check, err
}

func readCheck(tx *gorm.DB, userID string, period Period, basis Basis) (api.HoursCheck, error) {
	startDate, endDate := period.StartDate(basis).Format(time.DateOnly), period.EndDate(basis).Format(time.DateOnly)
	sums, err := timesheet.SumHoursByEmployer(tx, userID, startDate, endDate)
	if err != nil {
		return api.HoursCheck{}, err
	}
	declarations, err := timesheet.ListDeclaredHours(tx, userID, period.String(), period.String())
	if err != nil {
		return api.HoursCheck{}, err
	}
	var logged, declared []EmployerHours
	for _, sum := range sums {
		logged = append(logged, EmployerHours{sum.Employer, sum.EmployerKey, sum.Hours})
	}
	for _, declaration := range declarations {
		declared = append(declared, GetDeclaredHours(declaration))
	}
	return api.HoursCheck{StartDate: startDate, EndDate: endDate, Employers: CompareHours(logged, declared)}, nil
}
