package admin

import (
	"net/http"
	"slices"
	"strconv"

	"github.com/gin-gonic/gin"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
)

var ticketStatuses = []api.TicketStatus{api.TicketStatusOpen, api.TicketStatusAnswered, api.TicketStatusClosed}

func (s *Site) listTickets(c *gin.Context) error {
	status := api.TicketStatus(c.Query("status"))
	if !slices.Contains(ticketStatuses, status) {
		status = api.TicketStatusOpen
	}
	offset, limit := getPageRange(c)
	tickets, err := s.options.Support.ListTickets(c.Request.Context(), status, offset, limit)
	if err != nil {
		return err
	}
	tickets, links := paginate(c, tickets)
	renderPage(c, http.StatusOK, ticketListPage, gin.H{"Tickets": tickets, "Status": status, "Statuses": ticketStatuses, "Pagination": links})
	return nil
}

func (s *Site) showTicket(c *gin.Context) error {
	return s.renderTicket(c, http.StatusOK, formField{})
}

func (s *Site) answerTicket(c *gin.Context) error {
	body := getFormText(c, "body")
	err := s.options.Support.AnswerTicket(c.Request.Context(), getTicketNumber(c), body)
	if apperror.HasCode(err, api.ErrorCodeInvalidRequest) {
		return s.renderTicket(c, http.StatusBadRequest, formField{Value: body, Error: "Write an answer of up to 5,000 characters."})
	}
	if err == nil {
		redirectWithNotice(c, TicketPathPrefix+c.Param("number"), "answered")
	}
	return err
}

func (s *Site) closeTicket(c *gin.Context) error {
	err := s.options.Support.CloseTicket(c.Request.Context(), getTicketNumber(c))
	if err == nil {
		redirectWithNotice(c, TicketPathPrefix+c.Param("number"), "closed")
	}
	return err
}

func (s *Site) renderTicket(c *gin.Context, statusCode int, answer formField) error {
	ticket, err := s.options.Support.GetTicket(c.Request.Context(), getTicketNumber(c))
	if err == nil {
		answer.Name = "body"
		renderPage(c, statusCode, ticketPage, gin.H{"Ticket": ticket, "Answer": answer})
	}
	return err
}

// getTicketNumber returns 0, which no ticket has, for a parameter that is not a number.
func getTicketNumber(c *gin.Context) int64 {
	number, _ := strconv.ParseInt(c.Param("number"), 10, 64)
	return number
}
