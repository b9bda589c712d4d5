package apitest

import (
	"crypto/sha256"
	"encoding/hex"
	"net/http"
	"net/url"

	"tramo/server/internal/model"
)

// Choose returns the value of a list or multi-list field. The server fills in the labels.
func Choose(codes ...string) model.FieldValue {
	choices := make([]model.CatalogChoice, len(codes))
	for index, code := range codes {
		choices[index].Code = code
	}
	return model.FieldValue{Choices: &choices}
}

// NewPhotoInput lists file in the field fieldKey.
func NewPhotoInput(fieldKey string, file []byte) model.PhotoInput {
	hash := sha256.Sum256(file)
	return model.PhotoInput{ID: model.NewID(), FieldKey: fieldKey, Sha256: hex.EncodeToString(hash[:]), Width: 64, Height: 48}
}

// CreateCatalog creates a catalog with the items.
func (c *Client) CreateCatalog(projectID model.ID, name string, items ...model.CatalogItemInput) model.Catalog {
	c.server.t.Helper()
	input := model.CatalogInput{ProjectID: projectID, Name: name, Items: append([]model.CatalogItemInput{}, items...)}
	return Decode[model.CatalogResult](c.Put("/catalogs/"+model.NewID(), input)).Catalog
}

// NewTemplateInput returns a valid template.
func NewTemplateInput(projectID model.ID, name string) model.TemplateInput {
	return model.TemplateInput{ProjectID: projectID, Name: name, PdfLayout: model.PdfLayoutCard, PhotosPerPage: 4}
}

// CreateTemplate creates a template and publishes its first version.
func (c *Client) CreateTemplate(projectID model.ID, name string, fields ...model.Field) model.TemplateVersion {
	c.server.t.Helper()
	template := Decode[model.Template](c.Put("/templates/"+model.NewID(), NewTemplateInput(projectID, name)))
	return c.PublishVersion(template.ID, fields...)
}

// PublishVersion publishes the next version of a template.
func (c *Client) PublishVersion(templateID model.ID, fields ...model.Field) model.TemplateVersion {
	c.server.t.Helper()
	input := model.TemplateVersionInput{TemplateID: templateID, Fields: fields}
	return Decode[model.PublishResult](c.Put("/template-versions/"+model.NewID(), input)).TemplateVersion
}

// NewRecordInput returns the submission of a record that was created now.
func (s *Server) NewRecordInput(projectID, templateVersionID model.ID, values model.FieldValues) model.RecordInput {
	return model.RecordInput{
		ProjectID:         projectID,
		TemplateVersionID: templateVersionID,
		Status:            model.RecordInputStatusSubmitted,
		Values:            values,
		Photos:            []model.PhotoInput{},
		CreatedAt:         s.Clock.Now(),
	}
}

// CreateRecord saves input as a new record.
func (c *Client) CreateRecord(input model.RecordInput) model.Record {
	c.server.t.Helper()
	return Decode[model.RecordResult](c.Put("/records/"+model.NewID(), input)).Record
}

// GetRecord reads the current copy of a record.
func (c *Client) GetRecord(recordID model.ID) model.Record {
	c.server.t.Helper()
	return Decode[model.Record](c.Get("/records/" + recordID))
}

// UploadPhoto sends the file of a photo that the record lists.
func (c *Client) UploadPhoto(recordID, photoID model.ID, file []byte) Response {
	c.server.t.Helper()
	return c.Upload(http.MethodPost, "/records/"+recordID+"/photos?photoId="+photoID, file, nil)
}

// Approve approves a submitted record.
func (c *Client) Approve(record model.Record) model.Record {
	c.server.t.Helper()
	input := model.ReviewInput{Decision: model.ReviewInputDecisionApprove, UpdatedAt: record.UpdatedAt}
	return Decode[model.Record](c.Post("/records/"+record.ID+"/review", input))
}

// Return returns a submitted record to its author.
func (c *Client) Return(record model.Record, comment string) model.Record {
	c.server.t.Helper()
	input := model.ReviewInput{Decision: model.ReviewInputDecisionReturn, Comment: &comment, UpdatedAt: record.UpdatedAt}
	return Decode[model.Record](c.Post("/records/"+record.ID+"/review", input))
}

// Exclude excludes a record from queries and deliverables.
func (c *Client) Exclude(recordID model.ID, reason string) model.Record {
	c.server.t.Helper()
	return Decode[model.Record](c.Put("/records/"+recordID+"/exclusion", model.ExclusionInput{Excluded: true, Reason: &reason}))
}

// GetChanges requests one page of the change feed. An empty cursor starts a snapshot.
func (c *Client) GetChanges(projectID model.ID, cursor string) Response {
	c.server.t.Helper()
	path := "/projects/" + projectID + "/changes"
	if cursor != "" {
		path += "?since=" + url.QueryEscape(cursor)
	}
	return c.Get(path)
}

// Pull reads the change feed to its end, and returns the last page with the entities of all pages.
func (c *Client) Pull(projectID model.ID, cursor string) model.ChangePage {
	c.server.t.Helper()
	all := Decode[model.ChangePage](c.GetChanges(projectID, cursor))
	for all.HasMore {
		page := Decode[model.ChangePage](c.GetChanges(projectID, all.Cursor))
		all.Cursor, all.HasMore, all.HasOlderRecords = page.Cursor, page.HasMore, page.HasOlderRecords
		if page.Project != nil {
			all.Project = page.Project
		}
		all.Memberships = append(all.Memberships, page.Memberships...)
		all.Catalogs = append(all.Catalogs, page.Catalogs...)
		all.CatalogItems = append(all.CatalogItems, page.CatalogItems...)
		all.Templates = append(all.Templates, page.Templates...)
		all.TemplateVersions = append(all.TemplateVersions, page.TemplateVersions...)
		all.Records = append(all.Records, page.Records...)
		all.SavedQueries = append(all.SavedQueries, page.SavedQueries...)
		all.DeliverableJobs = append(all.DeliverableJobs, page.DeliverableJobs...)
		all.Tombstones = append(all.Tombstones, page.Tombstones...)
	}
	return all
}
