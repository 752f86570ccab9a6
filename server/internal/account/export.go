package account

import (
	"archive/zip"
	"context"
	"encoding/json"
	"errors"
	"io"
	"io/fs"
	"maps"
	"path"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/clock"
	"aplomb/server/internal/userfiles"
)

var recordFileNames = map[api.RecordType]string{
	api.RecordTypeSite:          "sites.json",
	api.RecordTypePunch:         "punches.json",
	api.RecordTypeEntry:         "entries.json",
	api.RecordTypeDeclaredHours: "declared_hours.json",
	api.RecordTypeEmployerAlias: "employer_aliases.json",
}

const (
	receivedAtSQL = "strftime('%Y-%m-%dT%H:%M:%fZ', received_at / 1000.0, 'unixepoch')"

	currentRecordsSQL = `
		SELECT json_group_array(json_insert(content, '$.id', record_id, '$.receivedAt', ` + receivedAtSQL + `) ORDER BY entry_date, revision)
		FROM record_revisions WHERE user_id = ? AND record_type = ? AND is_current = 1 AND content IS NOT NULL`

	entryRevisionsSQL = `
		SELECT json_group_array(json_object('id', record_id, 'revision', revision, 'receivedAt', ` + receivedAtSQL + `,
			'deleted', json(iif(content IS NULL, 'true', 'false')), 'record', json(content)) ORDER BY revision)
		FROM record_revisions WHERE user_id = ? AND record_type = 'entry'`

	// Sessions and jobs are the server's own state, and revisions have their own files.
	userTablesSQL = `
		SELECT t.name FROM sqlite_schema t, pragma_table_info(t.name) c
		WHERE t.type = 'table' AND c.name = 'user_id' AND t.name NOT IN ('sessions', 'background_jobs', 'record_revisions')`
)

// Export is a snapshot of one user's data.
type Export struct {
	userID    string
	createdAt time.Time
	documents map[string]any
	files     *userfiles.Store
}

// PrepareExport reads all of a user's rows into memory, so that a slow download holds no connection.
func (s *Service) PrepareExport(ctx context.Context, userID string) (*Export, error) {
	export := &Export{userID: userID, createdAt: s.clock.Now(), documents: map[string]any{}, files: s.files}
	err := s.db.ReadSnapshot(ctx, func(tx *gorm.DB) (err error) {
		if export.documents["profile.json"], err = GetProfile(tx, userID); err != nil {
			return err
		}
		for recordType, fileName := range recordFileNames {
			if export.documents[fileName], err = queryJSON(tx, currentRecordsSQL, userID, recordType); err != nil {
				return err
			}
		}
		if export.documents["entry_revisions.json"], err = queryJSON(tx, entryRevisionsSQL, userID); err != nil {
			return err
		}
		return export.readUserTables(tx)
	})
	return export, err
}

func queryJSON(tx *gorm.DB, query string, args ...any) (json.RawMessage, error) {
	var document string
	err := tx.Raw(query, args...).Scan(&document).Error
	return json.RawMessage(document), err
}

func (e *Export) readUserTables(tx *gorm.DB) error {
	var tables []string
	if err := tx.Raw(userTablesSQL).Scan(&tables).Error; err != nil {
		return err
	}
	for _, table := range tables {
		rows := []map[string]any{}
		if err := tx.Table(table).Where("user_id = ?", e.userID).Find(&rows).Error; err != nil {
			return err
		}
		for _, row := range rows {
			formatInstants(row)
		}
		e.documents[table+".json"] = rows
	}
	return nil
}

func formatInstants(row map[string]any) {
	for column, value := range row {
		if unixMs, ok := value.(int64); ok && strings.HasSuffix(column, "_at") {
			row[column] = clock.FormatInstant(unixMs)
		}
	}
}

// WriteZip writes the rows as JSON documents, then the user's files.
func (e *Export) WriteZip(output io.Writer) error {
	archive := zip.NewWriter(output)
	for _, name := range slices.Sorted(maps.Keys(e.documents)) {
		writer, err := archive.CreateHeader(&zip.FileHeader{Name: name, Method: zip.Deflate, Modified: e.createdAt})
		if err != nil {
			return err
		}
		encoder := json.NewEncoder(writer)
		encoder.SetIndent("", "  ")
		if err := encoder.Encode(e.documents[name]); err != nil {
			return err
		}
	}
	files, err := e.files.ListFiles(e.userID)
	if err != nil {
		return err
	}
	for _, file := range files {
		// The photo cleanup can remove a listed file during the download.
		if err := e.addFile(archive, file); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return archive.Close()
}

func (e *Export) addFile(archive *zip.Writer, file userfiles.File) error {
	content, err := e.files.Open(e.userID, file.Category, file.Name)
	if err != nil {
		return err
	}
	// Photos and reports are already compressed.
	writer, err := archive.CreateHeader(&zip.FileHeader{Name: path.Join(file.Category, file.Name), Method: zip.Store, Modified: e.createdAt})
	if err == nil {
		_, err = io.Copy(writer, content)
	}
	return errors.Join(err, content.Close())
}
