package service

import (
	"bytes"
	"context"
	"errors"
	"io/fs"
	"time"

	"tramo/server/internal/auth"
	"tramo/server/internal/imaging"
	"tramo/server/internal/model"
	"tramo/server/internal/report"
	"tramo/server/internal/store"
)

// CreateFileLink returns the URL that opens a file of a deliverable without an account.
func (s *Service) CreateFileLink(ctx context.Context, actor model.Actor, key string) (model.ShareLink, error) {
	job, _, err := s.getVolumeAs(ctx, actor, key)
	if err != nil {
		return model.ShareLink{}, err
	}
	if err := rejectRevokedLink(job); err != nil {
		return model.ShareLink{}, err
	}
	return model.ShareLink{URL: s.buildShareURL(job.ID) + "/files/" + key, ExpiresAt: job.LinkExpiresAt}, nil
}

// ExtendDeliverableLink moves the expiry to a year from now, which also revives an expired link.
func (s *Service) ExtendDeliverableLink(ctx context.Context, actor model.Actor, deliverableID model.ID) (model.DeliverableJob, error) {
	return s.changeDeliverable(ctx, actor, deliverableID, func(_ *store.Tx, job *store.Deliverable) error {
		job.LinkExpiresAt = getLinkExpiry(s.now())
		return rejectRevokedLink(*job)
	})
}

// RevokeDeliverableLink ends the links permanently. Members can still download the files.
func (s *Service) RevokeDeliverableLink(ctx context.Context, actor model.Actor, deliverableID model.ID) (model.DeliverableJob, error) {
	return s.changeDeliverable(ctx, actor, deliverableID, func(_ *store.Tx, job *store.Deliverable) error {
		revokeLink(job, s.now())
		return nil
	})
}

// OpenSharedFile opens a file of the deliverable of token. A rejection is a *model.LinkError.
func (s *Service) OpenSharedFile(ctx context.Context, token, key string) (File, error) {
	job, project, err := s.resolveShareToken(ctx, token)
	if err != nil {
		return File{}, err
	}
	number, ok := findVolumeNumber(job, key)
	if !ok {
		return File{}, &model.LinkError{State: model.LinkUnknown, Language: project.ReportSettings.Language}
	}
	file, err := s.openVolume(job, number)
	return file, convertMissingTarget(err, project)
}

// OpenSharedPhoto returns a photo of the deliverable of token, with its watermark and without EXIF
// data. A rejection is a *model.LinkError.
func (s *Service) OpenSharedPhoto(ctx context.Context, token string, photoID model.ID) (File, error) {
	job, project, err := s.resolveShareToken(ctx, token)
	if err != nil {
		return File{}, err
	}
	content, err := s.drawSharedPhoto(ctx, job, project, photoID)
	file := File{Content: memoryFile{bytes.NewReader(content)}, ContentType: "image/jpeg", Name: photoID + ".jpg"}
	return file, convertMissingTarget(err, project)
}

func (s *Service) drawSharedPhoto(ctx context.Context, job store.Deliverable, project model.Project, photoID model.ID) ([]byte, error) {
	photo, recordLabel, err := s.store.GetDeliverablePhoto(ctx, job.ID, photoID)
	if err != nil {
		return nil, err
	}
	locale, err := report.NewLocale(project)
	if err != nil {
		return nil, err
	}
	original, err := s.openPhoto(ctx, project.ID, photoID, originalRendition)
	if err != nil {
		return nil, err
	}
	defer original.Close()

	lines := []string{report.Join(project.ContractNumber, recordLabel)}
	if !photo.IsSignature {
		capture := model.Photo{TakenAt: photo.TakenAt, Lat: photo.Lat, Lng: photo.Lng, HasClockError: photo.HasClockError}
		lines = append(lines, report.Join(locale.FormatCaptureTime(capture), locale.FormatCapturePosition(capture)))
	}
	return imaging.DrawWatermark(ctx, original, lines)
}

type memoryFile struct{ *bytes.Reader }

func (memoryFile) Close() error { return nil }

func convertMissingTarget(err error, project model.Project) error {
	if errors.Is(err, store.ErrNotFound) || errors.Is(err, fs.ErrNotExist) || errors.Is(err, imaging.ErrInvalidImage) {
		return &model.LinkError{State: model.LinkUnknown, Language: project.ReportSettings.Language}
	}
	return err
}

func (s *Service) resolveShareToken(ctx context.Context, token string) (store.Deliverable, model.Project, error) {
	deliverableID, ok := auth.ParseShareToken(s.config.LinkSecret, token)
	if !ok {
		return store.Deliverable{}, model.Project{}, &model.LinkError{State: model.LinkUnknown}
	}
	job, err := s.store.GetDeliverable(ctx, deliverableID)
	if err != nil {
		return job, model.Project{}, convertMissingTarget(err, model.Project{})
	}
	project, err := s.store.GetProject(ctx, job.ProjectID)
	switch {
	case err != nil:
	case job.LinkRevokedAt != nil:
		err = &model.LinkError{State: model.LinkRevoked, Language: project.ReportSettings.Language}
	case !s.now().Before(job.LinkExpiresAt):
		err = &model.LinkError{State: model.LinkExpired, Language: project.ReportSettings.Language}
	}
	return job, project.Project, err
}

func (s *Service) buildShareURL(deliverableID model.ID) string {
	return s.config.PublicURL + "/shared/" + auth.SignShareToken(s.config.LinkSecret, deliverableID)
}

func revokeLink(job *store.Deliverable, now time.Time) {
	if job.LinkRevokedAt == nil {
		job.LinkRevokedAt = &now
	}
}

func rejectRevokedLink(job store.Deliverable) error {
	if job.LinkRevokedAt != nil {
		return model.NewError(model.ProblemCodeLinkRevoked, "the links of deliverable %s were revoked", job.ID)
	}
	return nil
}
