package main

import (
	_ "embed"
	"html/template"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"aplomb/server/dev/inbox"
	"aplomb/server/test/smsfake"
)

//go:embed inbox.html
var inboxPageSource string

var inboxPage = template.Must(template.New("inbox").Parse(inboxPageSource))

type emailView struct {
	ID          string            `json:"id"`
	To          string            `json:"to"`
	Subject     string            `json:"subject"`
	Text        string            `json:"text"`
	HTML        string            `json:"-"`
	Headers     map[string]string `json:"headers"`
	ReceivedAt  time.Time         `json:"receivedAt"`
	Attachments []attachmentView  `json:"attachments"`
}

type attachmentView struct {
	FileName    string `json:"fileName"`
	ContentType string `json:"contentType"`
	URL         string `json:"url"`
}

// getRecipientFilter restores a plus sign that the caller left unescaped.
func getRecipientFilter(c *gin.Context) string {
	return strings.ToLower(strings.ReplaceAll(c.Query("to"), " ", "+"))
}

func (d *devTools) buildEmailViews(c *gin.Context) []emailView {
	views := []emailView{}
	for _, message := range d.inbox.List(getRecipientFilter(c)) {
		view := emailView{
			ID: message.ID, To: message.To, Subject: message.Subject, Text: message.Text, HTML: message.HTML,
			Headers: message.Headers, ReceivedAt: message.ReceivedAt, Attachments: []attachmentView{},
		}
		for _, attachment := range message.Attachments {
			url := "http://" + c.Request.Host + "/dev/inbox/" + message.ID + "/attachments/" + attachment.FileName
			view.Attachments = append(view.Attachments, attachmentView{attachment.FileName, attachment.ContentType, url})
		}
		views = append(views, view)
	}
	return views
}

func (d *devTools) listEmails(c *gin.Context) {
	c.JSON(http.StatusOK, d.buildEmailViews(c))
}

func (d *devTools) showInbox(c *gin.Context) {
	c.HTML(http.StatusOK, inboxPage.Name(), gin.H{"Emails": d.buildEmailViews(c), "TextMessages": d.filterTextMessages(c)})
}

func (d *devTools) downloadAttachment(c *gin.Context) {
	messages := d.inbox.List("")
	if index := slices.IndexFunc(messages, func(message inbox.Message) bool { return message.ID == c.Param("id") }); index >= 0 {
		for _, attachment := range messages[index].Attachments {
			if attachment.FileName == c.Param("fileName") {
				c.Data(http.StatusOK, attachment.ContentType, attachment.Data)
				return
			}
		}
	}
	c.Status(http.StatusNotFound)
}

func (d *devTools) filterTextMessages(c *gin.Context) []smsfake.Message {
	to := getRecipientFilter(c)
	messages := slices.DeleteFunc(d.sms.ListMessages(), func(message smsfake.Message) bool { return to != "" && message.To != to })
	slices.Reverse(messages)
	return messages
}

func (d *devTools) listTextMessages(c *gin.Context) {
	c.JSON(http.StatusOK, d.filterTextMessages(c))
}
