package service

import (
	"encoding/json"
	"errors"
)

// keepStoredProperties returns input with the JSON properties named in keptKeys as stored has them, so
// that an edit from an outdated copy does not undo what another user changed since.
func keepStoredProperties[Input any](input Input, stored any, keptKeys []string) (Input, error) {
	if len(keptKeys) == 0 {
		return input, nil
	}
	var properties, storedProperties map[string]json.RawMessage
	if err := errors.Join(convertThroughJSON(input, &properties), convertThroughJSON(stored, &storedProperties)); err != nil {
		return input, err
	}
	for _, key := range keptKeys {
		if value, isStored := storedProperties[key]; isStored {
			properties[key] = value
		} else {
			delete(properties, key)
		}
	}
	var merged Input
	err := convertThroughJSON(properties, &merged)
	return merged, err
}

func convertThroughJSON(source, destination any) error {
	encoded, err := json.Marshal(source)
	if err != nil {
		return err
	}
	return json.Unmarshal(encoded, destination)
}
