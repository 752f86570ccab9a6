package app

import (
	"aplomb/server/internal/httpapi"
	"aplomb/server/internal/report"
)

func wireDocuments(core *Core) (*httpapi.DocumentHandlers, error) {
	reports := report.NewService(report.Options{
		Database: core.Database,
		Clock:    core.Clock,
		Files:    core.Files,
		Queue:    core.Queue,
		Mailer:   core.Mailer,
	})
	return &httpapi.DocumentHandlers{Database: core.Database, Reports: reports}, nil
}
