// Package catalog holds the trade and region lists. The phone app imports the same JSON files.
package catalog

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"slices"
)

// Trade is a construction trade or occupation.
type Trade struct {
	ID          string `json:"id"`
	EnglishName string `json:"en"`
	FrenchName  string `json:"fr"`
}

// Region is one of the regulator's regions. Its name is the same in every locale.
type Region struct {
	ID   string `json:"id"`
	Name string `json:"name"`
}

var (
	//go:embed trades.json
	tradesJSON []byte
	//go:embed regions.json
	regionsJSON []byte

	trades  = mustDecodeList[Trade](tradesJSON)
	regions = mustDecodeList[Region](regionsJSON)
)

// ListTrades returns every trade, in file order.
func ListTrades() []Trade { return slices.Clone(trades) }

// ListRegions returns every region, in file order.
func ListRegions() []Region { return slices.Clone(regions) }

// HasTrade reports whether id is in the trade list.
func HasTrade(id string) bool { return findTradeIndex(id) >= 0 }

// HasRegion reports whether id is in the region list.
func HasRegion(id string) bool { return findRegionIndex(id) >= 0 }

// GetTradeName returns the English name for locale "en" and the French name otherwise.
// An unknown id is returned unchanged, so a stored record outlives its list entry.
func GetTradeName(id, locale string) string {
	index := findTradeIndex(id)
	switch {
	case index < 0:
		return id
	case locale == "en":
		return trades[index].EnglishName
	default:
		return trades[index].FrenchName
	}
}

// GetRegionName returns the region's name. An unknown id is returned unchanged.
func GetRegionName(id string) string {
	index := findRegionIndex(id)
	if index < 0 {
		return id
	}
	return regions[index].Name
}

func findTradeIndex(id string) int {
	return slices.IndexFunc(trades, func(trade Trade) bool { return trade.ID == id })
}

func findRegionIndex(id string) int {
	return slices.IndexFunc(regions, func(region Region) bool { return region.ID == id })
}

func mustDecodeList[T any](data []byte) []T {
	var list []T
	if err := json.Unmarshal(data, &list); err != nil {
		panic(fmt.Errorf("decode embedded %T: %w", list, err))
	}
	return list
}
