package store

import (
	"encoding/binary"
	"errors"
	"math"

	"tramo/server/internal/model"
)

// The column record_facts.aggregated_values holds the numbers and choices of a record in this format,
// because decoding JSON would take most of the time of an aggregate query:
//
//	value  = string(fieldKey) uint16(choiceCount) (float64 if choiceCount is 0, else choice...)
//	choice = string(code) string(label)
//	string = uint16(byteCount) bytes

var errTruncatedValues = errors.New("aggregated_values is truncated")

func encodeAggregatedValues(values model.FieldValues) []byte {
	encoded := []byte{}
	appendCount := func(count int) { encoded = binary.BigEndian.AppendUint16(encoded, uint16(count)) }
	appendString := func(text string) {
		appendCount(len(text))
		encoded = append(encoded, text...)
	}
	for fieldKey, value := range values {
		switch {
		case value.Number != nil:
			appendString(fieldKey)
			appendCount(0)
			encoded = binary.BigEndian.AppendUint64(encoded, math.Float64bits(*value.Number))
		case value.Choices != nil && len(*value.Choices) > 0:
			appendString(fieldKey)
			appendCount(len(*value.Choices))
			for _, choice := range *value.Choices {
				appendString(choice.Code)
				appendString(choice.Label)
			}
		}
	}
	return encoded
}

// decodeAggregatedValues replaces the content of values.
func decodeAggregatedValues(encoded string, values model.FieldValues) error {
	clear(values)
	reader := valueReader{remaining: encoded}
	for reader.remaining != "" {
		fieldKey := reader.readString()
		choices := make([]model.CatalogChoice, reader.readUint(2))
		for index := range choices {
			choices[index] = model.CatalogChoice{Code: reader.readString(), Label: reader.readString()}
		}
		if len(choices) == 0 {
			values[fieldKey] = model.FieldValue{Number: new(math.Float64frombits(reader.readUint(8)))}
		} else {
			values[fieldKey] = model.FieldValue{Choices: new(choices)}
		}
	}
	return reader.err
}

// valueReader returns zero values after its first error.
type valueReader struct {
	remaining string
	err       error
}

func (r *valueReader) readBytes(byteCount int) string {
	if byteCount > len(r.remaining) {
		r.remaining, r.err = "", errTruncatedValues
		return ""
	}
	content := r.remaining[:byteCount]
	r.remaining = r.remaining[byteCount:]
	return content
}

func (r *valueReader) readUint(byteCount int) uint64 {
	var value uint64
	for _, digit := range []byte(r.readBytes(byteCount)) {
		value = value<<8 | uint64(digit)
	}
	return value
}

func (r *valueReader) readString() string {
	return r.readBytes(int(r.readUint(2)))
}
