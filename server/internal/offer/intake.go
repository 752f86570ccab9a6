package offer

import (
	"errors"
	"regexp"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/catalog"
	"aplomb/server/internal/clock"
	"aplomb/server/internal/mail"
)

// Extensions and toll-free numbers are common here, so any text with seven digits is accepted.
var contactPhonePattern = regexp.MustCompile(`(\d\D*){7}`)

// parseIntake returns the trimmed offer, or the joined errors of every invalid field.
// It repeats the schema's length limits because the back office's form does not pass through the schema.
func parseIntake(intake api.OfferIntake) (Offer, error) {
	offer := Offer{
		ID:                  uuid.NewString(),
		ExternalID:          strings.TrimSpace(intake.ExternalId),
		Trade:               intake.Trade,
		Region:              intake.Region,
		Employer:            strings.TrimSpace(intake.Employer),
		StartDate:           intake.StartDate,
		Description:         strings.TrimSpace(intake.Description),
		ContactInstructions: strings.TrimSpace(intake.ContactInstructions),
	}
	_, dateErr := clock.ParseDate("startDate", offer.StartDate)
	var phoneErr, emailErr error
	offer.ContactPhone, phoneErr = parseOptional(intake.ContactPhone, parseContactPhone)
	offer.ContactEmail, emailErr = parseOptional(intake.ContactEmail, parseContactEmail)
	return offer, errors.Join(
		validateCatalogID("trade", offer.Trade, catalog.HasTrade),
		validateCatalogID("region", offer.Region, catalog.HasRegion),
		validateLength("externalId", offer.ExternalID, 1, 200),
		validateLength("employer", offer.Employer, 1, 200),
		validateLength("description", offer.Description, 0, 5000),
		validateLength("contactInstructions", offer.ContactInstructions, 1, 1000),
		dateErr, phoneErr, emailErr,
	)
}

// parseOptional treats a blank value as absent.
func parseOptional(value *string, parse func(string) (string, error)) (*string, error) {
	if value == nil || strings.TrimSpace(*value) == "" {
		return nil, nil
	}
	parsed, err := parse(strings.TrimSpace(*value))
	return &parsed, err
}

func parseContactPhone(phone string) (string, error) {
	if !contactPhonePattern.MatchString(phone) {
		return "", apperror.New(api.ErrorCodeInvalidPhone, "contactPhone must contain at least 7 digits").WithField("contactPhone")
	}
	return phone, validateLength("contactPhone", phone, 1, 30)
}

func parseContactEmail(address string) (string, error) {
	if err := validateLength("contactEmail", address, 1, 254); err != nil {
		return "", err
	}
	return mail.NormalizeAddress("contactEmail", address)
}

func validateCatalogID(field, id string, isKnown func(string) bool) error {
	if !isKnown(id) {
		return apperror.NewInvalidField(field, "%s %q is not in the %s list", field, id, field)
	}
	return nil
}

func validateLength(field, text string, minLength, maxLength int) error {
	if length := utf8.RuneCountInString(text); length < minLength || length > maxLength {
		return apperror.NewInvalidField(field, "%s has %d characters, expected %d to %d", field, length, minLength, maxLength)
	}
	return nil
}
