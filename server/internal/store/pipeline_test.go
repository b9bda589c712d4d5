package store_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tramo/server/internal/apitest"
	"tramo/server/internal/store"
)

type valueRow struct{ Value string }

func TestPipelineScansEachQueryIntoItsDestination(t *testing.T) {
	database := openStore(t, apitest.AcquireDatabase(t))
	var p store.Pipeline
	var first, empty, last []valueRow
	p.Exec(`DO 1`)
	p.List(&first, `SELECT ? AS value`, "first")
	p.List(&empty, `SELECT id AS value FROM projects WHERE id IN (?)`, []string{"a", "b"})
	p.Exec(`DO 1`)
	p.List(&last, `SELECT ? AS value`, "last")

	require.NoError(t, database.RunPipeline(t.Context(), &p))

	require.Equal(t, [][]valueRow{{{"first"}}, nil, {{"last"}}}, [][]valueRow{first, empty, last})
}

func TestPipelineKeepsItsOrderAcrossPackets(t *testing.T) {
	database := openStore(t, apitest.AcquireDatabase(t))
	var p store.Pipeline
	var first, last []valueRow
	p.List(&first, `SELECT ? AS value`, "first")
	p.Exec(`SET @text = ?`, strings.Repeat("x", store.MaxPacketBytes))
	p.List(&last, `SELECT LEFT(@text, 3) AS value`)

	require.NoError(t, database.RunPipeline(t.Context(), &p))

	require.Equal(t, []valueRow{{"first"}, {"xxx"}}, append(first, last...))
}

func TestPipelineReportsAnErrorAtAnyIndex(t *testing.T) {
	database := openStore(t, apitest.AcquireDatabase(t))
	const queryCount = 2
	for failingIndex := range queryCount + 1 {
		t.Run(fmt.Sprint(failingIndex), func(t *testing.T) {
			var p store.Pipeline
			for index := range queryCount + 1 {
				if index == failingIndex {
					p.Exec(`DELETE FROM missing_table`)
				} else {
					p.List(new([]valueRow), `SELECT 'text' AS value`)
				}
			}

			require.ErrorContains(t, database.RunPipeline(t.Context(), &p), "missing_table")
		})
	}
}

func TestPipelineArgumentsStayText(t *testing.T) {
	database := openStore(t, apitest.AcquireDatabase(t))
	rapid.Check(t, func(rt *rapid.T) {
		text := rapid.StringOf(rapid.RuneFrom([]rune("';\"\\?-#/* \n\x00añ"))).Draw(rt, "text")
		var p store.Pipeline
		var fromString, fromBytes []valueRow
		p.List(&fromString, `SELECT ? AS value`, text)
		p.List(&fromBytes, `SELECT ? AS value`, []byte(text))

		require.NoError(rt, database.RunPipeline(t.Context(), &p))

		require.Equal(rt, []valueRow{{text}, {text}}, append(fromString, fromBytes...))
	})
}
