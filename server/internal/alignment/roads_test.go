package alignment

import (
	"fmt"
	"math"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func readRoadFile(t *testing.T, name string) []byte {
	t.Helper()
	directory := os.Getenv("TEST_DATA_DIR")
	if directory == "" {
		t.Skip("TEST_DATA_DIR is not set")
	}
	content, err := os.ReadFile(filepath.Join(directory, "roads", name))
	require.NoError(t, err)
	return content
}

func TestRealRoads(t *testing.T) {
	tests := []struct {
		lineFile, postsFile string
		lengthMeters        float64
		postCount           int
	}{
		{"co-6209-barbosa-tunja.kmz", "co-6209-barbosa-tunja.posts.csv", 61_810, 64},
		{"fr-d230-osm.geojson", "fr-d230-osm.posts.geojson", 14_899, 16},
	}
	for _, test := range tests {
		t.Run(test.lineFile, func(t *testing.T) {
			file, postsText := readRoadFile(t, test.lineFile), string(readRoadFile(t, test.postsFile))

			t.Run("gives one route that uses every post", func(t *testing.T) {
				result := mustImport(t, Upload{File: file, PostsText: postsText})

				require.Equal(t, []float64{test.lengthMeters}, listRouteLengths(result))
				require.Len(t, result.Summary.Posts, test.postCount)
				for _, p := range result.Summary.Posts {
					require.True(t, p.IsUsed, "km %g", p.Km)
				}
			})

			t.Run("locates an omitted post with a median error under 15 m", func(t *testing.T) {
				posts, err := parsePosts(postsText)
				require.NoError(t, err)
				var errorMeters []float64
				for index, omitted := range posts {
					var others strings.Builder
					for _, p := range slices.Concat(posts[:index], posts[index+1:]) {
						fmt.Fprintf(&others, "%g,%g,%g\n", p.km, p.lat, p.lng)
					}
					result := mustImport(t, Upload{File: file, PostsText: others.String()})
					errorMeters = append(errorMeters, math.Abs(lookUpKm(t, result, omitted.point)-omitted.km)*1000)
				}

				slices.Sort(errorMeters)
				median := errorMeters[len(errorMeters)/2]
				t.Logf("median %.1f m, maximum %.1f m", median, slices.Max(errorMeters))
				require.Less(t, median, 15.0)
			})
		})
	}
}

func TestRealGPXTrack(t *testing.T) {
	result := mustImport(t, Upload{File: readRoadFile(t, "hr-visnjan-car-track.gpx"), KmStart: new(0.0), KmEnd: new(2.7)})

	require.InDelta(t, 2700, result.Summary.LengthMeters, 50)
}
