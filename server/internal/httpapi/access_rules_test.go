package httpapi_test

import (
	"net/http"
	"strings"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

// accessRules has a row for every operation in openapi.yaml, and further rows for its other kinds of target.
var accessRules = []accessRule{
	{"getHealth", everyone, func(*populatedFixture) call { return newGet("/healthz") }},
	{"getReadiness", everyone, func(*populatedFixture) call { return newGet("/readyz") }},
	{"getSignInPage", everyone, func(*populatedFixture) call { return newGet("/auth/open?token=any") }},
	{"requestCode", everyone, func(*populatedFixture) call {
		return newPost("/auth/code", model.CodeRequest{Email: apitest.NewEmail(), Language: model.LanguageEn})
	}},
	{"register", everyone, func(f *populatedFixture) call {
		email := apitest.NewEmail()
		return newPost("/auth/register", newRegisterRequest(email, f.server.RequestCode(email).Code))
	}},
	{"login", everyone, func(f *populatedFixture) call {
		return newPost("/auth/login", model.LoginRequest{Email: f.admin.User.Email, Password: apitest.Password})
	}},
	{"exchangeLink", everyone, func(f *populatedFixture) call {
		return newPost("/auth/link", model.LinkRequest{Token: new(f.server.RequestCode(f.server.Register("Eva Paz").User.Email).Token)})
	}},
	{"refreshSession", everyone, func(f *populatedFixture) call {
		return newPost("/auth/refresh", model.RefreshRequest{RefreshToken: f.admin.Session.RefreshToken})
	}},
	{"logout", everyone, func(f *populatedFixture) call {
		return newPost("/auth/logout", model.RefreshRequest{RefreshToken: f.admin.SignInAgain().Session.RefreshToken})
	}},
	{"getSharedFile", everyone, func(f *populatedFixture) call { return newGet(f.sharePath) }},
	{"getSharedPhoto", everyone, func(f *populatedFixture) call {
		return newGet(getTokenPath(f.sharePath) + "/photos/" + f.record.Photos[0].ID)
	}},

	{"getProfile", users, func(*populatedFixture) call { return newGet("/me") }},
	{"updateProfile", users, func(*populatedFixture) call {
		return newPut("/me", model.ProfileInput{DisplayName: "Eva Paz", Language: model.LanguageEs})
	}},
	{"changePassword", users, func(*populatedFixture) call {
		return newPut("/me/password", model.PasswordInput{CurrentPassword: apitest.Password, NewPassword: apitest.Password})
	}},
	{"previewDeletion", users, func(*populatedFixture) call { return newGet("/me/deletion-preview") }},
	{"requestDeletion", users, func(*populatedFixture) call { return newPost("/me/deletion-request", nil) }},
	{"subscribeToEvents", users, func(*populatedFixture) call { return call{method: http.MethodGet, path: "/events", isSocket: true} }},
	{"listProjects", users, func(*populatedFixture) call { return newGet("/projects") }},

	{"saveProject", users, func(*populatedFixture) call { return newPut("/projects/"+model.NewID(), apitest.NewProjectInput()) }},
	{"saveProject", admins, func(f *populatedFixture) call { return newPut(f.getProjectPath(), apitest.NewProjectInput()) }},
	{"deleteProject", admins, func(f *populatedFixture) call {
		return call{method: http.MethodDelete, path: f.getProjectPath(), expectedProblem: model.ProblemCodeProjectHasRecords}
	}},
	{"saveReportSettings", admins, func(f *populatedFixture) call {
		return newPut(f.getProjectPath()+"/report-settings", listProjects(f.admin)[0].Project.ReportSettings)
	}},
	{"uploadLogo", admins, func(f *populatedFixture) call {
		return newUpload(http.MethodPut, f.getProjectPath()+"/logos/client", f.jpeg)
	}},
	{"deleteLogo", admins, func(f *populatedFixture) call { return newDelete(f.getProjectPath() + "/logos/client") }},
	{"listChanges", members, func(f *populatedFixture) call { return newGet(f.getProjectPath() + "/changes") }},

	{"previewAlignment", admins, func(f *populatedFixture) call {
		return newUpload(http.MethodPost, f.addAlignment()+"/preview", []byte(singleRoadFile))
	}},
	{"saveAlignment", admins, func(f *populatedFixture) call {
		return newUpload(http.MethodPut, f.addAlignment(), []byte(singleRoadFile))
	}},
	{"getAlignment", members, func(f *populatedFixture) call { return newGet(f.addAlignment()) }},
	{"deleteAlignment", admins, func(f *populatedFixture) call { return newDelete(f.addAlignment()) }},

	{"listMembers", supervisors, func(f *populatedFixture) call { return newGet(f.getProjectPath() + "/members") }},
	{"inviteMember", admins, func(f *populatedFixture) call {
		return newPost(f.getProjectPath()+"/invitations", model.InvitationInput{Email: apitest.NewEmail(), Role: model.RoleAdmin})
	}},
	{"resendInvitation", admins, func(f *populatedFixture) call { return newPost(f.addInvitation()+"/resend", nil) }},
	{"changeRole", admins, func(f *populatedFixture) call {
		return newPut("/memberships/"+f.agent.MembershipID+"/role", model.RoleInput{Role: model.RoleSupervisor, PreviousRole: model.RoleAgent})
	}},
	{"removeMember", admins, func(f *populatedFixture) call { return newDelete(f.addInvitation()) }},

	{"saveCatalog", admins, func(f *populatedFixture) call { return newPut("/catalogs/"+f.catalog.ID, f.newEmptyCatalogInput()) }},
	{"saveTemplate", admins, func(f *populatedFixture) call {
		return newPut("/templates/"+f.version.TemplateID, apitest.NewTemplateInput(f.projectID, "Renamed"))
	}},
	{"publishTemplateVersion", admins, func(f *populatedFixture) call {
		return newPut("/template-versions/"+model.NewID(), f.newVersionInput())
	}},

	{"getRecord", recordViewers, func(f *populatedFixture) call { return newGet("/records/" + f.record.ID) }},
	{"getRecordHistory", recordViewers, func(f *populatedFixture) call { return newGet("/records/" + f.record.ID + "/history") }},
	{"saveRecord", members, func(f *populatedFixture) call { return newPut("/records/"+model.NewID(), f.newInput()) }},
	{"saveRecord", authorOnly, func(f *populatedFixture) call {
		draft, input := f.agent.CreateRecord(f.newDraftInput()), f.newInput()
		input.UpdatedAt = &draft.UpdatedAt
		return newPut("/records/"+draft.ID, input)
	}},
	{"saveRecord", authorOnly, func(f *populatedFixture) call {
		// A conflict carries the server copy.
		return call{method: http.MethodPut, path: "/records/" + f.record.ID, body: f.newInput(), expectedProblem: model.ProblemCodeConflict}
	}},
	{"deleteRecord", authorOnly, func(f *populatedFixture) call {
		return newDelete("/records/" + f.agent.CreateRecord(f.newDraftInput()).ID)
	}},
	{"uploadPhoto", authorOnly, func(f *populatedFixture) call {
		record := f.agent.CreateRecord(f.newInputWithPhoto(f.jpeg))
		return newUpload(http.MethodPost, "/records/"+record.ID+"/photos?photoId="+record.Photos[0].ID, f.jpeg)
	}},
	{"reviewRecord", supervisors, func(f *populatedFixture) call {
		record := f.agent.CreateRecord(f.newInput())
		return newPost("/records/"+record.ID+"/review", model.ReviewInput{Decision: model.ReviewInputDecisionApprove, UpdatedAt: record.UpdatedAt})
	}},
	{"setRecordExclusion", supervisors, func(f *populatedFixture) call {
		return newPut("/records/"+f.record.ID+"/exclusion", model.ExclusionInput{Excluded: true, Reason: new("Duplicate")})
	}},

	{"runQuery", members, func(f *populatedFixture) call {
		return newPost("/queries/run", model.QueryRequest{ProjectID: f.projectID})
	}},
	{"saveQuery", supervisors, func(f *populatedFixture) call {
		return newPut("/saved-queries/"+f.savedQueryID, f.newSavedQueryInput())
	}},
	{"deleteSavedQuery", supervisors, func(f *populatedFixture) call { return newDelete("/saved-queries/" + f.addSavedQuery()) }},

	{"previewDeliverable", supervisors, func(f *populatedFixture) call {
		return newPost("/deliverables/preview", model.DeliverablePreviewRequest{ProjectID: f.projectID})
	}},
	{"createDeliverable", supervisors, func(f *populatedFixture) call { return newPost("/deliverables", f.newJobInput(model.QueryFilters{})) }},
	{"getDeliverable", supervisors, func(f *populatedFixture) call { return newGet("/deliverables/" + f.job.ID) }},
	{"deleteDeliverable", supervisors, func(f *populatedFixture) call {
		return newDelete("/deliverables/" + f.addFinishedJob(model.QueryFilters{}).ID)
	}},
	{"retryDeliverable", supervisors, func(f *populatedFixture) call { return newPost("/deliverables/"+f.job.ID+"/retry", nil) }},
	{"extendDeliverableLink", supervisors, func(f *populatedFixture) call { return newPost("/deliverables/"+f.job.ID+"/link/extension", nil) }},
	{"revokeDeliverableLink", supervisors, func(f *populatedFixture) call { return newDelete("/deliverables/" + f.job.ID + "/link") }},

	{"createFileLink", supervisors, func(f *populatedFixture) call { return newPost("/files/"+*f.job.FileKey+"/link", nil) }},
	{"getFile", supervisors, func(f *populatedFixture) call { return newGet("/files/" + *f.job.FileKey) }},
	{"getFile", members, func(f *populatedFixture) call { return newGet("/files/" + f.logoKey) }},
	{"getFile", recordViewers, func(f *populatedFixture) call { return newGet("/files/" + *f.record.Photos[0].RemoteKey) }},
	{"getFile", recordViewers, func(f *populatedFixture) call {
		return newGet("/files/" + *f.record.Photos[0].RemoteKey + "?rendition=thumbnail")
	}},
}

// crossProjectCalls mixes the ids of two projects. The administrator of own sends each call.
var crossProjectCalls = map[string]func(own, other *populatedFixture) call{
	"catalog in the path": func(own, other *populatedFixture) call {
		return newPut("/catalogs/"+other.catalog.ID, own.newEmptyCatalogInput())
	},
	"project in the body of a catalog": func(own, other *populatedFixture) call {
		return newPut("/catalogs/"+own.catalog.ID, other.newEmptyCatalogInput())
	},
	"template in the path": func(own, other *populatedFixture) call {
		return newPut("/templates/"+other.version.TemplateID, apitest.NewTemplateInput(own.projectID, "Renamed"))
	},
	"template version in the path": func(own, other *populatedFixture) call {
		return newPut("/template-versions/"+other.version.ID, own.newVersionInput())
	},
	"catalog in the body of a template version": func(own, other *populatedFixture) call {
		return newPut("/template-versions/"+model.NewID(), model.TemplateVersionInput{TemplateID: own.version.TemplateID, Fields: other.version.Fields})
	},
	"record in the path": func(own, other *populatedFixture) call { return newPut("/records/"+other.record.ID, own.newInput()) },
	"template version in the body of a record": func(own, other *populatedFixture) call {
		input := own.newInput()
		input.TemplateVersionID = other.version.ID
		return newPut("/records/"+model.NewID(), input)
	},
	"photo in the body of a record": func(own, other *populatedFixture) call {
		input := own.newInputWithPhoto(other.jpeg)
		input.Photos[0].ID = other.record.Photos[0].ID
		return newPut("/records/"+model.NewID(), input)
	},
	"photo in an upload": func(own, other *populatedFixture) call {
		record := own.admin.CreateRecord(own.newInput())
		return newUpload(http.MethodPost, "/records/"+record.ID+"/photos?photoId="+other.record.Photos[0].ID, other.jpeg)
	},
	"saved query in the path": func(own, other *populatedFixture) call {
		return newPut("/saved-queries/"+other.savedQueryID, own.newSavedQueryInput())
	},
	"cursor of the change feed": func(own, other *populatedFixture) call {
		return newGet(own.getProjectPath() + "/changes?since=" + other.admin.Pull(other.projectID, "").Cursor)
	},
	"job in the body of a deliverable": func(own, other *populatedFixture) call {
		input := own.newJobInput(model.QueryFilters{})
		input.ID = other.job.ID
		return newPost("/deliverables", input)
	},
	"template and author in the filters of a deliverable": func(own, other *populatedFixture) call {
		filters := model.QueryFilters{TemplateIds: &[]model.ID{other.version.TemplateID}, AuthorIds: &[]model.ID{other.agent.User.ID}}
		return newPost("/deliverables", own.newJobInput(filters))
	},
	"logo in a file key": func(own, other *populatedFixture) call {
		return newGet("/files/" + strings.Replace(other.logoKey, other.projectID, own.projectID, 1))
	},
	"file under a share token": func(own, other *populatedFixture) call {
		return newGet(getTokenPath(own.sharePath) + "/files/" + *other.job.FileKey)
	},
	"photo under a share token": func(own, other *populatedFixture) call {
		return newGet(getTokenPath(own.sharePath) + "/photos/" + other.record.Photos[0].ID)
	},
}

// addAlignment returns the path of the alignment.
func (f *populatedFixture) addAlignment() string {
	fixture := createAlignmentFixture(f.admin, f.projectID)
	fixture.saveAlignment(singleRoadFile, nil).RequireSuccess()
	return fixture.path
}

// addInvitation returns the path of the membership.
func (f *populatedFixture) addInvitation() string {
	return "/memberships/" + f.admin.Invite(f.projectID, model.RoleAgent, apitest.NewEmail()).ID
}

func (f *populatedFixture) newEmptyCatalogInput() model.CatalogInput {
	return model.CatalogInput{ProjectID: f.projectID, Name: "Renamed", Items: []model.CatalogItemInput{}}
}

func (f *populatedFixture) newVersionInput() model.TemplateVersionInput {
	return model.TemplateVersionInput{TemplateID: f.version.TemplateID, Fields: f.version.Fields}
}
