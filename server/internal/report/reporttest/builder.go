// Package reporttest builds report documents and parses rendered files for tests.
package reporttest

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/model"
	"tramo/server/internal/report"
)

// PhotoURLPrefix precedes the photo id in every photo link.
const PhotoURLPrefix = "https://tramo.example/shared/token/photos/"

// CreatedAt is the creation time of every record: 09:30 on 2 March 2026 in the project time zone.
var CreatedAt = time.Date(2026, time.March, 2, 15, 30, 0, 0, time.UTC)

// Builder collects the input of a document.
type Builder struct {
	report.Input
	idCount int
}

// NewBuilder returns a builder for an English report on Letter paper in America/Mexico_City.
func NewBuilder() *Builder {
	return &Builder{Input: report.Input{
		Project: model.Project{
			Name:           "Route 15 upkeep",
			ContractNumber: "SCT-2026/015",
			TimeZone:       "America/Mexico_City",
			ReportSettings: model.ReportSettings{Language: model.LanguageEn, PaperSize: model.ReportSettingsPaperSizeLetter},
		},
		GeneratedAt:   CreatedAt.AddDate(0, 1, 0),
		BuildPhotoURL: func(photoID model.ID) string { return PhotoURLPrefix + photoID },
	}}
}

// NewBuilderWithValues returns a builder with one record per value, in a field labeled "Value".
func NewBuilderWithValues(fieldType model.FieldType, values ...model.FieldValue) *Builder {
	builder := NewBuilder()
	version := builder.AddTemplate("Pothole", NewField("Value", fieldType))
	for _, value := range values {
		builder.AddRecord(version, model.FieldValues{"Value": value})
	}
	return builder
}

func (b *Builder) newID() model.ID {
	b.idCount++
	return fmt.Sprintf("00000000-0000-4000-8000-%012d", b.idCount)
}

// NewField returns a field whose key equals its label.
func NewField(label string, fieldType model.FieldType) model.Field {
	return model.Field{Key: label, Label: label, Type: fieldType}
}

// NewChoice returns the value of a list field.
func NewChoice(code, label string) model.FieldValue {
	return model.FieldValue{Choices: &[]model.CatalogChoice{{Code: code, Label: label}}}
}

// AddTemplate adds a photo sheet with four photos per page and returns its first version.
func (b *Builder) AddTemplate(name string, fields ...model.Field) model.TemplateVersion {
	template := model.Template{ID: b.newID(), Name: name, PdfLayout: model.PdfLayoutPhotoSheet, PhotosPerPage: 4}
	b.Templates = append(b.Templates, template)
	return b.AddVersion(model.TemplateVersion{TemplateID: template.ID}, fields...)
}

// SetLayout changes the PDF layout of the template that was added last.
func (b *Builder) SetLayout(layout model.PdfLayout, photosPerPage int) {
	template := &b.Templates[len(b.Templates)-1]
	template.PdfLayout, template.PhotosPerPage = layout, photosPerPage
}

// AddVersion adds the version that follows previous.
func (b *Builder) AddVersion(previous model.TemplateVersion, fields ...model.Field) model.TemplateVersion {
	version := model.TemplateVersion{ID: b.newID(), TemplateID: previous.TemplateID, Version: previous.Version + 1, Fields: fields}
	b.Versions = append(b.Versions, version)
	return version
}

// AddRecord adds an approved record at km 12+345. The result is valid until the next call.
func (b *Builder) AddRecord(version model.TemplateVersion, values model.FieldValues) *model.Record {
	record := model.Record{
		ID:                b.newID(),
		TemplateID:        version.TemplateID,
		TemplateVersionID: version.ID,
		TemplateVersion:   version.Version,
		RecordNumber:      new(len(b.Records) + 1),
		Status:            model.RecordStatusApproved,
		AuthorName:        "Ana Ruiz",
		ReviewerName:      new("Luis Mora"),
		CreatedAt:         CreatedAt,
		ReviewedAt:        new(CreatedAt.Add(time.Hour)),
		Km:                new(12.345),
		Lat:               new(19.43),
		Lng:               new(-99.13),
		Values:            values,
	}
	for _, template := range b.Templates {
		if template.ID == version.TemplateID {
			record.Title = template.Name
		}
	}
	b.Records = append(b.Records, record)
	return &b.Records[len(b.Records)-1]
}

// AddPhotos adds received photos to a field of record.
func (b *Builder) AddPhotos(record *model.Record, fieldKey model.FieldKey, count int) {
	for range count {
		id := b.newID()
		record.Photos = append(record.Photos, model.Photo{
			ID: id, FieldKey: fieldKey, RemoteKey: new("photo-" + id), TakenAt: new(CreatedAt), Lat: new(19.43), Lng: new(-99.13),
		})
	}
}

// Build returns the document.
func (b *Builder) Build(t require.TestingT) *report.Document {
	document, err := report.NewDocument(b.Input)
	require.NoError(t, err)
	return document
}

// NewLargeDocument returns recordCount pothole records with photoCount photos each.
func NewLargeDocument(t testing.TB, recordCount, photoCount int) *report.Document {
	builder := NewBuilder()
	depth := NewField("Depth", model.FieldTypeNumber)
	depth.Unit = new("cm")
	version := builder.AddTemplate("Pothole",
		NewField("Severity", model.FieldTypeList), depth, NewField("Notes", model.FieldTypeText), NewField("Photos", model.FieldTypePhoto))
	for index := range recordCount {
		record := builder.AddRecord(version, model.FieldValues{
			"Severity": NewChoice("H", "High"),
			"Depth":    {Number: new(float64(index%90) / 4)},
			"Notes":    {Text: new(fmt.Sprintf("Cut, cleaned and patched with hot mix on visit %d.", index))},
		})
		record.Km = new(float64(index) / 20)
		builder.AddPhotos(record, "Photos", photoCount)
	}
	return builder.Build(t)
}
