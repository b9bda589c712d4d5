package store

import (
	"context"

	"tramo/server/internal/model"
)

const (
	selectTemplates = `
		SELECT id, project_id, name, pdf_layout, photos_per_page, archived, draft_fields AS draft,
			draft_base_version_id, current_version, current_version_id
		FROM templates `
	templateVersionColumns = `v.id, v.template_id, v.version, v.fields AS field_list, v.published_at`
	selectTemplateVersions = `
		SELECT ` + templateVersionColumns + `, t.project_id, t.name AS template_name
		FROM template_versions v JOIN templates t ON t.id = v.template_id `
)

type templateRow struct {
	model.Template
	Draft JSON[*[]model.Field]
}

func (row templateRow) toTemplate() model.Template {
	row.DraftFields = row.Draft.V
	return row.Template
}

// TemplateVersion is a version with what a record needs from its template.
type TemplateVersion struct {
	model.TemplateVersion
	ProjectID    model.ID
	TemplateName string
}

type templateVersionRow struct {
	TemplateVersion
	FieldList JSON[[]model.Field]
}

func (row templateVersionRow) toTemplateVersion() TemplateVersion {
	row.Fields = row.FieldList.V
	return row.TemplateVersion
}

// GetTemplate returns one template.
func (q *Queries) GetTemplate(ctx context.Context, templateID model.ID) (model.Template, error) {
	var row templateRow
	if err := q.get(ctx, &row, selectTemplates+`WHERE id = ?`, templateID); err != nil {
		// Not row: sqlx allocates its pointer fields before it finds that nothing matches.
		return model.Template{}, err
	}
	return row.toTemplate(), nil
}

// ListTemplates returns the templates of a project by name, archived ones included.
func (q *Queries) ListTemplates(ctx context.Context, projectID model.ID) ([]model.Template, error) {
	return q.listTemplates(ctx, `WHERE project_id = ? ORDER BY name, id`, projectID)
}

// ListChangedTemplates returns the templates in changes.
func (q *Queries) ListChangedTemplates(ctx context.Context, changes ChangeRange) ([]model.Template, error) {
	return q.listTemplates(ctx, whereChanged, changes.args()...)
}

func (q *Queries) listTemplates(ctx context.Context, condition string, args ...any) ([]model.Template, error) {
	var rows []templateRow
	err := q.list(ctx, &rows, selectTemplates+condition, args...)
	templates := make([]model.Template, len(rows))
	for index, row := range rows {
		templates[index] = row.toTemplate()
	}
	return templates, err
}

// SaveTemplate inserts or updates a template and advances the change feed.
func (tx *Tx) SaveTemplate(ctx context.Context, template model.Template) error {
	sequence, err := tx.NextSequence(ctx, template.ProjectID)
	if err != nil {
		return err
	}
	_, err = tx.exec(ctx, `
		INSERT INTO templates (id, project_id, name, pdf_layout, photos_per_page, archived, draft_fields,
			draft_base_version_id, current_version, current_version_id, sequence)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
		ON DUPLICATE KEY UPDATE name = VALUES(name), pdf_layout = VALUES(pdf_layout),
			photos_per_page = VALUES(photos_per_page), archived = VALUES(archived), draft_fields = VALUES(draft_fields),
			draft_base_version_id = VALUES(draft_base_version_id), current_version = VALUES(current_version),
			current_version_id = VALUES(current_version_id), sequence = VALUES(sequence)`,
		template.ID, template.ProjectID, template.Name, template.PdfLayout, template.PhotosPerPage, template.Archived,
		JSON[*[]model.Field]{template.DraftFields}, template.DraftBaseVersionID, template.CurrentVersion,
		template.CurrentVersionID, sequence)
	return err
}

// GetTemplateVersion returns one version.
func (q *Queries) GetTemplateVersion(ctx context.Context, versionID model.ID) (TemplateVersion, error) {
	var row templateVersionRow
	err := q.get(ctx, &row, selectTemplateVersions+`WHERE v.id = ?`, versionID)
	return row.toTemplateVersion(), err
}

// ListTemplateVersions returns every version of the project's templates, oldest first.
func (q *Queries) ListTemplateVersions(ctx context.Context, projectID model.ID) ([]model.TemplateVersion, error) {
	return q.listTemplateVersions(ctx, `WHERE project_id = ? ORDER BY sequence`, projectID)
}

// ListChangedTemplateVersions returns the versions in changes.
func (q *Queries) ListChangedTemplateVersions(ctx context.Context, changes ChangeRange) ([]model.TemplateVersion, error) {
	return q.listTemplateVersions(ctx, whereChanged, changes.args()...)
}

func (q *Queries) listTemplateVersions(ctx context.Context, condition string, args ...any) ([]model.TemplateVersion, error) {
	var rows []templateVersionRow
	err := q.list(ctx, &rows, `SELECT `+templateVersionColumns+` FROM template_versions v `+condition, args...)
	versions := make([]model.TemplateVersion, len(rows))
	for index, row := range rows {
		versions[index] = row.toTemplateVersion().TemplateVersion
	}
	return versions, err
}

// InsertTemplateVersion stores a version and advances the change feed.
func (tx *Tx) InsertTemplateVersion(ctx context.Context, projectID model.ID, version model.TemplateVersion) error {
	sequence, err := tx.NextSequence(ctx, projectID)
	if err != nil {
		return err
	}
	_, err = tx.exec(ctx, `
		INSERT INTO template_versions (id, project_id, template_id, version, fields, published_at, sequence)
		VALUES (?, ?, ?, ?, ?, ?, ?)`,
		version.ID, projectID, version.TemplateID, version.Version, JSON[[]model.Field]{version.Fields},
		version.PublishedAt, sequence)
	return err
}
