package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"aplomb/server/internal/catalog"
)

func TestTradeNameFollowsLocale(t *testing.T) {
	assert.Equal(t, "Electrician", catalog.GetTradeName("electrician", "en"))
	assert.Equal(t, "Électricien", catalog.GetTradeName("electrician", "fr"))
}

func TestRegionNameIsFoundByID(t *testing.T) {
	assert.Equal(t, "Grand Montréal", catalog.GetRegionName("grand_montreal"))
}

func TestUnknownIDIsReportedAndKeptAsName(t *testing.T) {
	assert.False(t, catalog.HasTrade("astronaut"))
	assert.False(t, catalog.HasRegion("yukon"))
	assert.Equal(t, "astronaut", catalog.GetTradeName("astronaut", "en"))
	assert.Equal(t, "yukon", catalog.GetRegionName("yukon"))
}

func TestIDsAreUniqueAndMatchTheAPIPattern(t *testing.T) {
	var ids []string
	for _, trade := range catalog.ListTrades() {
		assert.True(t, catalog.HasTrade(trade.ID))
		ids = append(ids, trade.ID)
	}
	for _, region := range catalog.ListRegions() {
		assert.True(t, catalog.HasRegion(region.ID))
		ids = append(ids, region.ID)
	}
	for index, id := range ids {
		assert.Regexp(t, `^[a-z_]{1,60}$`, id)
		assert.NotContains(t, ids[:index], id)
	}
}
