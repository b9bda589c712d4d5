package pdf

import (
	"strings"

	"tramo/server/internal/memory"
	"tramo/server/internal/model"
	"tramo/server/internal/report"
)

// Upper bounds of what a file holds besides image data, in bytes.
const (
	// volumeOverheadBytes covers the fonts and the summary.
	volumeOverheadBytes = 500_000
	recordOverheadBytes = 4_000
	photoOverheadBytes  = 2_000
	valueOverheadBytes  = 200
	// bytesPerCharacter is the size of a glyph index in hexadecimal, before compression.
	bytesPerCharacter = 4
)

// What gopdf and the display lists hold until a file is written.
const (
	imageCopyCount = 2
	// memoryBytesPerCharacter includes the lines that wrapping adds; memoryBytesPerLine is for the others.
	memoryBytesPerCharacter = 16
	memoryBytesPerLine      = 1000
)

// cost estimates the size of a file, and the memory that painting it takes.
type cost struct{ sizeBytes, memoryBytes int64 }

func (c cost) add(other cost) cost {
	return cost{c.sizeBytes + other.sizeBytes, c.memoryBytes + other.memoryBytes}
}

// volume is one PDF file. Its sections hold only the records of that file.
type volume struct {
	sections []report.Section
	cost
}

// planVolumes splits the document between records so that no file exceeds maxBytes, and none
// exceeds the memory budget, which long text reaches first.
func (r *renderer) planVolumes(maxBytes int64) []volume {
	emptyVolume := volume{cost: cost{sizeBytes: volumeOverheadBytes}}
	for _, logo := range []*imageSource{r.contractorLogo, r.clientLogo} {
		if logo != nil {
			emptyVolume.sizeBytes += logo.sizeBytes
		}
	}

	volumes := []volume{emptyVolume}
	for _, section := range r.document.Sections {
		for _, record := range section.Records {
			recordCost, last := r.estimateRecordCost(record), volumes[len(volumes)-1]
			total := last.add(recordCost)
			if len(last.sections) > 0 && (total.sizeBytes > maxBytes || total.memoryBytes > memory.BudgetBytes) {
				volumes = append(volumes, emptyVolume)
			}
			volumes[len(volumes)-1].addRecord(section, record, recordCost)
		}
	}
	return volumes
}

func (v *volume) addRecord(section report.Section, record report.Record, recordCost cost) {
	if !v.hasTemplate(section.Template.ID) {
		v.sections = append(v.sections, report.Section{Template: section.Template, Fields: section.Fields})
	}
	last := &v.sections[len(v.sections)-1]
	last.Records = append(last.Records, record)
	v.cost = v.add(recordCost)
}

func (v *volume) hasTemplate(id model.ID) bool {
	for _, section := range v.sections {
		if section.Template.ID == id {
			return true
		}
	}
	return false
}

func (r *renderer) estimateRecordCost(record report.Record) cost {
	total := cost{sizeBytes: recordOverheadBytes}
	for _, photo := range record.Photos {
		total.sizeBytes += photoOverheadBytes + r.photos[photo.ID].sizeBytes
	}
	total.memoryBytes = imageCopyCount * total.sizeBytes
	for _, entry := range r.locale.ListDetails(record) {
		characterCount, lineCount := len(entry.Label)+len(entry.Value), 2+strings.Count(entry.Value, "\n")
		total.sizeBytes += int64(valueOverheadBytes + bytesPerCharacter*characterCount)
		total.memoryBytes += int64(memoryBytesPerCharacter*characterCount + memoryBytesPerLine*lineCount)
	}
	return total
}
