package report

import (
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"aplomb/server/internal/report/document"
	"aplomb/server/test/documenttest"
)

func TestFindOverlappingIndexesAgreesWithAnHourByHourCount(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		startHours := rapid.SliceOfN(rapid.IntRange(0, 71), 0, 8).Draw(t, "startHours")
		slices.Sort(startHours)
		var entries []document.Entry
		indexesByHour := map[int][]int{}
		for index, startHour := range startHours {
			endHour := startHour + rapid.IntRange(0, 16).Draw(t, "hourCount")
			entry := documenttest.NewEntry(fmt.Sprintf("2026-06-%02d", 1+startHour/24))
			entry.Start, entry.End = fmt.Sprintf("%02d:00", startHour%24), fmt.Sprintf("%02d:00", endHour%24)
			entries = append(entries, entry)
			for hour := startHour; hour < endHour; hour++ {
				indexesByHour[hour] = append(indexesByHour[hour], index)
			}
		}
		var expected []int
		for _, indexes := range indexesByHour {
			if len(indexes) > 1 {
				expected = append(expected, indexes...)
			}
		}
		toSet := func(indexes []int) []int { return slices.Compact(slices.Sorted(slices.Values(indexes))) }
		require.Equal(t, toSet(expected), toSet(findOverlappingIndexes(entries)))
	})
}
