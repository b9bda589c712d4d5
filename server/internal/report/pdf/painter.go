package pdf

import (
	"bufio"
	"compress/zlib"
	"context"
	"fmt"
	"io"

	"github.com/signintech/gopdf"
)

const cornerPointCount = 4

// painter turns display lists into one PDF file.
type painter struct {
	pdf         gopdf.GoPdf
	openImage   func(imageSource) (io.ReadCloser, error)
	loadedFonts [fontCount]bool
	bookmarks   gopdf.OutlineNodes
}

func newPainter(paper size, info gopdf.PdfInfo, openImage func(imageSource) (io.ReadCloser, error)) *painter {
	result := &painter{openImage: openImage}
	result.pdf.Start(gopdf.Config{PageSize: gopdf.Rect{W: paper.width, H: paper.height}})
	result.pdf.SetCompressLevel(zlib.BestSpeed)
	result.pdf.SetInfo(info)
	return result
}

func (p *painter) write(ctx context.Context, output io.Writer, pages []*page) error {
	for index, content := range pages {
		if err := ctx.Err(); err != nil {
			return err
		}
		p.pdf.AddPage()
		for _, item := range content.elements {
			if err := item.paint(p); err != nil {
				return fmt.Errorf("paint page %d: %w", index+1, err)
			}
		}
	}
	p.linkBookmarks()

	// gopdf drops write errors; bufio.Writer keeps the first one for Flush.
	buffered := bufio.NewWriterSize(output, 1<<20)
	if _, err := p.pdf.WriteTo(buffered); err != nil {
		return fmt.Errorf("write PDF: %w", err)
	}
	return buffered.Flush()
}

func (p *painter) linkBookmarks() {
	p.bookmarks.Parse()
	// Parse leaves the previous sibling of a top-level bookmark at the last one that was added.
	for index := 1; index < len(p.bookmarks); index++ {
		p.bookmarks[index].Obj.SetPrev(p.bookmarks[index-1].Obj.GetIndex())
	}
}

func (e textElement) paint(p *painter) error {
	file := fontFiles[e.style.font]
	if !p.loadedFonts[e.style.font] {
		if err := p.pdf.AddTTFFontData(file.family, file.data); err != nil {
			return fmt.Errorf("embed font %s: %w", file.family, err)
		}
		p.loadedFonts[e.style.font] = true
	}
	if err := p.pdf.SetFont(file.family, "", e.style.size); err != nil {
		return err
	}
	p.pdf.SetTextColor(e.style.color.red, e.style.color.green, e.style.color.blue)
	p.pdf.SetXY(e.x, e.baseline)
	return p.pdf.Text(e.text)
}

func (e shapeElement) paint(p *painter) error {
	style := "F"
	if e.lineWidth > 0 {
		style = "D"
		p.pdf.SetLineWidth(e.lineWidth)
		p.pdf.SetStrokeColor(e.color.red, e.color.green, e.color.blue)
	} else {
		p.pdf.SetFillColor(e.color.red, e.color.green, e.color.blue)
	}
	if e.radius == 0 {
		p.pdf.RectFromUpperLeftWithStyle(e.x, e.y, e.width, e.height, style)
		return nil
	}
	return p.pdf.Rectangle(e.x, e.y, e.right(), e.bottom(), style, e.radius, cornerPointCount)
}

// imageHolder identifies an image by its key, which saves gopdf from hashing and copying it.
type imageHolder struct {
	io.Reader
	key string
}

func (h imageHolder) ID() string { return h.key }

func (e imageElement) paint(p *painter) error {
	file, err := p.openImage(e.source)
	if err != nil {
		return fmt.Errorf("open image %s: %w", e.source.key, err)
	}
	defer func() { _ = file.Close() }()
	return p.pdf.ImageByHolder(imageHolder{file, e.source.key}, e.x, e.y, &gopdf.Rect{W: e.width, H: e.height})
}

func (e linkElement) paint(p *painter) error {
	if e.url != "" {
		p.pdf.AddExternalLink(e.url, e.x, e.y, e.width, e.height)
	} else {
		p.pdf.AddInternalLink(e.templateID, e.x, e.y, e.width, e.height)
	}
	return nil
}

func (e bookmarkElement) paint(p *painter) error {
	p.pdf.SetY(e.y)
	node := &gopdf.OutlineNode{Obj: p.pdf.AddOutlineWithPosition(e.title)}
	if e.isNested {
		parent := p.bookmarks[len(p.bookmarks)-1]
		parent.Children = append(parent.Children, node)
		return nil
	}
	p.pdf.SetAnchor(e.templateID)
	p.bookmarks = append(p.bookmarks, node)
	return nil
}
