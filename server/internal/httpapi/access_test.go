package httpapi_test

import (
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"tramo/server/api"
	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

// caller is a relation to the project of a populatedFixture.
type caller string

const (
	anonymousCaller caller = "anonymous"
	// nonMemberCaller administers another project.
	nonMemberCaller caller = "non-member"
	// invitedCaller and removedCaller have the role admin.
	invitedCaller    caller = "invited"
	removedCaller    caller = "removed"
	otherAgentCaller caller = "other agent"
	// authorCaller is the agent whose records the calls refer to.
	authorCaller     caller = "author"
	supervisorCaller caller = "supervisor"
	adminCaller      caller = "administrator"
)

var (
	authorOnly    = []caller{authorCaller}
	admins        = []caller{adminCaller}
	supervisors   = []caller{supervisorCaller, adminCaller}
	recordViewers = append([]caller{authorCaller}, supervisors...)
	members       = append([]caller{otherAgentCaller}, recordViewers...)
	users         = append([]caller{nonMemberCaller, invitedCaller, removedCaller}, members...)
	everyone      = append([]caller{anonymousCaller}, users...)
)

// accessRule says who may make a call. arrange prepares a fresh, valid call for each caller.
type accessRule struct {
	operationID string
	allowed     []caller
	arrange     func(f *populatedFixture) call
}

// call is a request that any client can send.
type call struct {
	method   string
	path     string
	body     any
	file     []byte
	isSocket bool
	// expectedProblem is what an allowed caller gets instead of a success.
	expectedProblem model.ProblemCode
}

func newGet(path string) call    { return call{method: http.MethodGet, path: path} }
func newDelete(path string) call { return call{method: http.MethodDelete, path: path} }
func newPost(path string, body any) call {
	return call{method: http.MethodPost, path: path, body: body}
}
func newPut(path string, body any) call { return call{method: http.MethodPut, path: path, body: body} }
func newUpload(method, path string, file []byte) call {
	return call{method: method, path: path, file: file}
}

func (c call) send(client *apitest.Client) apitest.Response {
	switch {
	case c.isSocket:
		_, statusCode := client.DialSocket()
		return apitest.Response{StatusCode: statusCode}
	case c.file != nil:
		return client.Upload(c.method, c.path, c.file, nil)
	default:
		return client.Send(c.method, c.path, c.body)
	}
}

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

// loadRoutePatterns returns, by operation id, a pattern that matches "METHOD path".
func loadRoutePatterns(t *testing.T) map[string]string {
	t.Helper()
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	require.NoError(t, err)
	patterns := map[string]string{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			patterns[operation.OperationID] = "^" + method + " " + pathParameterPattern.ReplaceAllString(path, "[^/]+") + `(\?|$)`
		}
	}
	return patterns
}

func createCallers(f *populatedFixture) map[caller]*apitest.Client {
	nonMember, invited := f.server.Register("Nora Gil"), f.server.Register("Iván Soto")
	// The two projects keep a second administrator, so that their first can request their deletion.
	nonMember.AddMember(nonMember.CreateProject().ID, model.RoleAdmin, "Óscar Paz")
	admin := f.admin.AddMember(f.projectID, model.RoleAdmin, "Alma Ríos")
	f.admin.Invite(f.projectID, model.RoleAdmin, invited.User.Email)
	removed := f.admin.AddMember(f.projectID, model.RoleAdmin, "Raúl Cano")
	sendRemoval(f.admin, removed).RequireSuccess()
	return map[caller]*apitest.Client{
		anonymousCaller:  f.server.Anonymous(),
		nonMemberCaller:  nonMember,
		invitedCaller:    invited,
		removedCaller:    removed,
		otherAgentCaller: f.admin.AddMember(f.projectID, model.RoleAgent, "Olga Vera"),
		authorCaller:     f.agent,
		supervisorCaller: f.supervisor,
		adminCaller:      admin,
	}
}

// requireRejected requires that the call gets a 4xx, reveals nothing of the record and changes nothing.
func requireRejected(t *testing.T, f *populatedFixture, request call, client *apitest.Client) apitest.Response {
	t.Helper()
	readPosition := func() store.FeedPosition {
		position, err := store.New(f.server.DB).GetFeedPosition(t.Context(), f.projectID)
		require.NoError(t, err)
		return position
	}
	before := readPosition()

	response := request.send(client)

	require.Equal(t, 4, response.StatusCode/100, "status %d: %.500s", response.StatusCode, response.Body)
	require.NotContains(t, string(response.Body), confidentialNote)
	require.Equal(t, before, readPosition())
	return response
}

func TestEveryOperationHasAnAccessRule(t *testing.T) {
	t.Parallel()
	for operationID := range loadRoutePatterns(t) {
		hasRule := slices.ContainsFunc(accessRules, func(rule accessRule) bool { return rule.operationID == operationID })
		require.True(t, hasRule, "accessRules has no row for %s", operationID)
	}
}

func TestOnlyTheAllowedCallersCanCallAnOperation(t *testing.T) {
	t.Parallel()
	routePatterns := loadRoutePatterns(t)
	for _, rule := range accessRules {
		t.Run(rule.operationID, func(t *testing.T) {
			f := newPopulatedFixture(t)
			clients := createCallers(f)
			for _, caller := range everyone {
				t.Log("caller:", caller)
				request := rule.arrange(f)
				require.Contains(t, routePatterns, rule.operationID)
				require.Regexp(t, routePatterns[rule.operationID], request.method+" "+request.path)
				switch {
				case slices.Contains(rule.allowed, caller):
					requireAllowed(t, request, caller, request.send(clients[caller]))
				case caller == anonymousCaller:
					require.Equal(t, http.StatusUnauthorized, requireRejected(t, f, request, clients[caller]).StatusCode)
				default:
					requireRejected(t, f, request, clients[caller]).RequireProblem(model.ProblemCodeForbidden)
				}
			}
		})
	}
}

func requireAllowed(t *testing.T, request call, caller caller, response apitest.Response) {
	t.Helper()
	if request.expectedProblem != "" {
		response.RequireProblem(request.expectedProblem)
		return
	}
	require.Less(t, response.StatusCode, http.StatusMultipleChoices, "%.500s", response.Body)
	if !slices.Contains(recordViewers, caller) && !strings.Contains(request.path, "/shared/") {
		require.NotContains(t, string(response.Body), confidentialNote)
	}
}

func TestRemovedAuthorLosesAccessToTheirOwnRecords(t *testing.T) {
	f := newPopulatedFixture(t)
	var requests []call
	for _, rule := range accessRules {
		if slices.Contains(rule.allowed, authorCaller) && !slices.Contains(rule.allowed, removedCaller) {
			requests = append(requests, rule.arrange(f))
		}
	}
	require.NotEmpty(t, requests)

	sendRemoval(f.admin, f.agent).RequireSuccess()

	for _, request := range requests {
		requireRejected(t, f, request, f.agent).RequireProblem(model.ProblemCodeForbidden)
	}
}

func TestIDsOfAnotherProjectAreRejected(t *testing.T) {
	other := newPopulatedFixture(t)
	own := populateProject(createRecordFixture(t, other.server))

	for name, arrange := range crossProjectCalls {
		t.Log("call:", name)
		requireRejected(t, other, arrange(own, other), own.admin)
	}
}

func TestOnlyActiveMembersReceiveTheEventsOfAProject(t *testing.T) {
	f := newPopulatedFixture(t)
	clients := createCallers(f)

	for _, caller := range users {
		client := clients[caller]
		socket := client.OpenSocket()
		readAllEvents(t, client, socket)

		renameProject(f.admin, f.projectID)

		require.Equal(t, slices.Contains(members, caller), slices.Contains(readAllEvents(t, client, socket), f.projectID), caller)
	}
}
