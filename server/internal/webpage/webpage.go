// Package webpage holds the layout, assets and headers that the server's HTML pages share.
package webpage

import (
	"embed"
	"html/template"
	"io/fs"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"aplomb/server/api"
)

// The pages use no script and no inline style.
const contentSecurityPolicy = "default-src 'none'; style-src 'self'; img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"

//go:embed assets layout.html message.html
var files embed.FS

var messageTemplate = ParseTemplate(files, nil, "message.html")

// Message is a page with one short text.
type Message struct {
	Locale api.Locale
	Title  string
	Text   string
	// SubmitLabel, if set, labels a button that posts to the page's own URL.
	SubmitLabel string
}

// ParseTemplate combines the layout with the named files, which define "title" and "main" and can
// redefine "language", "bodyClass" and "header". It panics on a syntax error.
func ParseTemplate(source fs.FS, functions template.FuncMap, names ...string) *template.Template {
	layout := template.Must(template.New("layout.html").Funcs(functions).ParseFS(files, "layout.html"))
	return template.Must(layout.ParseFS(source, names...))
}

// RegisterAssets mounts the style sheets and the logo under /assets.
func RegisterAssets(router gin.IRouter) {
	for _, name := range []string{"layout.css", "components.css", "mark.svg"} {
		router.StaticFileFS("/assets/"+name, "assets/"+name, http.FS(files))
	}
}

// Render writes a page with its security headers.
func Render(c *gin.Context, statusCode int, page *template.Template, data any) {
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	c.Header("Referrer-Policy", "same-origin")
	c.Render(statusCode, render.HTML{Template: page, Data: data})
}

// RenderMessage writes a Message page.
func RenderMessage(c *gin.Context, statusCode int, message Message) {
	Render(c, statusCode, messageTemplate, message)
}
