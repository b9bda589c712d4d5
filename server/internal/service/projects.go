package service

import (
	"context"
	"errors"
	"time"

	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

// ListProjects accepts the actor's pending invitations and returns their projects.
func (s *Service) ListProjects(ctx context.Context, actor model.Actor) (model.ProjectList, error) {
	if err := s.acceptPendingInvitations(ctx, actor); err != nil {
		return model.ProjectList{}, err
	}
	epoch, err := s.store.GetEpoch(ctx)
	if err != nil {
		return model.ProjectList{}, err
	}
	projects, err := s.store.ListProjectAccess(ctx, actor.UserID)
	return model.ProjectList{Projects: projects, Epoch: epoch.Epoch}, err
}

// SaveProject edits a project, or creates it with the actor as its administrator.
func (s *Service) SaveProject(
	ctx context.Context, actor model.Actor, operationID, projectID model.ID, input model.ProjectInput, keptKeys []string,
) (model.ProjectAccess, error) {
	return applyOperation(ctx, s, actor, operationID, func(tx *store.Tx) (model.ProjectAccess, error) {
		if _, err := tx.GetProject(ctx, projectID); errors.Is(err, store.ErrNotFound) {
			return s.createProject(ctx, tx, actor, projectID, input)
		} else if err != nil {
			return model.ProjectAccess{}, err
		}
		access, err := lockProjectAs(ctx, tx, actor, projectID, model.RoleAdmin)
		if err != nil {
			return access, err
		}
		edit, err := keepStoredProperties(input, access.Project, keptKeys)
		if err != nil {
			return access, err
		}
		if err := applyProjectInput(&access.Project, edit); err != nil {
			return access, err
		}
		return access, tx.UpdateProject(ctx, access.Project)
	})
}

// SaveReportSettings sets the layout of the project's deliverables.
func (s *Service) SaveReportSettings(
	ctx context.Context, actor model.Actor, operationID, projectID model.ID, settings model.ReportSettings, keptKeys []string,
) (model.Project, error) {
	settings.ContractorName = normalizeName(settings.ContractorName)
	settings.ClientName = normalizeName(settings.ClientName)
	for index, signOff := range settings.SignOffs {
		settings.SignOffs[index].Name = normalizeName(signOff.Name)
		settings.SignOffs[index].Title = normalizeName(signOff.Title)
	}
	return applyOperation(ctx, s, actor, operationID, func(tx *store.Tx) (model.Project, error) {
		access, err := lockProjectAs(ctx, tx, actor, projectID, model.RoleAdmin)
		if err != nil {
			return model.Project{}, err
		}
		if access.Project.ReportSettings, err = keepStoredProperties(settings, access.Project.ReportSettings, keptKeys); err != nil {
			return model.Project{}, err
		}
		return access.Project, tx.UpdateProject(ctx, access.Project)
	})
}

// DeleteProject deletes a project with everything in it, provided that nobody else has records there.
func (s *Service) DeleteProject(ctx context.Context, actor model.Actor, projectID model.ID) error {
	return s.transact(ctx, func(tx *store.Tx) error {
		// The lock also waits for the records being inserted, whose foreign key shares it.
		if _, err := lockProjectAs(ctx, tx, actor, projectID, model.RoleAdmin); err != nil {
			return err
		}
		hasOtherAuthors, err := tx.HasRecordsOfOtherAuthors(ctx, projectID, actor.UserID)
		if err != nil {
			return err
		}
		if hasOtherAuthors {
			return model.NewError(model.ProblemCodeProjectHasRecords, "other users have records in the project")
		}
		userIDs, err := tx.ListActiveUserIDs(ctx, projectID)
		if err != nil {
			return err
		}
		tx.AfterCommit(func() {
			s.events.Publish(projectID, userIDs...)
			if err := s.files.RemoveProject(projectID); err != nil {
				s.logger.Warn("project files were not removed", "projectId", projectID, "error", err)
			}
		})
		return tx.DeleteProject(ctx, projectID)
	})
}

func (s *Service) createProject(
	ctx context.Context, tx *store.Tx, actor model.Actor, projectID model.ID, input model.ProjectInput,
) (model.ProjectAccess, error) {
	isDeleted, err := tx.IsProjectDeleted(ctx, projectID)
	if err != nil {
		return model.ProjectAccess{}, err
	}
	if isDeleted {
		return model.ProjectAccess{}, model.NewError(model.ProblemCodeNotFound, "project %s was deleted", projectID)
	}
	if _, err := lockActiveUser(ctx, tx, actor); err != nil {
		return model.ProjectAccess{}, err
	}

	project := model.Project{
		ID:        projectID,
		OwnerID:   actor.UserID,
		CreatedAt: s.now(),
		ReportSettings: model.ReportSettings{
			Language:  actor.Language,
			PaperSize: model.ReportSettingsPaperSizeLetter,
			SignOffs:  []model.SignOff{},
		},
	}
	if input.Language != nil {
		project.ReportSettings.Language = *input.Language
	}
	if err := applyProjectInput(&project, input); err != nil {
		return model.ProjectAccess{}, err
	}
	if err := tx.InsertProject(ctx, project); err != nil {
		return model.ProjectAccess{}, err
	}
	membership := model.Membership{
		ID:           model.NewID(),
		ProjectID:    projectID,
		UserID:       &actor.UserID,
		InvitedEmail: actor.Email,
		Role:         model.RoleAdmin,
		Status:       model.MembershipStatusActive,
	}
	return model.ProjectAccess{Project: project, MembershipID: membership.ID, Role: membership.Role}, tx.SaveMembership(ctx, membership)
}

func applyProjectInput(project *model.Project, input model.ProjectInput) error {
	input, err := normalizeProjectInput(input)
	if err != nil {
		return err
	}
	project.Name = input.Name
	project.ContractNumber = input.ContractNumber
	project.RoadName = input.RoadName
	project.KmStart = input.KmStart
	project.KmEnd = input.KmEnd
	project.TimeZone = input.TimeZone
	return nil
}

func normalizeProjectInput(input model.ProjectInput) (model.ProjectInput, error) {
	var fieldErrors []model.FieldError
	if input.Name = normalizeName(input.Name); input.Name == "" {
		fieldErrors = append(fieldErrors, model.FieldError{Field: "name", Code: model.FieldErrorCodeRequired})
	}
	if input.ContractNumber = normalizeName(input.ContractNumber); input.ContractNumber == "" {
		fieldErrors = append(fieldErrors, model.FieldError{Field: "contractNumber", Code: model.FieldErrorCodeRequired})
	}
	if input.RoadName != nil {
		if input.RoadName = new(normalizeName(*input.RoadName)); *input.RoadName == "" {
			input.RoadName = nil
		}
	}
	if input.KmStart != nil && input.KmEnd != nil && *input.KmEnd < *input.KmStart {
		fieldErrors = append(fieldErrors, model.FieldError{Field: "kmEnd", Code: model.FieldErrorCodeBelowMinimum, Limit: input.KmStart})
	}
	// LoadLocation also accepts "Local", the zone of the server.
	if _, err := time.LoadLocation(input.TimeZone); err != nil || input.TimeZone == "Local" {
		fieldErrors = append(fieldErrors, model.FieldError{Field: "timeZone", Code: model.FieldErrorCodeInvalid})
	}
	return input, rejectFieldErrors(fieldErrors)
}

// getProjectWithLocation returns a project and its time zone.
func getProjectWithLocation(ctx context.Context, queries *store.Queries, projectID model.ID) (model.Project, *time.Location, error) {
	project, err := queries.GetProject(ctx, projectID)
	if err != nil {
		return model.Project{}, nil, err
	}
	location, err := time.LoadLocation(project.TimeZone)
	return project.Project, location, err
}
