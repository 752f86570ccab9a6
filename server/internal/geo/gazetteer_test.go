package geo

import (
	"math/rand/v2"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
)

var loadSharedGazetteer = sync.OnceValues(LoadGazetteer)

func getGazetteer(t *testing.T) *Gazetteer {
	gazetteer, err := loadSharedGazetteer()
	require.NoError(t, err)
	return gazetteer
}

func geocodeAddress(t *testing.T, address string) []api.GeocodeResult {
	results, err := getGazetteer(t).Geocode(t.Context(), address, api.LocaleFr)
	require.NoError(t, err)
	return results
}

func listLabels(t *testing.T, address string) []string {
	var labels []string
	for _, result := range geocodeAddress(t, address) {
		labels = append(labels, result.Label)
	}
	return labels
}

func assertFirstTowns(t *testing.T, expectedByAddress map[string]string) {
	t.Helper()
	for address, expected := range expectedByAddress {
		labels := listLabels(t, address)
		if assert.NotEmpty(t, labels, address) {
			assert.True(t, strings.HasPrefix(labels[0]+",", expected+","), "%q gave %q, expected %q", address, labels, expected)
		}
	}
}

func TestResultIsTheTownCentreWithItsRegion(t *testing.T) {
	expected := api.GeocodeResult{Label: "Sherbrooke, Estrie, QC", Lat: 45.40008, Lng: -71.89908, Precision: api.PositionPrecisionTown}
	assert.Equal(t, expected, geocodeAddress(t, "Sherbrooke")[0])
}

func TestSpellingVariantsFindTheTown(t *testing.T) {
	assertFirstTowns(t, map[string]string{
		"trois rivieres": "Trois-Rivières",
		"Ste Foy":        "Sainte-Foy",
		"ST. JEROME":     "Saint-Jérôme",
		"val d’or":       "Val-d'Or",
		"valdor":         "Val-d'Or",
		"Belœil":         "Beloeil",
		"mtl":            "Montréal",
		"Mt-Tremblant":   "Mont-Tremblant",
		"Valleyfield":    "Salaberry-de-Valleyfield",
		"cote st luc":    "Côte-Saint-Luc",
		"Quebec City":    "Québec",
	})
}

func TestBoroughsAndFormerTownsAreFound(t *testing.T) {
	assertFirstTowns(t, map[string]string{
		"100 rue Victoria, Lachine": "Lachine, Montréal, QC",
		"La Salle":                  "LaSalle, Montréal, QC",
		"Anjou QC H1K":              "Anjou, Montréal, QC",
		"St-Lambert":                "Saint-Lambert, Montérégie, QC",
	})
}

func TestPrefixSuggestsMajorTownsFirst(t *testing.T) {
	assertFirstTowns(t, map[string]string{
		"mont":                        "Montréal",
		"que":                         "Québec",
		"trois riv":                   "Trois-Rivières",
		"st-jean":                     "Saint-Jean-sur-Richelieu",
		"50 rue Sherbrooke, Drummond": "Drummondville",
		"50 rue Sherbrooke Rimou":     "Rimouski",
		"50 rue King, Granby J2":      "Granby",
	})
}

func TestTownIsFoundInAFullAddress(t *testing.T) {
	assertFirstTowns(t, map[string]string{
		"1200 rue Saint-Jean, St-Jérôme QC J7Z 1A1":                "Saint-Jérôme",
		"1200 rue Saint-Jean St-Jérôme QC J7Z1A1":                  "Saint-Jérôme",
		"1200, rue Sherbrooke Ouest, Montréal (Québec) H3A 1H6":    "Montréal",
		"1200 Sherbrooke St W, Montreal, Quebec, Canada":           "Montréal",
		"Sherbrooke, Montréal":                                     "Montréal",
		"300 boul. Curé-Labelle Blainville":                        "Blainville",
		"12 chemin de Chambly, bureau 200, Longueuil":              "Longueuil",
		"12 chemin de Chambly, Longueuil, bureau 200":              "Longueuil",
		"4-120 avenue Laval Gatineau":                              "Gatineau",
		"5e Avenue Shawinigan":                                     "Shawinigan",
		"route 117 Mont-Laurier":                                   "Mont-Laurier",
		"Laval, 100 rue Sherbrooke":                                "Laval",
		"Hôpital de Joliette":                                      "Joliette",
		"10 rue Principale saint jean sur richelieu":               "Saint-Jean-sur-Richelieu",
		"10 rue Saint-Laurent, Québec":                             "Québec",
		"10 rue Saint-Laurent, Québec, QC":                         "Québec",
		"10 avenue de Québec, Rouyn-Noranda, Québec":               "Rouyn-Noranda",
		"10 rue Principale, Venise-en-Québec":                      "Venise-en-Québec",
		"10 rue Principale, Saint-Henri, Chaudière-Appalaches, QC": "Saint-Henri, Chaudière-Appalaches",
	})
}

func TestStreetNameIsNeverTakenForTheTown(t *testing.T) {
	for _, address := range []string{
		"1200 rue Sherbrooke", "1200, Sherbrooke", "1200 rue Sherbrooke Est", "Sherbrooke Street", "300 boul. Curé-Labelle",
		"10 avenue du Mont Royal", "10 avenue de Québec", "10 rue Sherbrooke, Zzyzx", "Sherbrooke, Zzyzx, QC",
	} {
		assert.Empty(t, listLabels(t, address), address)
	}
}

func TestProvinceIsNotTakenForAnUnknownTown(t *testing.T) {
	assert.Empty(t, listLabels(t, "10 rue Principale, Zzyzx, Québec"))
}

func TestQuebecIsPreferredUnlessAnotherProvinceIsNamed(t *testing.T) {
	assertFirstTowns(t, map[string]string{
		"Windsor":                "Windsor, Estrie, QC",
		"Windsor ON":             "Windsor, ON",
		"Richmond, BC":           "Richmond, BC",
		"100 Bank Street Ottawa": "Ottawa, ON",
	})
}

func TestRepeatedNameReturnsEachRegion(t *testing.T) {
	assert.Equal(t, []string{"Ville-Marie, Abitibi-Témiscamingue, QC", "Ville-Marie, Montréal, QC"}, listLabels(t, "Ville-Marie"))
}

func TestEveryQuebecLabelFindsItsOwnTown(t *testing.T) {
	for _, candidate := range getGazetteer(t).towns {
		if candidate.province == "QC" {
			assertFirstTowns(t, map[string]string{candidate.result.Label: candidate.result.Label})
		}
	}
}

func TestAnyTownOutranksAStreetNamedAfterAnother(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	towns := filterTowns(getGazetteer(t).towns, func(candidate *town) bool { return candidate.province == "QC" })
	pickName := func() string {
		name, _, _ := strings.Cut(towns[random.IntN(len(towns))].result.Label, ",")
		return name
	}
	for range 300 {
		expected := pickName()
		address := "12 rue " + pickName() + ", " + expected + " QC H2X 1Y4"
		name, _, _ := strings.Cut(geocodeAddress(t, address)[0].Label, ",")
		assert.Equal(t, normalizeName(expected), normalizeName(name), address)
	}
}

func TestArbitraryTextGivesABoundedNonNilList(t *testing.T) {
	random := rand.New(rand.NewPCG(3, 4))
	fragments := []string{" ", " ", ",", "-", "(", "rue", "st", "12", "QC", "Canada", "é", "🏗", "\x00", "\xff", "H2X", "a"}
	for range 500 {
		var address strings.Builder
		for range random.IntN(8) {
			address.WriteString(fragments[random.IntN(len(fragments))])
		}
		results := geocodeAddress(t, address.String())
		assert.NotNil(t, results)
		assert.LessOrEqual(t, len(results), maxResultCount)
	}
}
