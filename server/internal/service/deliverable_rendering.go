package service

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"

	"golang.org/x/sync/errgroup"

	"tramo/server/internal/model"
	"tramo/server/internal/report"
	"tramo/server/internal/report/kml"
	"tramo/server/internal/report/pdf"
	"tramo/server/internal/report/xlsx"
	"tramo/server/internal/store"
)

// renderResult is what an attempt publishes.
type renderResult struct {
	files   []model.DeliverableFile
	notes   []model.DeliverableNote
	records []store.DeliverableRecord
}

func (s *Service) renderDeliverable(ctx context.Context, job store.Deliverable, onProgress func(float64)) (renderResult, error) {
	document, err := s.loadJobDocument(ctx, job)
	if err != nil {
		return renderResult{}, err
	}
	var result renderResult
	// A volume is flushed to disk while the next one is painted.
	var commits errgroup.Group
	saveVolume := func(number, volumeCount int, write func(io.Writer) error) error {
		file, err := s.saveVolume(job, number, write, &commits)
		file.Name = buildVolumeName(job, document.Locale, number, volumeCount)
		result.files = append(result.files, file)
		return err
	}

	counts := report.Count(document.Sections...)
	skippedCount := 0
	switch job.Format {
	case model.DeliverableFormatPdf:
		counts.MissingPhotos, err = s.renderPDF(ctx, document, pdf.Options{SaveVolume: saveVolume, OnProgress: onProgress})
	case model.DeliverableFormatXlsx:
		err = saveVolume(1, 1, func(output io.Writer) error { return xlsx.Render(ctx, output, document) })
	case model.DeliverableFormatKml:
		skippedCount = counts.WithoutCoordinates
		err = saveVolume(1, 1, func(output io.Writer) error { return kml.Render(output, document) })
	}

	result.notes = slices.DeleteFunc([]model.DeliverableNote{
		{Code: model.DeliverableNoteCodeRecordsWithoutCoordinates, Count: skippedCount},
		{Code: model.DeliverableNoteCodeMissingPhotos, Count: counts.MissingPhotos},
		{Code: model.DeliverableNoteCodeRecordsDeleted, Count: job.RecordCount - counts.Records},
	}, func(note model.DeliverableNote) bool { return note.Count == 0 })
	result.records = listDeliverableRecords(job, document)
	return result, errors.Join(err, commits.Wait())
}

// renderPDF completes options with the images of the project, and returns the number of placeholders.
func (s *Service) renderPDF(ctx context.Context, document *report.Document, options pdf.Options) (int, error) {
	project := document.Project
	var err error
	if options.ContractorLogo, err = s.readLogo(project.ContractorLogoKey); err != nil {
		return 0, err
	}
	if options.ClientLogo, err = s.readLogo(project.ClientLogoKey); err != nil {
		return 0, err
	}
	options.MaxVolumeBytes = pdf.MaxVolumeBytes
	options.OpenPhoto = func(ctx context.Context, photoID model.ID, isFullPage bool) (io.ReadSeekCloser, error) {
		if isFullPage {
			return s.openPhoto(ctx, project.ID, photoID, fullPageRendition)
		}
		return s.openPhoto(ctx, project.ID, photoID, printRendition)
	}
	result, err := pdf.Render(ctx, document, options)
	return result.MissingPhotoCount, err
}

func (s *Service) saveVolume(job store.Deliverable, number int, write func(io.Writer) error, commits *errgroup.Group) (model.DeliverableFile, error) {
	saved := model.DeliverableFile{Key: fmt.Sprintf("%s%s-%d", deliverableKeyPrefix, job.ID, number)}
	file, err := s.files.CreateTemporary()
	if err != nil {
		return saved, err
	}
	if err = write(file); err == nil {
		saved.SizeBytes, err = file.Seek(0, io.SeekCurrent)
	}
	if err != nil {
		file.Discard()
		return saved, err
	}
	commits.Go(func() error {
		defer file.Discard()
		return file.Commit(getVolumeFileName(job, number))
	})
	return saved, nil
}

// buildVolumeName pads the number, so that a file manager lists the volumes in order.
func buildVolumeName(job store.Deliverable, locale *report.Locale, number, volumeCount int) string {
	if volumeCount == 1 {
		return fmt.Sprintf("%s.%s", job.Name, job.Format)
	}
	return fmt.Sprintf("%s_%s-%02d.%s", job.Name, locale.Volume, number, job.Format)
}

// listDeliverableRecords lists the photos that the files link to.
func listDeliverableRecords(job store.Deliverable, document *report.Document) []store.DeliverableRecord {
	var records []store.DeliverableRecord
	for _, section := range document.Sections {
		for _, record := range section.Records {
			entry := store.DeliverableRecord{
				DeliverableID: job.ID,
				RecordID:      record.ID,
				AuthorID:      record.AuthorID,
				Label:         report.Join(document.Locale.FormatRecordNumber(record.Record), report.FormatKilometers(record.Record)),
			}
			isSkipped := job.Format == model.DeliverableFormatKml && !record.HasCoordinates()
			for _, photo := range record.Photos {
				if photo.RemoteKey != nil && !isSkipped {
					entry.Photos.V = append(entry.Photos.V, store.DeliverablePhoto{
						ID: photo.ID, TakenAt: photo.TakenAt, Lat: photo.Lat, Lng: photo.Lng, HasClockError: photo.HasClockError,
						IsSignature: section.GetField(photo.FieldKey).Type == model.FieldTypeSignature,
					})
				}
			}
			records = append(records, entry)
		}
	}
	return records
}
