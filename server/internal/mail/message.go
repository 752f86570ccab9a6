// Package mail composes the application's emails in one layout and delivers them by SMTP.
package mail

import (
	"cmp"
	"crypto/rand"
	"crypto/sha256"
	"embed"
	"fmt"
	htmltemplate "html/template"
	"io"
	netmail "net/mail"
	"strings"
	texttemplate "text/template"

	"gopkg.in/gomail.v2"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
)

//go:embed layout.html layout.txt
var layoutFiles embed.FS

var (
	htmlLayout = htmltemplate.Must(htmltemplate.New("layout.html").
			Funcs(htmltemplate.FuncMap{"splitLines": strings.Lines}).ParseFS(layoutFiles, "layout.html"))
	textLayout = texttemplate.Must(texttemplate.ParseFS(layoutFiles, "layout.txt"))
)

// Message is one email to one recipient.
type Message struct {
	To      string
	ReplyTo string
	Subject string
	// IdempotencyKey determines the Message-ID, so that mail clients merge a retried delivery.
	// Without it the Message-ID is random.
	IdempotencyKey string
	Locale         api.Locale
	Content        Content
	Headers        map[string]string
	Attachments    []Attachment
}

// Content is plain text that the layout escapes and shows in field order. Empty fields are omitted.
type Content struct {
	Heading    string
	Paragraphs []string
	Code       string
	Details    []Detail
	Quote      *Detail
	Action     *Link
	Footer     string
	FooterLink *Link
}

// Detail is a labelled text.
type Detail struct {
	Label string
	Value string
}

// Link is a labelled URL.
type Link struct {
	Label string
	URL   string
}

// Attachment is a file. gomail does not escape FileName, so it must be ASCII without quotes.
type Attachment struct {
	FileName    string
	ContentType string
	Data        []byte
}

// NormalizeAddress trims and lower-cases a bare address, or returns invalid_email for field.
func NormalizeAddress(field, address string) (string, error) {
	normalized := strings.ToLower(strings.TrimSpace(address))
	parsed, err := netmail.ParseAddress(normalized)
	if err != nil || parsed.Address != normalized || !isPrintableASCII(normalized) || !isDomainName(getDomain(normalized)) {
		return "", apperror.New(api.ErrorCodeInvalidEmail, "%s must be an ASCII address of the form name@example.com", field).WithField(field)
	}
	return normalized, nil
}

func getDomain(address string) string {
	return address[strings.LastIndex(address, "@")+1:]
}

func isDomainName(domain string) bool {
	return strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
}

func isPrintableASCII(text string) bool {
	return !strings.ContainsFunc(text, func(character rune) bool { return character < ' ' || character > '~' })
}

func (m *Mailer) compose(message Message) (*gomail.Message, error) {
	composed := gomail.NewMessage()
	composed.SetAddressHeader("From", m.from.Address, cmp.Or(m.from.Name, "Aplomb"))
	composed.SetHeader("To", message.To)
	composed.SetHeader("Subject", strings.Join(strings.Fields(message.Subject), " "))
	composed.SetHeader("Auto-Submitted", "auto-generated")
	keyHash := sha256.Sum256([]byte(cmp.Or(message.IdempotencyKey, rand.Text())))
	composed.SetHeader("Message-ID", fmt.Sprintf("<%x@%s>", keyHash[:16], getDomain(m.from.Address)))
	if message.ReplyTo != "" {
		composed.SetHeader("Reply-To", message.ReplyTo)
	}
	for name, value := range message.Headers {
		composed.SetHeader(name, value)
	}

	var text, html strings.Builder
	if err := textLayout.Execute(&text, message); err != nil {
		return nil, err
	}
	if err := htmlLayout.Execute(&html, message); err != nil {
		return nil, err
	}
	composed.SetBody("text/plain", text.String())
	composed.AddAlternative("text/html", html.String())

	for _, attachment := range message.Attachments {
		if err := attachFile(composed, attachment); err != nil {
			return nil, err
		}
	}
	return composed, nil
}

func attachFile(composed *gomail.Message, attachment Attachment) error {
	if !isPrintableASCII(attachment.FileName) || strings.ContainsAny(attachment.FileName, `"\/`) {
		return fmt.Errorf("attachment FileName %q must be ASCII without quotes or slashes", attachment.FileName)
	}
	composed.Attach(attachment.FileName,
		gomail.SetHeader(map[string][]string{"Content-Type": {attachment.ContentType}}),
		gomail.SetCopyFunc(func(writer io.Writer) error {
			_, err := writer.Write(attachment.Data)
			return err
		}))
	return nil
}
