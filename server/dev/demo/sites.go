package demo

import (
	"context"

	"aplomb/server/api"
	"aplomb/server/internal/geo"
)

type employer struct {
	name string
	key  string
}

var (
	boreal    = employer{"Coffrages Boréal", "coffragesboreal"}
	meridien  = employer{"Toitures Méridien", "toituresmeridien"}
	richelieu = employer{"Charpentes du Richelieu", "charpentesdurichelieu"}
)

type site struct {
	name       string
	address    string
	notes      string
	employer   employer
	sector     api.Sector
	position   api.Position
	isArchived bool
}

// The distances from home fall on both sides of the 65, 90 and 120 km travel bands.
var (
	canalTower = &site{
		name: "Tour du Canal", address: "Rue des Bassins, Montréal", notes: "Entrée par la barrière nord. Roulotte au P2.",
		employer: boreal, sector: api.SectorCommercial, position: api.Position{Lat: 45.4897, Lng: -73.5645},
	}
	mapleResidence = &site{
		name: "Résidence des Érables", address: "Rue des Érables, Chambly",
		employer: meridien, sector: api.SectorResidential, position: api.Position{Lat: 45.4474, Lng: -73.2875},
	}
	granbyPlant = &site{
		name: "Usine de Granby", address: "Boulevard Industriel, Granby",
		employer: boreal, sector: api.SectorIndustrial, position: api.Position{Lat: 45.3880, Lng: -72.7560},
	}
	drummondSchool = &site{
		name: "École des Bâtisseurs", address: "Boulevard Saint-Joseph, Drummondville",
		employer: boreal, sector: api.SectorInstitutional, position: api.Position{Lat: 45.8803, Lng: -72.4843},
	}
	sherbrookeHospital = &site{
		name: "Pavillon de la Santé", address: "12e Avenue Nord, Sherbrooke",
		employer: boreal, sector: api.SectorInstitutional, position: api.Position{Lat: 45.4470, Lng: -71.8690}, isArchived: true,
	}
	beloeilBridge = &site{
		name: "Pont de la Rivière", address: "Rue Richelieu, Belœil",
		employer: richelieu, sector: api.SectorCivil, position: api.Position{Lat: 45.5675, Lng: -73.1990}, isArchived: true,
	}
	sites = []*site{canalTower, mapleResidence, granbyPlant, drummondSchool, sherbrookeHospital, beloeilBridge}
)

func (s *site) getID() string {
	return deriveID("site:" + s.name)
}

func (s *site) getOneWayKm() float64 {
	return geo.EstimateDrivingKm(home, s.position)
}

func (s *seeder) seedSites(ctx context.Context) error {
	createdAt := s.today.AddDate(-yearCount, 0, 0)
	for _, site := range sites {
		write := api.SiteWrite{Mutation: deriveMutation(site.getID()), Site: api.Site{
			Name: site.name, Address: site.address, Notes: site.notes, Sector: site.sector,
			Employer: site.employer.name, EmployerKey: site.employer.key,
			Lat: &site.position.Lat, Lng: &site.position.Lng, PositionPrecision: new(api.PositionPrecisionExact),
			OneWayKm: new(site.getOneWayKm()), IsDriven: true, Archived: site.isArchived, UpdatedAt: formatInstant(createdAt),
		}}
		if _, err := s.getTimesheetAt(createdAt).PutSite(ctx, s.session.UserId, site.getID(), write); err != nil {
			return err
		}
	}
	return nil
}
