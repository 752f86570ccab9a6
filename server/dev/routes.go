package main

import (
	"net/http"
	"path/filepath"
	"sync/atomic"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/dev/inbox"
	"aplomb/server/internal/account"
	"aplomb/server/internal/app"
	"aplomb/server/internal/backup"
	"aplomb/server/internal/mail"
	"aplomb/server/test/smsfake"
)

// offsetClock runs at the system clock's speed, shifted by an offset.
type offsetClock struct {
	offsetMs atomic.Int64
}

func (c *offsetClock) Now() time.Time {
	return time.UnixMilli(time.Now().UnixMilli() + c.offsetMs.Load())
}

// devTools serves /dev.
type devTools struct {
	core  *app.Core
	clock *offsetClock
	inbox *inbox.Inbox
	sms   *smsfake.Recorder
}

func (d *devTools) buildRouter(application http.Handler) http.Handler {
	tools := gin.New()
	tools.SetHTMLTemplate(inboxPage)
	tools.GET("/dev/config", func(c *gin.Context) { c.JSON(http.StatusOK, gin.H{"adminToken": adminToken}) })
	tools.GET("/dev/inbox", d.showInbox)
	tools.GET("/dev/inbox.json", d.listEmails)
	tools.GET("/dev/inbox/:id/attachments/:fileName", d.downloadAttachment)
	tools.GET("/dev/sms.json", d.listTextMessages)
	tools.POST("/dev/sign-in", d.signIn)
	tools.POST("/dev/clock", d.setClock)
	tools.POST("/dev/backup", d.createBackup)

	router := http.NewServeMux()
	router.Handle("/dev/", tools)
	router.Handle("/", application)
	return router
}

func (d *devTools) signIn(c *gin.Context) {
	request := api.CodeRequest{Locale: new(api.LocaleEn)}
	if c.BindJSON(&request) != nil {
		return
	}
	email, err := mail.NormalizeAddress("email", request.Email)
	if err != nil {
		c.String(http.StatusBadRequest, "%v", err)
		return
	}
	var session api.Session
	err = d.core.Database.Write(c.Request.Context(), func(tx *gorm.DB) (err error) {
		session, err = d.core.Auth.CreateSession(tx, account.Registration{Email: email, Locale: *request.Locale})
		return err
	})
	writeResult(c, session, err)
}

func (d *devTools) setClock(c *gin.Context) {
	var request struct {
		OffsetMs int64 `json:"offsetMs"`
	}
	if c.BindJSON(&request) != nil {
		return
	}
	d.clock.offsetMs.Store(request.OffsetMs)
	d.core.Queue.WakeWorkers()
	c.JSON(http.StatusOK, request)
}

func (d *devTools) createBackup(c *gin.Context) {
	dataDirectory := d.core.Config.DataDirectory
	directory, err := backup.Create(c.Request.Context(), dataDirectory, filepath.Join(dataDirectory, "backups"), time.Now())
	if err == nil {
		directory, err = filepath.Abs(directory)
	}
	writeResult(c, gin.H{"directory": directory}, err)
}

func writeResult(c *gin.Context, result any, err error) {
	if err != nil {
		c.String(http.StatusInternalServerError, "%v", err)
		return
	}
	c.JSON(http.StatusOK, result)
}

// allowCrossOrigin lets the app's browser preview, which has another origin, call the API.
func allowCrossOrigin(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		header := writer.Header()
		header.Set("Access-Control-Allow-Origin", "*")
		header.Set("Access-Control-Expose-Headers", "*")
		if request.Method != http.MethodOptions {
			next.ServeHTTP(writer, request)
			return
		}
		header.Set("Access-Control-Allow-Methods", "*")
		header.Set("Access-Control-Allow-Headers", "Authorization, *")
		header.Set("Access-Control-Max-Age", "7200")
		writer.WriteHeader(http.StatusNoContent)
	})
}
