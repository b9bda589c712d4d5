package store

import (
	"context"

	"tramo/server/internal/model"
)

// Project is a project with its position in the change feed.
type Project struct {
	model.Project
	Sequence int64
}

const projectColumns = `p.id, p.name, p.contract_number, p.road_name, p.km_start, p.km_end, p.time_zone, p.owner_id,
	p.report_settings AS settings, p.contractor_logo_key, p.client_logo_key, p.alignment_id, p.created_at, p.sequence`

type projectRow struct {
	Project
	Settings JSON[model.ReportSettings]
}

func (row projectRow) toProject() Project {
	row.ReportSettings = row.Settings.V
	return row.Project
}

// GetProject returns one project.
func (q *Queries) GetProject(ctx context.Context, projectID model.ID) (Project, error) {
	var row projectRow
	err := q.get(ctx, &row, `SELECT `+projectColumns+` FROM projects p WHERE p.id = ?`, projectID)
	return row.toProject(), err
}

// LockProject returns one project and locks it until the end of the transaction.
func (tx *Tx) LockProject(ctx context.Context, projectID model.ID) (Project, error) {
	var row projectRow
	err := tx.get(ctx, &row, `SELECT `+projectColumns+` FROM projects p WHERE p.id = ? FOR UPDATE`, projectID)
	return row.toProject(), err
}

// ListProjectAccess returns the projects in which the user is an active member, oldest first.
func (q *Queries) ListProjectAccess(ctx context.Context, userID model.ID) ([]model.ProjectAccess, error) {
	var rows []struct {
		projectRow
		MembershipID model.ID
		Role         model.Role
	}
	err := q.list(ctx, &rows, `
		SELECT `+projectColumns+`, m.id AS membership_id, m.role
		FROM memberships m JOIN projects p ON p.id = m.project_id
		WHERE m.user_id = ? AND m.status = 'active'
		ORDER BY p.created_at, p.id`, userID)
	projects := make([]model.ProjectAccess, len(rows))
	for index, row := range rows {
		projects[index] = model.ProjectAccess{Project: row.toProject().Project, MembershipID: row.MembershipID, Role: row.Role}
	}
	return projects, err
}

// IsProjectDeleted reports whether a project with the id once existed and no longer does.
func (q *Queries) IsProjectDeleted(ctx context.Context, projectID model.ID) (bool, error) {
	var isDeleted bool
	err := q.get(ctx, &isDeleted, `
		SELECT EXISTS (SELECT 1 FROM project_sequences WHERE project_id = ?)
			AND NOT EXISTS (SELECT 1 FROM projects WHERE id = ?)`, projectID, projectID)
	return isDeleted, err
}

// InsertProject stores a new project as the first entry of its change feed.
func (tx *Tx) InsertProject(ctx context.Context, project model.Project) error {
	_, err := tx.exec(ctx, `
		INSERT INTO projects
			(id, name, contract_number, road_name, km_start, km_end, time_zone, owner_id, report_settings, created_at, sequence)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, 1)`,
		project.ID, project.Name, project.ContractNumber, project.RoadName, project.KmStart, project.KmEnd,
		project.TimeZone, project.OwnerID, JSON[model.ReportSettings]{project.ReportSettings}, project.CreatedAt)
	if err != nil {
		return err
	}
	_, err = tx.exec(ctx, `INSERT INTO project_sequences (project_id, sequence) VALUES (?, 1)`, project.ID)
	return err
}

// UpdateProject writes a project that LockProject returned, and advances the change feed.
func (tx *Tx) UpdateProject(ctx context.Context, project model.Project) error {
	sequence, err := tx.NextSequence(ctx, project.ID)
	if err != nil {
		return err
	}
	_, err = tx.exec(ctx, `
		UPDATE projects SET name = ?, contract_number = ?, road_name = ?, km_start = ?, km_end = ?, time_zone = ?,
			owner_id = ?, report_settings = ?, contractor_logo_key = ?, client_logo_key = ?, alignment_id = ?, sequence = ?
		WHERE id = ?`,
		project.Name, project.ContractNumber, project.RoadName, project.KmStart, project.KmEnd, project.TimeZone,
		project.OwnerID, JSON[model.ReportSettings]{project.ReportSettings}, project.ContractorLogoKey,
		project.ClientLogoKey, project.AlignmentID, sequence, project.ID)
	return err
}
