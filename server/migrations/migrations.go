// Package migrations embeds the numbered SQL files that goose applies at start.
package migrations

import "embed"

// Files holds the migrations at its root.
//
//go:embed *.sql
var Files embed.FS
