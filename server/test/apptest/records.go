package apptest

import (
	"net/http"

	"github.com/google/uuid"

	"aplomb/server/api"
)

const (
	employer    = "Coffrages Boréal"
	employerKey = "coffragesboreal"
	siteID      = "0b0e7d52-51c1-4d0c-8f0e-3a6f1c2d4e5f"
	siteName    = "Tour du Canal"
	siteAddress = "1200, rue des Bassins, Montréal"
	updatedAt   = "2026-06-15T19:00:00.000Z"
)

// NewMutation returns a mutation with a fresh id.
func NewMutation(baseRevision int64) api.Mutation {
	return api.Mutation{BaseRevision: baseRevision, MutationId: uuid.NewString()}
}

// NewEntry returns the first write of an 8-hour entry on 2026-06-15.
func NewEntry() api.EntryWrite {
	return api.EntryWrite{Mutation: NewMutation(0), Entry: api.Entry{
		SiteId: siteID, SiteName: siteName, SiteAddress: siteAddress,
		Employer: employer, EmployerKey: employerKey, Sector: api.SectorCommercial,
		Date: "2026-06-15", Start: "07:00", End: "15:00", RegularHours: 8, OvertimeThresholdHours: 8,
		EntrySource: api.EntrySourceManual, PunchIds: []string{}, PhotoIds: []string{}, Expenses: []api.Expense{},
		UpdatedAt: updatedAt,
	}}
}

// NewSite returns the first write of a site.
func NewSite() api.SiteWrite {
	return api.SiteWrite{Mutation: NewMutation(0), Site: api.Site{
		Name: siteName, Address: siteAddress, Employer: employer, EmployerKey: employerKey,
		Sector: api.SectorCommercial, IsDriven: true, UpdatedAt: updatedAt,
	}}
}

// NewPunch returns the first write of a closed punch that matches NewEntry.
func NewPunch() api.PunchWrite {
	return api.PunchWrite{Mutation: NewMutation(0), Punch: api.Punch{
		SiteId: siteID, InAt: "2026-06-15T07:00:00-04:00", OutAt: new("2026-06-15T15:00:00-04:00"),
		Status: api.PunchStatusClosed, Source: api.PunchSourcePunch, Breaks: []api.BreakInterval{}, UpdatedAt: updatedAt,
	}}
}

// NewDeclaredHours returns the first write of a declaration of 8 hours for 2026-06.
func NewDeclaredHours() api.DeclaredHoursWrite {
	return api.DeclaredHoursWrite{Mutation: NewMutation(0), DeclaredHours: api.DeclaredHours{
		Period: "2026-06", Employer: employer, EmployerKey: employerKey, Hours: 8,
		Source: api.DeclarationSourceManual, UpdatedAt: updatedAt,
	}}
}

// CreateEntry stores entry under a new id, which it returns.
func (c *Client) CreateEntry(entry api.EntryWrite) string {
	c.server.t.Helper()
	id := uuid.NewString()
	c.Put("/entries/"+id, entry).RequireStatus(http.StatusOK)
	return id
}
