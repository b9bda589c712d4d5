package alignment

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"

	"tramo/server/internal/model"
)

// geoJSONObject is any GeoJSON object: a collection, a feature or a geometry.
type geoJSONObject struct {
	Type        string           `json:"type"`
	Features    []*geoJSONObject `json:"features"`
	Geometries  []*geoJSONObject `json:"geometries"`
	Geometry    *geoJSONObject   `json:"geometry"`
	Properties  map[string]any   `json:"properties"`
	Coordinates json.RawMessage  `json:"coordinates"`
}

// geoJSONPosition is longitude and latitude. Decoding drops an altitude.
type geoJSONPosition [2]*float64

func parseGeoJSON(text []byte, content *fileContent) error {
	var root geoJSONObject
	if err := json.Unmarshal(text, &root); err != nil {
		return newFormatError(err)
	}
	if root.Type == "" {
		return newFormatError(errNoDocument)
	}
	return root.collect(attributes{}, content)
}

func (o *geoJSONObject) collect(feature attributes, content *fileContent) error {
	if o == nil {
		return nil
	}
	var err error
	var parts [][]geoJSONPosition
	switch o.Type {
	case "Point":
		parts = [][]geoJSONPosition{{{}}}
		err = json.Unmarshal(o.Coordinates, &parts[0][0])
	case "LineString":
		parts = [][]geoJSONPosition{nil}
		err = json.Unmarshal(o.Coordinates, &parts[0])
	case "MultiLineString":
		err = json.Unmarshal(o.Coordinates, &parts)
	default:
		return o.collectChildren(feature, content)
	}
	if err != nil {
		return newError(model.AlignmentErrorCodeInvalidCoordinates, "%s coordinates: %.200v", o.Type, err)
	}

	for _, positions := range parts {
		points := make([]point, len(positions))
		for index, position := range positions {
			if position[0] == nil || position[1] == nil {
				return newError(model.AlignmentErrorCodeInvalidCoordinates, "%s position %d lacks a coordinate", o.Type, index)
			}
			points[index] = point{lat: *position[1], lng: *position[0]}
		}
		if o.Type == "Point" {
			err = content.addMarker(feature, points[0])
		} else {
			err = content.addLine(feature.name, points)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func (o *geoJSONObject) collectChildren(feature attributes, content *fileContent) error {
	if o.Geometry != nil {
		var properties []property
		for _, name := range slices.Sorted(maps.Keys(o.Properties)) {
			if value := o.Properties[name]; value != nil {
				properties = append(properties, property{name: name, value: fmt.Sprint(value)})
			}
		}
		feature = newAttributes(properties)
	}
	for _, child := range slices.Concat(o.Features, o.Geometries, []*geoJSONObject{o.Geometry}) {
		if err := child.collect(feature, content); err != nil {
			return err
		}
	}
	return nil
}
