package admin

import (
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
)

func (s *Site) listFailedJobs(c *gin.Context) error {
	offset, limit := getPageRange(c)
	jobs, err := s.options.Queue.ListFailed(c.Request.Context(), offset+limit)
	if err != nil {
		return err
	}
	jobs, links := paginate(c, jobs[min(offset, len(jobs)):])
	renderPage(c, http.StatusOK, jobListPage, gin.H{"Jobs": jobs, "Pagination": links})
	return nil
}

func (s *Site) retryFailedJobs(c *gin.Context) error {
	values := c.PostFormArray("id")
	for _, value := range values[:min(len(values), pageSize)] {
		id, err := strconv.ParseInt(value, 10, 64)
		if err != nil {
			return apperror.New(api.ErrorCodeNotFound, "job id %q is not a number", value)
		}
		// not_found means that another agent or an earlier click has already retried the job.
		if err := s.options.Queue.RetryFailed(c.Request.Context(), id); err != nil && !apperror.HasCode(err, api.ErrorCodeNotFound) {
			return err
		}
	}
	redirectWithNotice(c, rootPath+"/jobs", "retried")
	return nil
}
