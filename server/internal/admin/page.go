package admin

import (
	"embed"
	"html/template"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"aplomb/server/internal/catalog"
	"aplomb/server/internal/webpage"
)

const (
	pageSize      = 25
	maxPageNumber = 100_000
)

//go:embed templates
var templateFiles embed.FS

var (
	signInPage     = webpage.ParseTemplate(templateFiles, nil, "templates/sign_in.html")
	errorPage      = parsePage("error.html")
	ticketListPage = parsePage("ticket_list.html")
	ticketPage     = parsePage("ticket.html")
	offerListPage  = parsePage("offer_list.html")
	offerFormPage  = parsePage("offer_form.html")
	offerPage      = parsePage("offer.html")
	jobListPage    = parsePage("job_list.html")
)

// A URL carries only a notice's key, so that a link cannot put its own text on a page.
var noticeByKey = map[string]string{
	"answered":  "Answer saved. It is in the app, and the email is on its way.",
	"closed":    "Ticket closed.",
	"published": "Offer published.",
	"retried":   "Queued again. A job that fails again comes back to this list.",
}

func parsePage(name string) *template.Template {
	return webpage.ParseTemplate(templateFiles, template.FuncMap{
		"formatTime":    formatTime,
		"getTradeName":  func(id string) string { return catalog.GetTradeName(id, "en") },
		"getRegionName": catalog.GetRegionName,
	}, "templates/shared.html", "templates/"+name)
}

func renderPage(c *gin.Context, statusCode int, page *template.Template, data gin.H) {
	data["Section"], _, _ = strings.Cut(strings.TrimPrefix(c.FullPath(), rootPath+"/"), "/")
	data["Notice"] = noticeByKey[c.Query("notice")]
	webpage.Render(c, statusCode, page, data)
}

func redirectWithNotice(c *gin.Context, path, noticeKey string) {
	c.Redirect(http.StatusSeeOther, path+"?notice="+noticeKey)
}

// formatTime shows an instant in Québec's time zone.
func formatTime(unixMs int64) (string, error) {
	location, err := time.LoadLocation("America/Toronto")
	if err != nil {
		return "", err
	}
	return time.UnixMilli(unixMs).In(location).Format("Jan 2, 2006, 15:04 MST"), nil
}

// getFormText returns a field with the browser's CRLF line breaks as LF, which maxlength counts as one.
func getFormText(c *gin.Context, field string) string {
	return strings.ReplaceAll(c.PostForm(field), "\r\n", "\n")
}

// pagination holds a list's links. A URL is empty when there is no such page.
type pagination struct {
	PageNumber  int
	PreviousURL string
	NextURL     string
}

func getPageNumber(c *gin.Context) int {
	number, _ := strconv.Atoi(c.Query("page"))
	return min(max(number, 1), maxPageNumber)
}

// getPageRange asks for one extra row, from which paginate learns whether a next page exists.
func getPageRange(c *gin.Context) (offset, limit int) {
	return (getPageNumber(c) - 1) * pageSize, pageSize + 1
}

func paginate[T any](c *gin.Context, rows []T) ([]T, pagination) {
	links := pagination{PageNumber: getPageNumber(c)}
	if links.PageNumber > 1 {
		links.PreviousURL = buildPageURL(c, links.PageNumber-1)
	}
	if len(rows) > pageSize {
		links.NextURL = buildPageURL(c, links.PageNumber+1)
	}
	return rows[:min(len(rows), pageSize)], links
}

func buildPageURL(c *gin.Context, pageNumber int) string {
	query := c.Request.URL.Query()
	query.Del("notice")
	query.Set("page", strconv.Itoa(pageNumber))
	return "?" + query.Encode()
}
