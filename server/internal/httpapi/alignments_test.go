package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/alignment"
	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

// Each line is about 2 km long and runs north.
const (
	singleRoadFile = `{"type": "LineString", "coordinates": [[-99.13, 19.43], [-99.13, 19.448]]}`
	twoRoadsFile   = `{"type": "MultiLineString", "coordinates": [[[-99.13, 19.43], [-99.13, 19.448]], [[-99.1302, 19.43], [-99.1302, 19.447]]]}`
)

// alignmentFixture is a project from km 10 to 12.
type alignmentFixture struct {
	admin     *apitest.Client
	projectID model.ID
	path      string
}

func newAlignmentFixture(t *testing.T) alignmentFixture {
	t.Helper()
	_, admin, projectID := startProject(t)
	return createAlignmentFixture(admin, projectID)
}

// createAlignmentFixture sets the km range of an existing project.
func createAlignmentFixture(admin *apitest.Client, projectID model.ID) alignmentFixture {
	input := apitest.NewProjectInput()
	input.KmStart, input.KmEnd = new(10.0), new(12.0)
	admin.Put("/projects/"+projectID, input).RequireSuccess()
	return alignmentFixture{admin: admin, projectID: projectID, path: "/projects/" + projectID + "/alignment"}
}

func (f alignmentFixture) previewAlignment(file string, fields map[string]string) apitest.Response {
	return f.admin.Upload(http.MethodPost, f.path+"/preview", []byte(file), fields)
}

func (f alignmentFixture) saveAlignment(file string, fields map[string]string) apitest.Response {
	return f.admin.Upload(http.MethodPut, f.path, []byte(file), fields)
}

func (f alignmentFixture) getAlignment() model.Alignment {
	return apitest.Decode[model.Alignment](f.admin.Get(f.path))
}

func TestAlignmentPreviewStoresNothing(t *testing.T) {
	t.Parallel()
	fixture := newAlignmentFixture(t)

	preview := apitest.Decode[model.AlignmentPreview](fixture.previewAlignment(singleRoadFile, nil))

	require.InDelta(t, 1993, preview.Summary.LengthMeters, 1)
	fixture.admin.Get(fixture.path).RequireProblem(model.ProblemCodeNotFound)
}

func TestAgentReadsAlignmentCalibratedOnProjectRange(t *testing.T) {
	t.Parallel()
	fixture := newAlignmentFixture(t)
	agent := fixture.admin.AddMember(fixture.projectID, model.RoleAgent, "Luis Mora")

	project := apitest.Decode[model.Project](fixture.saveAlignment(singleRoadFile, nil))

	stored := apitest.Decode[model.Alignment](agent.Get(fixture.path))
	require.Equal(t, &stored.ID, project.AlignmentID)
	require.Equal(t, []float64{19.43, -99.13, 10, 19.448, -99.13, 12}, stored.Vertices)
}

func TestAlignmentIsCalibratedOnPastedPosts(t *testing.T) {
	t.Parallel()
	fixture := newAlignmentFixture(t)

	fixture.saveAlignment(singleRoadFile, map[string]string{"postsCsv": "40+000;19,43;-99,13\n42+000;19,448;-99,13"}).RequireSuccess()

	summary := fixture.getAlignment().Summary
	require.Equal(t, model.AlignmentSummaryCalibrationPosts, summary.Calibration)
	require.Equal(t, []float64{40, 42}, []float64{summary.KmStart, summary.KmEnd})
}

func TestSavingSeveralRoutesRequiresChoice(t *testing.T) {
	t.Parallel()

	problem := newAlignmentFixture(t).saveAlignment(twoRoadsFile, nil).RequireProblem(model.ProblemCodeInvalidAlignment)

	require.Equal(t, model.AlignmentErrorCodeRouteRequired, problem.AlignmentError.Code)
}

func TestAlignmentIsReplacedByChosenRouteAndDirection(t *testing.T) {
	t.Parallel()
	fixture := newAlignmentFixture(t)
	previous := apitest.Decode[model.Project](fixture.saveAlignment(singleRoadFile, nil))

	fixture.saveAlignment(twoRoadsFile, map[string]string{"routeIndex": "1", "isReversed": "true"}).RequireSuccess()

	stored := fixture.getAlignment()
	require.NotEqual(t, *previous.AlignmentID, stored.ID)
	require.Equal(t, []float64{19.447, -99.1302, 10, 19.43, -99.1302, 12}, stored.Vertices)
}

func TestRejectedUploadNamesCauseAndKeepsAlignment(t *testing.T) {
	t.Parallel()
	fixture := newAlignmentFixture(t)
	previous := apitest.Decode[model.Project](fixture.saveAlignment(singleRoadFile, nil))

	response := fixture.saveAlignment(singleRoadFile, map[string]string{"postsCsv": "40,19.43,-99.13\n42,19.448"})

	expected := &model.AlignmentError{Code: model.AlignmentErrorCodeInvalidPosts, LineNumber: new(2)}
	require.Equal(t, expected, response.RequireProblem(model.ProblemCodeInvalidAlignment).AlignmentError)
	require.Equal(t, *previous.AlignmentID, fixture.getAlignment().ID)
}

func TestMalformedRouteIndexIsFieldError(t *testing.T) {
	t.Parallel()

	response := newAlignmentFixture(t).previewAlignment(twoRoadsFile, map[string]string{"routeIndex": "first"})

	response.RequireFieldError("routeIndex", model.FieldErrorCodeInvalid)
}

func TestAlignmentAtVertexLimitIsStored(t *testing.T) {
	t.Parallel()
	fixture := newAlignmentFixture(t)
	coordinates := make([]string, alignment.MaxVertexCount)
	for index := range coordinates {
		coordinates[index] = fmt.Sprintf("[-99.1312345,%.7f]", 19.43+float64(index)*1e-7)
	}

	fixture.saveAlignment(`{"type": "LineString", "coordinates": [`+strings.Join(coordinates, ",")+`]}`, nil).RequireSuccess()

	require.InDelta(t, 3*alignment.MaxVertexCount, len(fixture.getAlignment().Vertices), 1000)
}

func TestDeletedAlignmentIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := newAlignmentFixture(t)
	fixture.saveAlignment(singleRoadFile, nil).RequireSuccess()

	project := apitest.Decode[model.Project](fixture.admin.Delete(fixture.path))

	require.Nil(t, project.AlignmentID)
	fixture.admin.Get(fixture.path).RequireProblem(model.ProblemCodeNotFound)
}
