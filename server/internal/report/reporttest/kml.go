package reporttest

import (
	"encoding/xml"
	"testing"

	"github.com/stretchr/testify/require"
)

// Folder is a parsed KML folder.
type Folder struct {
	Name       string      `xml:"name"`
	Placemarks []Placemark `xml:"Placemark"`
}

// Placemark is a parsed KML placemark.
type Placemark struct {
	Name        string `xml:"name"`
	Description string `xml:"description"`
	StyleURL    string `xml:"styleUrl"`
	Coordinates string `xml:"Point>coordinates"`
	Data        []struct {
		DisplayName string `xml:"displayName"`
		Value       string `xml:"value"`
	} `xml:"ExtendedData>Data"`
}

// ParseKML returns the folders of a KML file.
func ParseKML(t testing.TB, data []byte) []Folder {
	t.Helper()
	var root struct {
		Folders []Folder `xml:"Document>Folder"`
	}
	require.NoError(t, xml.Unmarshal(data, &root))
	return root.Folders
}

// GetValue returns the ExtendedData value with the given display name, or "".
func (p Placemark) GetValue(displayName string) string {
	for _, item := range p.Data {
		if item.DisplayName == displayName {
			return item.Value
		}
	}
	return ""
}
