// Package pdf renders a report as one or more PDF volumes with a summary, records and photo grids.
package pdf

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"

	"github.com/signintech/gopdf"

	"tramo/server/internal/memory"
	"tramo/server/internal/model"
	"tramo/server/internal/report"
)

// ContentType is the media type of the output.
const ContentType = "application/pdf"

// MaxVolumeBytes is the size above which a report is split.
const MaxVolumeBytes = 100_000_000

// inspectionShare is the part of the progress that preparing the photos stands for.
const inspectionShare = 0.5

// OpenPhotoFunc opens the upright JPEG rendition of a photo or signature; isFullPage selects the
// larger one. It is called concurrently. With imaging.ErrInvalidImage or fs.ErrNotExist, the report
// shows a placeholder.
type OpenPhotoFunc func(ctx context.Context, photoID model.ID, isFullPage bool) (io.ReadSeekCloser, error)

// Options connects Render to its files.
type Options struct {
	OpenPhoto OpenPhotoFunc
	// SaveVolume stores the file that write produces. number starts at 1.
	SaveVolume func(number, volumeCount int, write func(io.Writer) error) error
	// OnProgress receives increasing values up to 1, one call at a time.
	OnProgress     func(progress float64)
	MaxVolumeBytes int64
	// ContractorLogo and ClientLogo are results of imaging.NormalizeLogo, or nil.
	ContractorLogo, ClientLogo []byte
}

// Result describes a rendered report.
type Result struct {
	// MissingPhotoCount is the number of placeholders.
	MissingPhotoCount int
}

// renderer holds what every volume of a report shares.
type renderer struct {
	*typesetter
	document                   *report.Document
	locale                     *report.Locale
	period                     string
	paper                      size
	contractorLogo, clientLogo *imageSource
	photos                     map[model.ID]imageSource
	missingPhotoCount          int
	volumes                    []volume
}

// Render writes the volumes of document in order, holding one in memory at a time.
func Render(ctx context.Context, document *report.Document, options Options) (Result, error) {
	r, err := newRenderer(ctx, document, options)
	if err != nil {
		return Result{}, err
	}
	for index := range r.volumes {
		write := func(output io.Writer) error {
			return memory.WithReservation(ctx, r.volumes[index].memoryBytes, func(ctx context.Context) error {
				return r.writeVolume(ctx, output, index, options.OpenPhoto)
			})
		}
		if err := options.SaveVolume(index+1, len(r.volumes), write); err != nil {
			return Result{}, fmt.Errorf("save volume %d of %d: %w", index+1, len(r.volumes), err)
		}
		options.OnProgress(inspectionShare + (1-inspectionShare)*float64(index+1)/float64(len(r.volumes)))
	}
	return Result{MissingPhotoCount: r.missingPhotoCount}, nil
}

func newRenderer(ctx context.Context, document *report.Document, options Options) (*renderer, error) {
	paper, ok := paperSizes[document.Project.ReportSettings.PaperSize]
	if !ok {
		return nil, fmt.Errorf("unknown paper size %q", document.Project.ReportSettings.PaperSize)
	}
	text, fontErr := newTypesetter()
	contractorLogo, contractorErr := newLogoSource("contractor", options.ContractorLogo)
	clientLogo, clientErr := newLogoSource("client", options.ClientLogo)
	if err := errors.Join(fontErr, contractorErr, clientErr); err != nil {
		return nil, err
	}
	photos, err := inspectPhotos(ctx, document, options.OpenPhoto, func(progress float64) {
		options.OnProgress(progress * inspectionShare)
	})
	if err != nil {
		return nil, err
	}

	r := &renderer{
		typesetter: text, document: document, locale: document.Locale, period: document.FormatPeriod(), paper: paper,
		contractorLogo: contractorLogo, clientLogo: clientLogo, photos: photos,
	}
	for _, record := range document.Records {
		r.missingPhotoCount += len(record.Photos)
	}
	r.missingPhotoCount -= len(photos)
	r.volumes = r.planVolumes(options.MaxVolumeBytes)
	return r, nil
}

func (r *renderer) writeVolume(ctx context.Context, output io.Writer, volumeIndex int, openPhoto OpenPhotoFunc) error {
	project := r.document.Project
	info := gopdf.PdfInfo{
		Title:        report.Join(r.locale.Title, project.Name, r.formatVolume(volumeIndex)),
		Subject:      report.Join(r.locale.Contract+" "+project.ContractNumber, r.period),
		Author:       project.ReportSettings.ContractorName,
		Creator:      "Tramo",
		CreationDate: r.document.GeneratedAt,
	}
	openImage := func(source imageSource) (io.ReadCloser, error) { return source.open(ctx, openPhoto) }
	return newPainter(r.paper, info, openImage).write(ctx, output, r.layOutVolume(volumeIndex))
}

func (r *renderer) layOutVolume(volumeIndex int) []*page {
	header, top := r.layOutHeader()
	// The summary cites page numbers that follow its own pages, so a first pass counts those.
	references := pageReferences{sections: map[model.ID]int{}}
	summary := r.newLayout(top)
	isBreakdownPending := summary.drawSummary(volumeIndex, references)

	body := r.newLayout(top)
	getNextPageNumber := func() int { return len(summary.pages) + len(body.pages) + 1 }
	for _, section := range r.volumes[volumeIndex].sections {
		references.sections[section.Template.ID] = getNextPageNumber()
		body.drawSection(section)
	}
	if isBreakdownPending {
		references.breakdown = getNextPageNumber()
		body.drawBreakdownAnnex()
	}
	summary = r.newLayout(top)
	summary.drawSummary(volumeIndex, references)

	pages := slices.Concat(summary.pages, body.pages)
	for index, content := range pages {
		content.elements = slices.Concat(header.elements, content.elements)
		r.drawFooter(content, volumeIndex, index+1, len(pages))
	}
	return pages
}

// formatVolume returns "Volume 2 of 3", or "" for a report that is not split.
func (r *renderer) formatVolume(volumeIndex int) string {
	if len(r.volumes) == 1 {
		return ""
	}
	return fmt.Sprintf(r.locale.VolumeFormat, volumeIndex+1, len(r.volumes))
}
