package pdf

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"io"
	"io/fs"
	"runtime"
	"sync"

	"golang.org/x/sync/errgroup"

	"tramo/server/internal/imaging"
	"tramo/server/internal/model"
	"tramo/server/internal/report"
)

// imageSource is a photo, signature or logo that can be embedded.
type imageSource struct {
	// key is the photo id, or the name of a logo.
	key        string
	isFullPage bool
	// data holds a logo. Photos are read only when their page is painted.
	data      []byte
	pixels    size
	sizeBytes int64
}

func newLogoSource(key string, data []byte) (*imageSource, error) {
	if data == nil {
		return nil, nil
	}
	source := &imageSource{key: key, data: data, sizeBytes: int64(len(data))}
	return source, source.readPixelSize(bytes.NewReader(data))
}

func (s *imageSource) readPixelSize(content io.Reader) error {
	config, _, err := image.DecodeConfig(content)
	if err != nil {
		return fmt.Errorf("read the header of image %s: %w", s.key, err)
	}
	s.pixels = size{float64(config.Width), float64(config.Height)}
	return nil
}

// inspectPhotos returns the size of every rendition by photo id, creating the missing ones in
// parallel. A photo whose file is damaged or lost has no entry.
func inspectPhotos(ctx context.Context, document *report.Document, open OpenPhotoFunc, onProgress func(float64)) (map[model.ID]imageSource, error) {
	pending := listReceivedPhotos(document)
	sources := make(map[model.ID]imageSource, len(pending))
	var mutex sync.Mutex

	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for _, source := range pending {
		group.Go(func() error {
			if err := ctx.Err(); err != nil {
				return err
			}
			err := source.inspect(ctx, open)
			if errors.Is(err, imaging.ErrInvalidImage) || errors.Is(err, fs.ErrNotExist) {
				return nil
			}
			if err != nil {
				return fmt.Errorf("inspect photo %s: %w", source.key, err)
			}
			mutex.Lock()
			defer mutex.Unlock()
			sources[source.key] = source
			onProgress(float64(len(sources)) / float64(len(pending)))
			return nil
		})
	}
	return sources, group.Wait()
}

func listReceivedPhotos(document *report.Document) []imageSource {
	var sources []imageSource
	for _, section := range document.Sections {
		for _, record := range section.Records {
			for _, photo := range record.Photos {
				if photo.RemoteKey != nil {
					isSignature := section.GetField(photo.FieldKey).Type == model.FieldTypeSignature
					sources = append(sources, imageSource{key: photo.ID, isFullPage: section.Template.PhotosPerPage == 1 && !isSignature})
				}
			}
		}
	}
	return sources
}

func (s *imageSource) inspect(ctx context.Context, open OpenPhotoFunc) error {
	file, err := open(ctx, s.key, s.isFullPage)
	if err != nil {
		return err
	}
	defer func() { _ = file.Close() }()
	if err := s.readPixelSize(file); err != nil {
		return err
	}
	s.sizeBytes, err = file.Seek(0, io.SeekEnd)
	return err
}

func (s imageSource) open(ctx context.Context, open OpenPhotoFunc) (io.ReadCloser, error) {
	if s.data != nil {
		return io.NopCloser(bytes.NewReader(s.data)), nil
	}
	return open(ctx, s.key, s.isFullPage)
}
