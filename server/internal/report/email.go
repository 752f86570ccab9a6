package report

import (
	"fmt"

	"aplomb/server/api"
	"aplomb/server/internal/mail"
)

type emailTexts struct {
	fileStem, heading, paragraph string
}

var emailTextsByLocale = map[api.Locale]struct {
	subjectFormat, footer string
	byFormat              map[api.ReportFormat]emailTexts
}{
	api.LocaleEn: {
		subjectFormat: "%s, %s to %s",
		footer:        "A worker sent this from the Aplomb app. Replies go to that worker. If you did not expect it, you can ignore it.",
		byFormat: map[api.ReportFormat]emailTexts{
			api.ReportFormatPdf: {
				"complaint", "Record of hours worked",
				"The attached PDF compares the hours logged with the hours declared, and lists each day. " +
					"It goes with the CCQ’s signed complaint form and does not replace it. Deadlines can be short: confirm yours with the CCQ.",
			},
			api.ReportFormatXlsx: {
				"hours", "Hours, travel and expenses",
				"The attached Excel workbook lists each entry, with the expenses, the totals by employer and sector, and a travel logbook.",
			},
		},
	},
	api.LocaleFr: {
		subjectFormat: "%s, du %s au %s",
		footer:        "Ce courriel a été envoyé à partir de l’application Aplomb. Les réponses vont à la personne qui l’a envoyé. Si vous ne l’attendiez pas, vous pouvez l’ignorer.",
		byFormat: map[api.ReportFormat]emailTexts{
			api.ReportFormatPdf: {
				"plainte", "Relevé des heures travaillées",
				"Le PDF ci-joint compare les heures du carnet aux heures déclarées et détaille chaque quart de travail. " +
					"Il accompagne le formulaire de plainte signé de la CCQ et ne le remplace pas. Les délais peuvent être courts\u00A0: confirmez le vôtre auprès de la CCQ.",
			},
			api.ReportFormatXlsx: {
				"heures", "Heures, déplacements et dépenses",
				"Le classeur Excel ci-joint contient chaque quart de travail, les dépenses, les totaux par employeur et par secteur, et un registre de déplacements.",
			},
		},
	},
}

func (r report) getEmailTexts() emailTexts {
	return emailTextsByLocale[r.Locale].byFormat[r.Format]
}

// composeEmail uses no text that the user wrote, because the user chooses the recipient.
func (r report) composeEmail(senderAddress string, data []byte) mail.Message {
	localeTexts, texts := emailTextsByLocale[r.Locale], r.getEmailTexts()
	return mail.Message{
		To:             r.Recipient,
		ReplyTo:        senderAddress,
		Subject:        fmt.Sprintf(localeTexts.subjectFormat, texts.heading, r.StartDate, r.EndDate),
		IdempotencyKey: jobKind + ":" + r.UserID + ":" + r.ID,
		Locale:         r.Locale,
		Content:        mail.Content{Heading: texts.heading, Paragraphs: []string{texts.paragraph}, Footer: localeTexts.footer},
		Attachments:    []mail.Attachment{{FileName: r.getFileName(), ContentType: fileTypes[r.Format].contentType, Data: data}},
	}
}
