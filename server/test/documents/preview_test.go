package documents

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"aplomb/server/api"
	"aplomb/server/internal/declaredimport"
	"aplomb/server/test/apptest"
)

const (
	previewPath  = "/declared-hours/preview"
	importHeader = "Période;Employeur;Heures\n"
)

func (f fixture) uploadImport(content string) *apptest.Response {
	return f.user.Upload(previewPath, nil, "hours.csv", []byte(content))
}

func TestPreviewReturnsRowsAndLineErrors(t *testing.T) {
	response := startFixture(t).uploadImport(importHeader + "mai 2026;Pavage Sud;7,75\n01/02/2026;Pavage Sud;8\n")
	assert.Equal(t, api.ImportPreview{
		Rows:   []api.ImportRow{{LineNumber: 2, Period: "2026-05", Employer: "Pavage Sud", Hours: 7.75}},
		Errors: []api.ImportLineError{{LineNumber: 3, Code: api.ImportErrorCodeAmbiguousPeriod, Value: "01/02/2026"}},
	}, apptest.Decode[api.ImportPreview](response.RequireStatus(http.StatusOK)))
}

func TestPreviewStoresNothing(t *testing.T) {
	f := startFixture(t)
	f.uploadImport(importHeader + "2026-06;Pavage Sud;8\n").RequireStatus(http.StatusOK)
	assert.Empty(t, getHoursCheck(f.user, "period=2026-06").Employers)
}

func TestPreviewRefusesUnusableFiles(t *testing.T) {
	f := startFixture(t)
	f.uploadImport("a;b;c\n").RequireFailure(http.StatusBadRequest, api.ErrorCodeMissingHeader)
	f.uploadImport("Mois;Employeur;Heures;Heures suppl.\n").RequireFailure(http.StatusBadRequest, api.ErrorCodeAmbiguousHeader)
	f.uploadImport("%PDF-1.7").RequireFailure(http.StatusBadRequest, api.ErrorCodeUnsupportedFile)
	f.uploadImport(importHeader+strings.Repeat("2026-06;A;1\n", 10_001)).RequireFailure(http.StatusRequestEntityTooLarge, api.ErrorCodeTooManyRows)
}

func TestPreviewSizeLimitIsExact(t *testing.T) {
	f := startFixture(t)
	content := importHeader + strings.Repeat("\n", declaredimport.MaxFileBytes-len(importHeader))
	f.uploadImport(content).RequireStatus(http.StatusOK)
	f.uploadImport(content+"\n").RequireFailure(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestPreviewRequiresTheFilePart(t *testing.T) {
	f := startFixture(t)
	request := f.user.NewRequest(http.MethodPost, previewPath, "multipart/form-data; boundary=x", strings.NewReader("--x--\r\n"))
	assert.Equal(t, new("file"), f.user.Do(request).RequireFailure(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Field)
}
