package offer

import (
	"fmt"
	"strings"
	"time"

	"aplomb/server/api"
	"aplomb/server/internal/catalog"
	"aplomb/server/internal/mail"
)

// Gateways bill by length, so an SMS shortens the publisher's text. The app shows all of it.
const (
	maxSmsEmployerLength = 50
	maxSmsContactLength  = 120
)

type alertText struct {
	subjectFormat, smsFormat                           string
	employer, region, startDate, contact, phone, email string
	footer, unsubscribe                                string
}

var alertTexts = map[api.Locale]alertText{
	api.LocaleEn: {
		subjectFormat: "Job offer: %s, %s",
		smsFormat:     "Aplomb job offer: %s, %s. %s, starts %s.\n%s\nStop alerts: %s",
		employer:      "Employer",
		region:        "Region",
		startDate:     "Start date",
		contact:       "How to apply",
		phone:         "Phone",
		email:         "Email",
		footer:        "You receive this offer because you turned on job alerts and confirmed your availability for today.",
		unsubscribe:   "Unsubscribe from job alerts",
	},
	api.LocaleFr: {
		subjectFormat: "Offre d’emploi\u00a0: %s, %s",
		smsFormat:     "Offre d'emploi Aplomb : %s, %s. %s, début le %s.\n%s\nSe désabonner : %s",
		employer:      "Employeur",
		region:        "Région",
		startDate:     "Date de début",
		contact:       "Comment postuler",
		phone:         "Téléphone",
		email:         "Courriel",
		footer:        "Vous recevez cette offre parce que vous avez activé les alertes d’emploi et confirmé votre disponibilité pour aujourd’hui.",
		unsubscribe:   "Me désabonner des alertes d’emploi",
	},
}

var frenchMonthNames = strings.Fields("janvier février mars avril mai juin juillet août septembre octobre novembre décembre")

func composeEmail(pending alert, unsubscribeURL string) mail.Message {
	offer, locale := pending.offer, pending.user.Locale
	text := alertTexts[locale]
	subject := fmt.Sprintf(text.subjectFormat, catalog.GetTradeName(offer.Trade, string(locale)), catalog.GetRegionName(offer.Region))
	content := mail.Content{
		Heading:    subject,
		Details:    listOfferDetails(offer, locale),
		Footer:     text.footer,
		FooterLink: &mail.Link{Label: text.unsubscribe, URL: unsubscribeURL},
	}
	if offer.Description != "" {
		content.Paragraphs = []string{offer.Description}
	}
	return mail.Message{
		To:             pending.user.Email,
		Subject:        subject,
		IdempotencyKey: "offer/" + formatAlertKey(pending.delivery),
		Locale:         locale,
		Content:        content,
		Headers: map[string]string{
			"List-Unsubscribe":      "<" + unsubscribeURL + ">",
			"List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
		},
	}
}

func listOfferDetails(offer Offer, locale api.Locale) []mail.Detail {
	text := alertTexts[locale]
	details := []mail.Detail{
		{Label: text.employer, Value: offer.Employer},
		{Label: text.region, Value: catalog.GetRegionName(offer.Region)},
		{Label: text.startDate, Value: formatDate(offer.StartDate, locale)},
		{Label: text.contact, Value: offer.ContactInstructions},
	}
	if offer.ContactPhone != nil {
		details = append(details, mail.Detail{Label: text.phone, Value: *offer.ContactPhone})
	}
	if offer.ContactEmail != nil {
		details = append(details, mail.Detail{Label: text.email, Value: *offer.ContactEmail})
	}
	return details
}

func composeSms(pending alert, unsubscribeURL string) string {
	offer, locale := pending.offer, pending.user.Locale
	contact := truncateText(offer.ContactInstructions, maxSmsContactLength)
	if offer.ContactPhone != nil {
		contact += " " + *offer.ContactPhone
	} else if offer.ContactEmail != nil {
		contact += " " + *offer.ContactEmail
	}
	return fmt.Sprintf(alertTexts[locale].smsFormat,
		catalog.GetTradeName(offer.Trade, string(locale)), catalog.GetRegionName(offer.Region),
		truncateText(offer.Employer, maxSmsEmployerLength), formatDate(offer.StartDate, locale), contact, unsubscribeURL)
}

// truncateText returns text on one line of at most maxLength characters.
func truncateText(text string, maxLength int) string {
	const ellipsis = "..."
	characters := []rune(strings.Join(strings.Fields(text), " "))
	if len(characters) <= maxLength {
		return string(characters)
	}
	return string(characters[:maxLength-len(ellipsis)]) + ellipsis
}

// formatDate spells out a YYYY-MM-DD value that intake has validated.
func formatDate(localDate string, locale api.Locale) string {
	date, _ := time.Parse(time.DateOnly, localDate)
	if locale == api.LocaleEn {
		return date.Format("January 2, 2006")
	}
	day := date.Format("2")
	if date.Day() == 1 {
		day = "1er"
	}
	return fmt.Sprintf("%s %s %d", day, frenchMonthNames[date.Month()-1], date.Year())
}
