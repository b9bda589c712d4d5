package apitest

import (
	"bytes"
	"fmt"
	"io/fs"
	"os"
	"strings"

	"github.com/stretchr/testify/require"
)

// FindInDatabase returns each table.column that has a value containing text.
func (s *Server) FindInDatabase(text string) []string {
	s.t.Helper()
	var locations []string
	for _, table := range ListTables(s.t, s.DB) {
		rows, err := s.DB.Queryx("SELECT * FROM " + table)
		require.NoError(s.t, err)
		for rows.Next() {
			values := map[string]any{}
			require.NoError(s.t, rows.MapScan(values))
			for column, value := range values {
				if strings.Contains(strings.ToLower(fmt.Sprintf("%s", value)), strings.ToLower(text)) {
					locations = append(locations, table+"."+column)
				}
			}
		}
		require.NoError(s.t, rows.Err())
	}
	return locations
}

// FindInFiles returns the stored files whose name or content contains text.
func (s *Server) FindInFiles(text string) []string {
	s.t.Helper()
	var names []string
	files := os.DirFS(s.Config.FilesDirectory)
	require.NoError(s.t, fs.WalkDir(files, ".", func(name string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		content, err := fs.ReadFile(files, name)
		if strings.Contains(name, text) || bytes.Contains(content, []byte(text)) {
			names = append(names, name)
		}
		return err
	}))
	return names
}
