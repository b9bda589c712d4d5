package pdf

import (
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

// volume is one PDF file. Its sections hold only the records of that file.
type volume struct {
	sections  []report.Section
	sizeBytes int64
}

// planVolumes splits the document between records so that no file exceeds maxBytes.
func (r *renderer) planVolumes(maxBytes int64) []volume {
	emptyVolume := volume{sizeBytes: volumeOverheadBytes}
	for _, logo := range []*imageSource{r.contractorLogo, r.clientLogo} {
		if logo != nil {
			emptyVolume.sizeBytes += logo.sizeBytes
		}
	}

	volumes := []volume{emptyVolume}
	for _, section := range r.document.Sections {
		for _, record := range section.Records {
			recordBytes := r.estimateRecordBytes(record)
			if last := volumes[len(volumes)-1]; len(last.sections) > 0 && last.sizeBytes+recordBytes > maxBytes {
				volumes = append(volumes, emptyVolume)
			}
			volumes[len(volumes)-1].addRecord(section, record, recordBytes)
		}
	}
	return volumes
}

func (v *volume) addRecord(section report.Section, record report.Record, sizeBytes int64) {
	if !v.hasTemplate(section.Template.ID) {
		v.sections = append(v.sections, report.Section{Template: section.Template, Fields: section.Fields})
	}
	last := &v.sections[len(v.sections)-1]
	last.Records = append(last.Records, record)
	v.sizeBytes += sizeBytes
}

func (v *volume) hasTemplate(id model.ID) bool {
	for _, section := range v.sections {
		if section.Template.ID == id {
			return true
		}
	}
	return false
}

func (r *renderer) estimateRecordBytes(record report.Record) int64 {
	total := int64(recordOverheadBytes)
	for _, photo := range record.Photos {
		total += photoOverheadBytes + r.photos[photo.ID].sizeBytes
	}
	for _, entry := range r.locale.ListDetails(record) {
		total += int64(valueOverheadBytes + bytesPerCharacter*(len(entry.Label)+len(entry.Value)))
	}
	return total
}
