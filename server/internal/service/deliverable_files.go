package service

import (
	"context"
	"fmt"
	"strings"

	"tramo/server/internal/filestore"
	"tramo/server/internal/model"
	"tramo/server/internal/report/kml"
	"tramo/server/internal/report/pdf"
	"tramo/server/internal/report/xlsx"
	"tramo/server/internal/store"
)

const deliverableKeyPrefix = "deliverable-"

var contentTypesByFormat = map[model.DeliverableFormat]string{
	model.DeliverableFormatPdf:  pdf.ContentType,
	model.DeliverableFormatXlsx: xlsx.ContentType,
	model.DeliverableFormatKml:  kml.ContentType,
}

// openDeliverableFile opens a file for a supervisor or administrator, whatever the state of its link.
func (s *Service) openDeliverableFile(ctx context.Context, actor model.Actor, key string) (File, error) {
	job, number, err := s.getVolumeAs(ctx, actor, key)
	if err != nil {
		return File{}, err
	}
	return s.openVolume(job, number)
}

// getVolumeAs resolves a key of the form deliverable-<id>-<number>.
func (s *Service) getVolumeAs(ctx context.Context, actor model.Actor, key string) (store.Deliverable, int, error) {
	deliverableID := strings.TrimPrefix(key[:max(0, strings.LastIndex(key, "-"))], deliverableKeyPrefix)
	if !model.IsID(deliverableID) {
		return store.Deliverable{}, 0, store.ErrNotFound
	}
	job, err := getDeliverableAs(ctx, s.store.Queries, actor, deliverableID)
	if err != nil {
		return job, 0, err
	}
	number, ok := findVolumeNumber(job, key)
	if !ok {
		return job, 0, store.ErrNotFound
	}
	return job, number, nil
}

func findVolumeNumber(job store.Deliverable, key string) (int, bool) {
	for index, file := range job.Files {
		if file.Key == key {
			return index + 1, true
		}
	}
	return 0, false
}

func (s *Service) openVolume(job store.Deliverable, number int) (File, error) {
	content, err := s.files.Open(getVolumeFileName(job, number))
	if err != nil {
		return File{}, fmt.Errorf("open volume %d of deliverable %s: %w", number, job.ID, err)
	}
	return File{Content: content, ContentType: contentTypesByFormat[job.Format], Name: job.Files[number-1].Name}, nil
}

func getVolumeFileName(job store.Deliverable, number int) string {
	return getDeliverableFileName(job, fmt.Sprintf("%s%d.%s", getAttemptPrefix(job), number, job.Format))
}

// getAttemptPrefix starts the suffix of every file of the current attempt of job.
func getAttemptPrefix(job store.Deliverable) string { return "-" + *job.AttemptID + "-" }

func getDeliverableFileName(job store.Deliverable, suffix string) string {
	return filestore.BuildName(job.ProjectID, filestore.KindDeliverable, job.ID, suffix)
}

// removeDeliverableFiles removes the files of job whose suffix starts with prefix.
func (s *Service) removeDeliverableFiles(job store.Deliverable, prefix string) {
	if err := s.files.RemoveByPrefix(getDeliverableFileName(job, prefix)); err != nil {
		s.logger.Warn("deliverable files were not removed", "deliverableId", job.ID, "error", err)
	}
}
