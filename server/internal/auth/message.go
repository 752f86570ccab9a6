package auth

import (
	"aplomb/server/api"
	"aplomb/server/internal/mail"
)

type codeText struct {
	subjectSuffix string
	heading       string
	instruction   string
	footer        string
}

var codeTexts = map[api.Locale]codeText{
	api.LocaleEn: {
		subjectSuffix: " is your Aplomb code",
		heading:       "Your sign-in code",
		instruction:   "Enter this code in Aplomb. It works once, for the next 10 minutes.",
		footer:        "Never share this code, even with your employer. If you didn’t ask for it, you can ignore this email.",
	},
	api.LocaleFr: {
		subjectSuffix: " est votre code Aplomb",
		heading:       "Votre code de connexion",
		instruction:   "Entrez ce code dans Aplomb. Il sert une seule fois et expire dans 10 minutes.",
		footer:        "Ne donnez ce code à personne, même pas à votre employeur. Si vous ne l’avez pas demandé, ignorez ce courriel.",
	},
}

func composeCodeMessage(email, code string, locale api.Locale) mail.Message {
	text := codeTexts[locale]
	return mail.Message{
		To:      email,
		Subject: code + text.subjectSuffix,
		Locale:  locale,
		Content: mail.Content{Heading: text.heading, Paragraphs: []string{text.instruction}, Code: code, Footer: text.footer},
	}
}
