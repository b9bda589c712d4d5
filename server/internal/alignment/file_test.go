package alignment

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/model"
)

const (
	sampleKML = `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document><Folder>
	<Placemark><name>Vía 15</name><LineString><coordinates>-99.13,19.43,0 -99.12, 19.43</coordinates></LineString></Placemark>
	<Placemark><name>Puente km 12+000</name><Point><coordinates> -99.13,19.43,0 </coordinates></Point></Placemark>
	<Placemark><ExtendedData><SchemaData><SimpleData name="KM">13</SimpleData></SchemaData></ExtendedData>
		<Point><coordinates>-99.12,19.43</coordinates></Point></Placemark>
	<Placemark><name>Camp 2</name><Point><coordinates>-99.125,19.43</coordinates></Point></Placemark>
	<Placemark><Polygon><outerBoundaryIs><LinearRing><coordinates>0,0 1,0 1,1 0,0</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>
</Folder></Document></kml>`

	sampleGPX = `<gpx version="1.1">
	<wpt lat="19.43" lon="-99.13"><name>PK 12</name></wpt>
	<wpt lat="19.43" lon="-99.12"><name>13</name></wpt>
	<wpt lat="19.43" lon="-99.125"><name>001</name></wpt>
	<trk><name>Vía 15</name><trkseg><trkpt lat="19.43" lon="-99.13"/><trkpt lat="19.43" lon="-99.12"><ele>2240</ele></trkpt></trkseg></trk>
</gpx>`

	sampleGeoJSON = `{"type": "FeatureCollection", "features": [
	{"type": "Feature", "properties": {"name": "Vía 15"}, "geometry": {"type": "LineString", "coordinates": [[-99.13, 19.43, 2240], [-99.12, 19.43]]}},
	{"type": "Feature", "properties": {"km": 12}, "geometry": {"type": "Point", "coordinates": [-99.13, 19.43]}},
	{"type": "Feature", "properties": {"distance": "13"}, "geometry": {"type": "Point", "coordinates": [-99.12, 19.43]}},
	{"type": "Feature", "properties": null, "geometry": null}]}`
)

var samplePosts = []post{{12, point{19.43, -99.13}}, {13, point{19.43, -99.12}}}

func createKMZ(t testing.TB, name, content string) string {
	t.Helper()
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	entry, err := archive.Create(name)
	require.NoError(t, err)
	_, err = entry.Write([]byte(content))
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return buffer.String()
}

func TestReadsLineAndPostsOfEveryFormat(t *testing.T) {
	const lineString = `<LineString><coordinates>-99.13,19.43,0 -99.12, 19.43</coordinates></LineString>`
	for name, file := range map[string]string{
		"KML":                sampleKML,
		"KML in Latin-1":     strings.NewReplacer("UTF-8", "ISO-8859-1", "í", "\xed").Replace(sampleKML),
		"KML multi-geometry": strings.Replace(sampleKML, lineString, "<MultiGeometry>"+lineString+"</MultiGeometry>", 1),
		"KML track":          strings.Replace(sampleKML, lineString, "<gx:Track><gx:coord>-99.13 19.43 0</gx:coord><gx:coord>-99.12 19.43 0</gx:coord></gx:Track>", 1),
		"KMZ":                createKMZ(t, "doc.kml", sampleKML),
		"GPX track":          sampleGPX,
		"GPX route":          strings.NewReplacer("<trkseg>", "", "</trkseg>", "", "trk", "rte").Replace(sampleGPX),
		"GeoJSON":            sampleGeoJSON,
		"GeoJSON with a BOM": "\ufeff" + sampleGeoJSON,
	} {
		t.Run(name, func(t *testing.T) {
			content, err := parseFile([]byte(file))

			require.NoError(t, err)
			require.Equal(t, []sourceLine{{name: "Vía 15", points: []point{{19.43, -99.13}, {19.43, -99.12}}}}, content.lines)
			require.Equal(t, samplePosts, content.posts)
		})
	}
}

func TestGeoJSONFeatureWithAMisspelledTypeKeepsItsKm(t *testing.T) {
	content, err := parseFile([]byte(strings.ReplaceAll(sampleGeoJSON, `"Feature"`, `"feature"`)))

	require.NoError(t, err)
	require.Equal(t, samplePosts, content.posts)
}

func TestRejectsFile(t *testing.T) {
	wrapCoordinates := func(coordinates string) string {
		return "<kml><Placemark><LineString><coordinates>" + coordinates + "</coordinates></LineString></Placemark></kml>"
	}
	tests := map[string]struct {
		file     string
		expected model.AlignmentErrorCode
	}{
		"that is empty":                {"", model.AlignmentErrorCodeUnsupportedFormat},
		"of another XML format":        {"<html></html>", model.AlignmentErrorCodeUnsupportedFormat},
		"of another JSON format":       {`{"paths": []}`, model.AlignmentErrorCodeUnsupportedFormat},
		"that is truncated":            {sampleKML[:len(sampleKML)-20], model.AlignmentErrorCodeUnsupportedFormat},
		"that is a zip without KML":    {createKMZ(t, "road.shp", "data"), model.AlignmentErrorCodeUnsupportedFormat},
		"without a line":               {`{"type": "Point", "coordinates": [1, 2]}`, model.AlignmentErrorCodeNoLine},
		"with projected coordinates":   {wrapCoordinates("486000,2148000 487000,2148000"), model.AlignmentErrorCodeInvalidCoordinates},
		"with decimal commas":          {wrapCoordinates("-99,13,19,43 -99,12,19,43"), model.AlignmentErrorCodeInvalidCoordinates},
		"with a null coordinate":       {`{"type": "LineString", "coordinates": [[1, null], [1, 2]]}`, model.AlignmentErrorCodeInvalidCoordinates},
		"with too many vertices":       {wrapCoordinates(strings.Repeat("1,2 ", MaxVertexCount+1)), model.AlignmentErrorCodeTooManyVertices},
		"that expands above the limit": {createKMZ(t, "doc.kml", strings.Repeat(" ", MaxFileBytes+1)), model.AlignmentErrorCodeTooLarge},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			_ = requireRejection(t, Upload{File: []byte(test.file)}, test.expected)
		})
	}
}

func TestReadsPastedPosts(t *testing.T) {
	for name, text := range map[string]string{
		"without a header":          "12,19.43,-99.13\n13,19.43,-99.12",
		"with spaces after commas":  "km 12+000, 19.43, -99.13\nkm 13+000, 19.43, -99.12\n",
		"with decimal commas":       "\ufeffKm;Latitud;Longitud\r\n12,0;19,43;\u221299,13\r\n13,0;19,43;\u221299,12\r\n",
		"from a spreadsheet":        "\tPosts, route 15\t\t\n\t\t\t\n\t12+000\t19.43\t-99.13\n\t\t\t\n\t13+000\t19.43\t-99.12\n\tSource: survey",
		"separated by spaces":       "12  19.43 -99.13\r13  19.43 -99.12",
		"with exponents":            "12,1.943E+01,-9.913e1\n13,19.43,-99.12",
		"with hemispheres":          "12;19.43° N;99.13° O\n13;N 19.43;W 99.12",
		"with reordered columns":    "Postes km lat lon\nid,\"Longitud (°)\",LAT,Kilómetro\n7,-99.13,19.43,12\n8,-99.12,19.43,13",
		"with a distance column":    "distancia,latitud,longitud,postereferencia\n0,19.43,-99.13,12\n978.1,19.43,-99.12,13",
		"with dotted prefixes":      "P.K. 12+000;19.43;-99.13\nP.K. 13+000;19.43;-99.12",
		"as the text of a GPX file": sampleGPX,
		"as waypoints named P.K.":   strings.Replace(sampleGPX, "PK 12", "P.K. 12", 1),
	} {
		t.Run(name, func(t *testing.T) {
			posts, err := parsePosts(text)

			require.NoError(t, err)
			require.Equal(t, samplePosts, posts)
		})
	}
}

func TestNamesLineOfInvalidPost(t *testing.T) {
	tests := map[string]struct {
		text     string
		expected *int
	}{
		"missing longitude":   {"km,lat,lng\n\n12,19.43,-99.13\n13,19.43", new(4)},
		"invalid first km":    {"twelve,19.43,-99.13\n13,19.43,-99.12", new(1)},
		"swapped coordinates": {"12,-99.13,19.43", new(1)},
		"no table":            {"see the attachment", nil},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			rejection := requireRejection(t, Upload{File: []byte(sampleKML), PostsText: test.text}, model.AlignmentErrorCodeInvalidPosts)

			require.Equal(t, test.expected, rejection.LineNumber)
		})
	}
}

// FuzzImport checks that any upload is either rejected with a cause or gives increasing km.
func FuzzImport(f *testing.F) {
	for _, file := range []string{sampleKML, sampleGPX, sampleGeoJSON, createKMZ(f, "doc.kml", sampleKML)} {
		f.Add([]byte(file), "")
	}
	f.Add([]byte(`{"type":"MultiLineString","coordinates":[[[0,0],[0.01,0],[0.02,0]],[[0.01,0],[0.01,0.01],[0.02,0]],[[0.0201,0],[0.03,0]]]}`), "km;lat;lng\n1;0;0\n2;0;0,01")

	f.Fuzz(func(t *testing.T, file []byte, postsText string) {
		result, err := Import(Upload{File: file, PostsText: postsText, RouteIndex: new(0), KmStart: new(0.0), KmEnd: new(3.0)})
		if err != nil {
			require.ErrorAs(t, err, new(*Error))
			return
		}
		_, err = json.Marshal(result)
		require.NoError(t, err, "a number is not finite")
		require.GreaterOrEqual(t, len(result.Vertices), 6)
		previousKm := 0.0
		for vertex := range slices.Chunk(result.Vertices, 3) {
			require.True(t, point{lat: vertex[0], lng: vertex[1]}.isValid())
			require.GreaterOrEqual(t, vertex[2], previousKm)
			previousKm = vertex[2]
		}
	})
}
