package rules

import (
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/model"
)

func readVectors[T any](t *testing.T, name string) T {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("..", "..", "api", "testdata", name))
	require.NoError(t, err)
	var vectors T
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotZero(t, vectors)
	return vectors
}

func loadLocation(t testing.TB, name string) *time.Location {
	t.Helper()
	location, err := time.LoadLocation(name)
	require.NoError(t, err)
	return location
}

// requireErrors compares in order, and equates nil with an empty list.
func requireErrors(t *testing.T, expected, actual []model.FieldError) {
	t.Helper()
	require.Equal(t, expected, append([]model.FieldError{}, actual...))
}

func TestKilometerPointVectors(t *testing.T) {
	vectors := readVectors[struct {
		Parse []struct {
			Text     string
			Expected *float64
		}
		Format []struct {
			Km       float64
			KmEnd    *float64
			Expected string
		}
	}](t, "kilometer_points.json")

	for _, vector := range vectors.Parse {
		t.Run("parses "+vector.Text, func(t *testing.T) {
			var actual *float64
			if km, isValid := ParseKilometerPoint(vector.Text); isValid {
				actual = &km
			}
			require.Equal(t, vector.Expected, actual)
		})
	}
	for _, vector := range vectors.Format {
		t.Run("formats "+vector.Expected, func(t *testing.T) {
			require.Equal(t, vector.Expected, FormatKilometerRange(vector.Km, vector.KmEnd))
		})
	}
}

func TestSearchWordVectors(t *testing.T) {
	vectors := readVectors[struct {
		Cases []struct {
			Query    string
			Expected []string
		}
	}](t, "search_words.json")

	for _, vector := range vectors.Cases {
		t.Run(vector.Query, func(t *testing.T) {
			require.Equal(t, vector.Expected, SplitSearchWords(vector.Query))
		})
	}
}

func TestNumberFormatVectors(t *testing.T) {
	vectors := readVectors[struct {
		Cases []struct {
			Value    float64
			Decimals *int
			Expected string
		}
	}](t, "number_formats.json")

	for _, vector := range vectors.Cases {
		t.Run(vector.Expected, func(t *testing.T) {
			var field model.Field
			if vector.Decimals != nil {
				field.Formula = &model.Formula{Decimals: *vector.Decimals}
			}
			require.Equal(t, vector.Expected, FormatNumber(field, vector.Value))
		})
	}
}

func TestFieldEvaluationVectors(t *testing.T) {
	vectors := readVectors[struct {
		Cases []struct {
			Name             string
			Fields           []model.Field
			Values, Expected model.FieldValues
		}
	}](t, "field_evaluation.json")

	for _, vector := range vectors.Cases {
		t.Run(vector.Name, func(t *testing.T) {
			require.Equal(t, vector.Expected, NormalizeContent(vector.Fields, model.RecordInput{Values: vector.Values}).Values)
		})
	}
}

func TestRecordValidationVectors(t *testing.T) {
	vectors := readVectors[struct {
		Cases []struct {
			Name     string
			Fields   []model.Field
			Input    model.RecordInput
			Expected []model.FieldError
		}
		Reviews []struct {
			Name     string
			Input    model.ReviewInput
			Expected []model.FieldError
		}
	}](t, "record_validation.json")

	for _, vector := range vectors.Cases {
		t.Run(vector.Name, func(t *testing.T) {
			requireErrors(t, vector.Expected, ValidateRecord(vector.Fields, vector.Input))
		})
	}
	for _, vector := range vectors.Reviews {
		t.Run(vector.Name, func(t *testing.T) {
			requireErrors(t, vector.Expected, ValidateReview(vector.Input))
		})
	}
}

func TestTemplateValidationVectors(t *testing.T) {
	vectors := readVectors[struct {
		Cases []struct {
			Name     string
			Fields   []model.Field
			Expected []model.FieldError
		}
	}](t, "template_validation.json")

	for _, vector := range vectors.Cases {
		t.Run(vector.Name, func(t *testing.T) {
			requireErrors(t, vector.Expected, ValidateTemplateFields(vector.Fields))
		})
	}
}

func TestRecordSummaryVectors(t *testing.T) {
	vectors := readVectors[struct {
		TemplateName string
		Fields       []model.Field
		Cases        []struct {
			Name             string
			Values           model.FieldValues
			ExpectedTitle    string
			ExpectedPosition *model.Position
		}
	}](t, "record_summaries.json")

	for _, vector := range vectors.Cases {
		t.Run(vector.Name, func(t *testing.T) {
			require.Equal(t, vector.ExpectedTitle, BuildRecordTitle(vectors.TemplateName, vectors.Fields, vector.Values))
			require.Equal(t, vector.ExpectedPosition, GetRecordPosition(vectors.Fields, vector.Values))
		})
	}
}

func TestPermissionVectors(t *testing.T) {
	vectors := readVectors[struct {
		Roles []struct {
			Role                           model.Role
			CanManageProject, CanSupervise bool
		}
		Saves   []struct{ Current, Requested, Expected model.RecordStatus }
		Reviews []struct {
			Current, Expected model.RecordStatus
			Decision          model.ReviewInputDecision
		}
	}](t, "permissions.json")

	for _, vector := range vectors.Roles {
		t.Run(string(vector.Role), func(t *testing.T) {
			require.Equal(t, vector.CanManageProject, CanManageProject(vector.Role))
			require.Equal(t, vector.CanSupervise, CanSupervise(vector.Role))
			require.Equal(t, vector.CanSupervise, CanViewRecord(vector.Role, "ana", "ben"))
			require.True(t, CanViewRecord(vector.Role, "ana", "ana"))
		})
	}
	for _, vector := range vectors.Saves {
		t.Run(fmt.Sprintf("save %s as %s", vector.Current, vector.Requested), func(t *testing.T) {
			status, isAllowed := GetStatusAfterSave(vector.Current, vector.Requested)
			require.Equal(t, vector.Expected, status)
			require.Equal(t, vector.Expected != "", isAllowed)
		})
	}
	for _, vector := range vectors.Reviews {
		t.Run(fmt.Sprintf("%s %s", vector.Decision, vector.Current), func(t *testing.T) {
			status, isAllowed := GetStatusAfterReview(vector.Current, vector.Decision)
			require.Equal(t, vector.Expected, status)
			require.Equal(t, vector.Expected != "", isAllowed)
		})
	}
}

func TestDateBoundVectors(t *testing.T) {
	vectors := readVectors[struct {
		Cases []struct {
			Name, TimeZone string
			Now            time.Time
			Filter         model.DateFilter
			Expected       struct{ Start, End time.Time }
		}
	}](t, "date_bounds.json")

	for _, vector := range vectors.Cases {
		t.Run(vector.Name, func(t *testing.T) {
			start, end, err := GetDateBounds(vector.Filter, vector.Now, loadLocation(t, vector.TimeZone))
			require.NoError(t, err)
			require.Equal(t, vector.Expected.Start, start)
			require.Equal(t, vector.Expected.End, end)
		})
	}
}

func TestAggregateVectors(t *testing.T) {
	vectors := readVectors[struct {
		TimeZone string
		Cases    []struct {
			Name             string
			TemplateVersions []model.TemplateVersion
			Records          []model.Record
			Expected         map[string]json.RawMessage
		}
	}](t, "aggregates.json")

	for _, vector := range vectors.Cases {
		t.Run(vector.Name, func(t *testing.T) {
			aggregator := NewAggregator(vector.TemplateVersions, loadLocation(t, vectors.TimeZone))
			for index := range vector.Records {
				aggregator.Add(&vector.Records[index])
			}

			encoded, err := json.Marshal(aggregator.Result())
			require.NoError(t, err)
			var actual map[string]json.RawMessage
			require.NoError(t, json.Unmarshal(encoded, &actual))
			for property, expected := range vector.Expected {
				require.JSONEq(t, string(expected), string(actual[property]), property)
			}
		})
	}
}
