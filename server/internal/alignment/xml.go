package alignment

import (
	"bytes"
	"encoding/xml"
	"errors"
	"io"
	"math"
	"regexp"
	"strconv"
	"strings"

	"golang.org/x/net/html/charset"
)

var (
	errNoDocument = errors.New("no KML, GeoJSON or GPX document found")
	// KML forbids spaces inside a tuple, but Google Earth accepts them.
	paddedCommaPattern = regexp.MustCompile(`\s+,\s*|,\s+`)
)

// xmlFeature is an element of KML or GPX that holds geometry.
type xmlFeature interface {
	collect(content *fileContent) error
}

type kmlPlacemark struct {
	kmlGeometry
	Name string `xml:"name"`
	Data []struct {
		Name  string `xml:"name,attr"`
		Value string `xml:"value"`
	} `xml:"ExtendedData>Data"`
	SimpleData []struct {
		Name  string `xml:"name,attr"`
		Value string `xml:",chardata"`
	} `xml:"ExtendedData>SchemaData>SimpleData"`
}

type kmlGeometry struct {
	Points      []string `xml:"Point>coordinates"`
	LineStrings []string `xml:"LineString>coordinates"`
	Tracks      []struct {
		Coordinates []string `xml:"coord"`
	} `xml:"Track"`
	MultiGeometries []kmlGeometry `xml:"MultiGeometry"`
	MultiTracks     []kmlGeometry `xml:"MultiTrack"`
}

// gpxPath is a track or a route.
type gpxPath struct {
	Name        string     `xml:"name"`
	RoutePoints []gpxPoint `xml:"rtept"`
	Segments    []struct {
		Points []gpxPoint `xml:"trkpt"`
	} `xml:"trkseg"`
}

type gpxPoint struct {
	Lat string `xml:"lat,attr"`
	Lng string `xml:"lon,attr"`
}

type gpxWaypoint struct {
	gpxPoint
	Name string `xml:"name"`
}

// parseXML reads KML and GPX, whose features have distinct element names.
func parseXML(text []byte, content *fileContent) error {
	decoder := xml.NewDecoder(bytes.NewReader(text))
	decoder.CharsetReader = charset.NewReaderLabel
	hasDocument := false
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return newFormatError(err)
		}
		element, _ := token.(xml.StartElement)
		var feature xmlFeature
		switch element.Name.Local {
		case "kml", "gpx":
			hasDocument = true
			continue
		case "Placemark":
			feature = &kmlPlacemark{}
		case "trk", "rte":
			feature = &gpxPath{}
		case "wpt":
			feature = &gpxWaypoint{}
		default:
			continue
		}
		if err := decoder.DecodeElement(feature, &element); err != nil {
			return newFormatError(err)
		}
		if err := feature.collect(content); err != nil {
			return err
		}
	}
	if !hasDocument {
		return newFormatError(errNoDocument)
	}
	return nil
}

func (p *kmlPlacemark) collect(content *fileContent) error {
	properties := []property{{name: "name", value: p.Name}}
	for _, data := range p.Data {
		properties = append(properties, property{name: data.Name, value: data.Value})
	}
	for _, data := range p.SimpleData {
		properties = append(properties, property{name: data.Name, value: data.Value})
	}
	return p.collectGeometry(newAttributes(properties), content)
}

func (g *kmlGeometry) collectGeometry(feature attributes, content *fileContent) error {
	for _, coordinates := range g.Points {
		if err := content.addMarker(feature, parseKMLTuple(coordinates, ",")); err != nil {
			return err
		}
	}
	for _, coordinates := range g.LineStrings {
		var points []point
		for tuple := range strings.FieldsSeq(paddedCommaPattern.ReplaceAllLiteralString(coordinates, ",")) {
			if points = append(points, parseKMLTuple(tuple, ",")); len(points) > MaxVertexCount {
				return newVertexLimitError()
			}
		}
		if err := content.addLine(feature.name, points); err != nil {
			return err
		}
	}
	for _, track := range g.Tracks {
		var points []point
		for _, tuple := range track.Coordinates {
			points = append(points, parseKMLTuple(strings.TrimSpace(tuple), " "))
		}
		if err := content.addLine(feature.name, points); err != nil {
			return err
		}
	}
	for _, child := range append(g.MultiGeometries, g.MultiTracks...) {
		if err := child.collectGeometry(feature, content); err != nil {
			return err
		}
	}
	return nil
}

// parseKMLTuple parses longitude, latitude and an optional altitude. More parts mean decimal commas,
// which give an invalid point.
func parseKMLTuple(tuple, separator string) point {
	parts := strings.SplitN(tuple, separator, 4)
	if len(parts) < 2 || len(parts) > 3 {
		return point{lat: math.NaN(), lng: math.NaN()}
	}
	return point{lat: parseDegrees(parts[1]), lng: parseDegrees(parts[0])}
}

func (p *gpxPath) collect(content *fileContent) error {
	parts := [][]gpxPoint{p.RoutePoints}
	for _, segment := range p.Segments {
		parts = append(parts, segment.Points)
	}
	for _, part := range parts {
		points := make([]point, len(part))
		for index, trackPoint := range part {
			points[index] = trackPoint.toPoint()
		}
		if err := content.addLine(strings.TrimSpace(p.Name), points); err != nil {
			return err
		}
	}
	return nil
}

func (w *gpxWaypoint) collect(content *fileContent) error {
	return content.addMarker(newAttributes([]property{{name: "name", value: w.Name}}), w.toPoint())
}

func (p gpxPoint) toPoint() point {
	return point{lat: parseDegrees(p.Lat), lng: parseDegrees(p.Lng)}
}

// parseDegrees returns NaN, which makes a point invalid, when text is not a number.
func parseDegrees(text string) float64 {
	degrees, err := strconv.ParseFloat(strings.TrimSpace(text), 64)
	if err != nil {
		return math.NaN()
	}
	return degrees
}
