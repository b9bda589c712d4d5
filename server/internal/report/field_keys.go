package report

import (
	"cmp"
	"fmt"
	"slices"

	"tramo/server/internal/model"
)

// keyRenames maps the keys of one template version to their replacements.
type keyRenames map[model.FieldKey]model.FieldKey

func (r keyRenames) apply(key model.FieldKey) model.FieldKey { return cmp.Or(r[key], key) }

// separateReusedKeys gives a field its own key when an earlier version used that key with another
// type, unit or catalog, as two publishes of one draft can. Merged by key, meters and centimeters
// would share a column. Versions must be oldest first.
func separateReusedKeys(input Input) Input {
	type keyID struct{ templateID, fieldKey string }
	fieldsByKey := map[keyID][]model.Field{}
	renamesByVersion := map[model.ID]keyRenames{}
	input.Versions, input.Records = slices.Clone(input.Versions), slices.Clone(input.Records)
	for versionIndex, version := range input.Versions {
		renames := keyRenames{}
		for _, field := range version.Fields {
			id := keyID{version.TemplateID, field.Key}
			index := slices.IndexFunc(fieldsByKey[id], func(other model.Field) bool { return hasSameValueType(field, other) })
			if index < 0 {
				index = len(fieldsByKey[id])
				fieldsByKey[id] = append(fieldsByKey[id], field)
			}
			if index > 0 {
				renames[field.Key] = fmt.Sprintf("%s.%d", field.Key, index+1)
			}
		}
		renamesByVersion[version.ID] = renames
		input.Versions[versionIndex].Fields = renames.renameFields(version.Fields)
	}
	for index := range input.Records {
		if record := &input.Records[index]; len(renamesByVersion[record.TemplateVersionID]) > 0 {
			renamesByVersion[record.TemplateVersionID].renameContent(record)
		}
	}
	return input
}

func hasSameValueType(a, b model.Field) bool {
	return a.Type == b.Type && compareOptional(a.Unit, b.Unit) == 0 && compareOptional(a.CatalogID, b.CatalogID) == 0
}

// renameFields leaves conditions as they are, since no renderer reads them.
func (r keyRenames) renameFields(fields []model.Field) []model.Field {
	fields = slices.Clone(fields)
	for index := range fields {
		field := &fields[index]
		field.Key = r.apply(field.Key)
		if field.Formula != nil {
			formula := *field.Formula
			formula.FieldKeys = nil
			for _, key := range field.Formula.FieldKeys {
				formula.FieldKeys = append(formula.FieldKeys, r.apply(key))
			}
			field.Formula = &formula
		}
	}
	return fields
}

func (r keyRenames) renameContent(record *model.Record) {
	values := make(model.FieldValues, len(record.Values))
	for key, value := range record.Values {
		values[r.apply(key)] = value
	}
	record.Values, record.Photos = values, slices.Clone(record.Photos)
	for index, photo := range record.Photos {
		record.Photos[index].FieldKey = r.apply(photo.FieldKey)
	}
}
