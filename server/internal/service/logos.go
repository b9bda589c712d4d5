package service

import (
	"bytes"
	"context"
	"errors"
	"io"
	"io/fs"
	"strings"

	"tramo/server/internal/filestore"
	"tramo/server/internal/imaging"
	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

// A key is logo-<projectId>_<logoId>. A new logo has a new key, so devices can cache by key.
const logoKeyPrefix = "logo-"

// LogoParty is contractor or client.
type LogoParty string

func (party LogoParty) getKeyField(project *model.Project) **string {
	if party == LogoParty(model.UploadLogoParamsPartyClient) {
		return &project.ClientLogoKey
	}
	return &project.ContractorLogoKey
}

// UploadLogo replaces a logo of the project with the JPEG or PNG image in content.
func (s *Service) UploadLogo(ctx context.Context, actor model.Actor, projectID model.ID, party LogoParty, content io.Reader) (model.Project, error) {
	if _, err := requireRole(ctx, s.store.Queries, actor, projectID, model.RoleAdmin); err != nil {
		return model.Project{}, err
	}
	data, err := io.ReadAll(content)
	if err != nil {
		return model.Project{}, err
	}
	logo, err := imaging.NormalizeLogo(ctx, bytes.NewReader(data))
	if err != nil {
		return model.Project{}, convertImageError(err)
	}
	logoID := model.NewID()
	if err := s.files.WriteFile(getLogoFileName(projectID, logoID), logo); err != nil {
		return model.Project{}, err
	}
	return s.setLogoKey(ctx, actor, projectID, party, new(logoKeyPrefix+projectID+"_"+logoID))
}

// DeleteLogo removes a logo of the project.
func (s *Service) DeleteLogo(ctx context.Context, actor model.Actor, projectID model.ID, party LogoParty) (model.Project, error) {
	return s.setLogoKey(ctx, actor, projectID, party, nil)
}

func (s *Service) setLogoKey(ctx context.Context, actor model.Actor, projectID model.ID, party LogoParty, key *string) (model.Project, error) {
	return transactWithResult(ctx, s, func(tx *store.Tx) (model.Project, error) {
		access, err := lockProjectAs(ctx, tx, actor, projectID, model.RoleAdmin)
		if err != nil {
			return model.Project{}, err
		}
		field := party.getKeyField(&access.Project)
		if previousKey := *field; previousKey != nil {
			tx.AfterCommit(func() {
				if err := s.files.Remove(getLogoFileName(parseLogoKey(*previousKey))); err != nil {
					s.logger.Warn("logo file was not removed", "key", *previousKey, "error", err)
				}
			})
		}
		*field = key
		return access.Project, tx.UpdateProject(ctx, access.Project)
	})
}

func (s *Service) openLogo(ctx context.Context, actor model.Actor, key string) (File, error) {
	projectID, logoID := parseLogoKey(key)
	if !model.IsID(projectID) || !model.IsID(logoID) {
		return File{}, store.ErrNotFound
	}
	if _, err := requireRole(ctx, s.store.Queries, actor, projectID, model.RoleAgent); err != nil {
		return File{}, err
	}
	content, err := s.files.Open(getLogoFileName(projectID, logoID))
	if errors.Is(err, fs.ErrNotExist) {
		return File{}, store.ErrNotFound
	}
	return File{Content: content, ContentType: "image/png"}, err
}

// readLogo returns nil when there is no logo, or when it was replaced since key was read.
func (s *Service) readLogo(key *string) ([]byte, error) {
	if key == nil {
		return nil, nil
	}
	file, err := s.files.Open(getLogoFileName(parseLogoKey(*key)))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return io.ReadAll(file)
}

func parseLogoKey(key string) (projectID, logoID model.ID) {
	projectID, logoID, _ = strings.Cut(strings.TrimPrefix(key, logoKeyPrefix), "_")
	return projectID, logoID
}

func getLogoFileName(projectID, logoID model.ID) string {
	return filestore.BuildName(projectID, filestore.KindLogo, logoID, ".png")
}
