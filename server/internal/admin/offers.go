package admin

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/catalog"
)

// formField is one control's submitted value and error text.
type formField struct {
	Name  string
	Value string
	Error string
}

var errorTextByOfferField = map[string]string{
	"externalId":          "This form is incomplete. Open it again from the offer list.",
	"trade":               "Choose a trade.",
	"region":              "Choose a region.",
	"employer":            "Enter the employer’s name, up to 200 characters.",
	"startDate":           "Choose a start date.",
	"description":         "Shorten the description to 5,000 characters.",
	"contactInstructions": "Say how to apply, in up to 1,000 characters.",
	"contactPhone":        "Enter a full phone number, or leave this empty.",
	"contactEmail":        "Enter an address like name@example.com, or leave this empty.",
}

func (s *Site) listOffers(c *gin.Context) error {
	offset, limit := getPageRange(c)
	offers, err := s.options.Offers.ListPublishedOffers(c.Request.Context(), offset, limit)
	if err != nil {
		return err
	}
	offers, links := paginate(c, offers)
	renderPage(c, http.StatusOK, offerListPage, gin.H{"Offers": offers, "Pagination": links})
	return nil
}

func (s *Site) showOffer(c *gin.Context) error {
	offset, limit := getPageRange(c)
	report, err := s.options.Offers.GetDeliveryReport(c.Request.Context(), c.Param("id"), offset, limit)
	if err != nil {
		return err
	}
	recipients, links := paginate(c, report.Recipients)
	renderPage(c, http.StatusOK, offerPage, gin.H{"Report": report, "Recipients": recipients, "Pagination": links})
	return nil
}

func showOfferForm(c *gin.Context) {
	fields := readOfferFields(c)
	// An id per form makes a double click or a resubmission publish once.
	fields["externalId"].Value = "back-office-" + uuid.NewString()
	renderOfferForm(c, http.StatusOK, fields)
}

func (s *Site) publishOffer(c *gin.Context) error {
	fields := readOfferFields(c)
	published, err := s.options.Offers.Publish(c.Request.Context(), api.OfferIntake{
		ExternalId:          fields["externalId"].Value,
		Trade:               fields["trade"].Value,
		Region:              fields["region"].Value,
		Employer:            fields["employer"].Value,
		StartDate:           fields["startDate"].Value,
		Description:         fields["description"].Value,
		ContactInstructions: fields["contactInstructions"].Value,
		ContactPhone:        &fields["contactPhone"].Value,
		ContactEmail:        &fields["contactEmail"].Value,
	})
	if err == nil {
		redirectWithNotice(c, rootPath+"/offers/"+published.Id, "published")
		return nil
	}
	invalidFields := listInvalidFields(err)
	if len(invalidFields) == 0 {
		return err
	}
	for _, name := range invalidFields {
		fields[name].Error = errorTextByOfferField[name]
	}
	renderOfferForm(c, http.StatusBadRequest, fields)
	return nil
}

func readOfferFields(c *gin.Context) map[string]*formField {
	fields := map[string]*formField{}
	for name := range errorTextByOfferField {
		fields[name] = &formField{Name: name, Value: getFormText(c, name)}
	}
	return fields
}

// listInvalidFields returns the field of each validation error that err joins.
func listInvalidFields(err error) []string {
	var joined interface{ Unwrap() []error }
	if !errors.As(err, &joined) {
		return nil
	}
	var names []string
	for _, cause := range joined.Unwrap() {
		if failure, ok := errors.AsType[*apperror.Error](cause); ok && failure.Field != "" {
			names = append(names, failure.Field)
		}
	}
	return names
}

func renderOfferForm(c *gin.Context, statusCode int, fields map[string]*formField) {
	renderPage(c, statusCode, offerFormPage, gin.H{
		"Fields":    fields,
		"HasErrors": statusCode != http.StatusOK,
		"Trades":    catalog.ListTrades(),
		"Regions":   catalog.ListRegions(),
	})
}
