package workbook

import "aplomb/server/api"

// texts holds the wording of one locale.
type texts struct {
	entriesSheet, expensesSheet, totalsSheet, travelSheet string

	date, site, regular, overtime, km, expenses, employer, sector, start, end, breakTime, notes string
	category, amount, receipt, totalHours, total, destination, purpose                          string

	yes, no, purposePrefix, moneyNumberFormat string
	sectors                                   map[api.Sector]string
	categories                                map[api.ExpenseCategory]string
}

var textsByLocale = map[api.Locale]*texts{
	"en": {
		entriesSheet: "Entries", expensesSheet: "Expenses", totalsSheet: "Totals", travelSheet: "Travel logbook",

		date: "Date", site: "Site", regular: "Regular (h)", overtime: "Overtime (h)", km: "km", expenses: "Expenses",
		employer: "Employer", sector: "Sector", start: "Start", end: "End", breakTime: "Break (min)", notes: "Notes",
		category: "Category", amount: "Amount", receipt: "Receipt photo", totalHours: "Total (h)", total: "Total",
		destination: "Destination", purpose: "Purpose",

		yes: "Yes", no: "No", purposePrefix: "Site work for ", moneyNumberFormat: `"$"#,##0.00`,
		sectors: map[api.Sector]string{
			"residential": "Residential", "commercial": "Commercial", "institutional": "Institutional",
			"industrial": "Industrial", "civil": "Civil and roads",
		},
		categories: map[api.ExpenseCategory]string{
			"meal": "Meal", "tools": "Tools", "parking": "Parking", "lodging": "Lodging", "other": "Other",
		},
	},
	"fr": {
		entriesSheet: "Quarts", expensesSheet: "Dépenses", totalsSheet: "Totaux", travelSheet: "Registre de déplacements",

		date: "Date", site: "Chantier", regular: "Régulières (h)", overtime: "Supplémentaires (h)", km: "km", expenses: "Dépenses",
		employer: "Employeur", sector: "Secteur", start: "Début", end: "Fin", breakTime: "Pause (min)", notes: "Notes",
		category: "Catégorie", amount: "Montant", receipt: "Photo du reçu", totalHours: "Total (h)", total: "Total",
		destination: "Destination", purpose: "Motif",

		yes: "Oui", no: "Non", purposePrefix: "Travail au chantier pour ", moneyNumberFormat: `#,##0.00" $"`,
		sectors: map[api.Sector]string{
			"residential": "Résidentiel", "commercial": "Commercial", "institutional": "Institutionnel",
			"industrial": "Industriel", "civil": "Génie civil et voirie",
		},
		categories: map[api.ExpenseCategory]string{
			"meal": "Repas", "tools": "Outils", "parking": "Stationnement", "lodging": "Hébergement", "other": "Autre",
		},
	},
}
