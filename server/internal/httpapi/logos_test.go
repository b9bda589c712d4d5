package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
	"tramo/server/internal/report/reporttest"
)

func (f *recordFixture) uploadLogo(party string, file []byte) apitest.Response {
	return f.admin.Upload(http.MethodPut, "/projects/"+f.projectID+"/logos/"+party, file, nil)
}

func TestUploadedLogosAreInThePDFHeader(t *testing.T) {
	f := newRecordFixture(t)
	f.submitWithPhotos(0, 0)

	f.uploadLogo("contractor", f.jpeg).RequireSuccess()
	f.uploadLogo("client", f.jpeg).RequireSuccess()

	assert.Equal(t, []int{2, 2}, reporttest.ParsePDF(t, f.downloadFile(f.generateDeliverable(model.DeliverableFormatPdf))).CountImagesByPage())
}

func TestLogoIsServedToMembersOnly(t *testing.T) {
	f := newRecordFixture(t)

	path := "/files/" + *apitest.Decode[model.Project](f.uploadLogo("client", f.jpeg)).ClientLogoKey

	assert.Equal(t, "image/png", f.agent.Get(path).RequireSuccess().Header.Get("Content-Type"))
	f.server.Register("Eva Sol").Get(path).RequireProblem(model.ProblemCodeForbidden)
}

func TestReplacedLogoLeavesNoFile(t *testing.T) {
	f := newRecordFixture(t)
	f.uploadLogo("client", f.jpeg).RequireSuccess()

	f.uploadLogo("client", f.jpeg).RequireSuccess()

	assert.Len(t, f.listProjectFiles(t, "logos"), 1)
}

func TestDeletedLogoLeavesNoFile(t *testing.T) {
	f := newRecordFixture(t)
	f.uploadLogo("client", f.jpeg).RequireSuccess()

	project := apitest.Decode[model.Project](f.admin.Delete("/projects/" + f.projectID + "/logos/client"))

	assert.Nil(t, project.ClientLogoKey)
	assert.Empty(t, f.listProjectFiles(t, "logos"))
}

func TestLogoThatIsNotAnImageIsRejected(t *testing.T) {
	f := newRecordFixture(t)

	f.uploadLogo("client", []byte("<svg/>")).RequireProblem(model.ProblemCodeInvalidImage)
}
