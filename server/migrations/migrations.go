// Package migrations embeds the schema migrations. MySQL does not roll back DDL, so each file holds
// one statement.
package migrations

import "embed"

// Files holds the up and down migrations.
//
//go:embed *.sql
var Files embed.FS
