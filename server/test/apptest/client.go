package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
)

var loadSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

// Client calls the API with one bearer token, and fails the test if a response breaks openapi.yaml.
type Client struct {
	Token  string
	UserID string
	Email  string
	server *Server
}

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewClient returns a client that sends token, or no Authorization header if it is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Post sends body as JSON.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends body as JSON.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Send sends body as JSON, or no body if it is nil.
func (c *Client) Send(method, path string, body any) *Response {
	c.server.t.Helper()
	if body == nil {
		return c.Do(c.NewRequest(method, path, "", nil))
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.Do(c.NewRequest(method, path, "application/json", bytes.NewReader(encoded)))
}

// Upload posts a multipart form of fields, followed by content as the part named file.
func (c *Client) Upload(path string, fields map[string]string, fileName string, content []byte) *Response {
	t := c.server.t
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	file, err := form.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = file.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.Do(c.NewRequest(http.MethodPost, path, form.FormDataContentType(), &body))
}

// NewRequest returns a request for a path of the server, to pass to Do.
func (c *Client) NewRequest(method, path, contentType string, body io.Reader) *http.Request {
	request, err := http.NewRequestWithContext(c.server.t.Context(), method, c.server.URL+path, body)
	require.NoError(c.server.t, err)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	return request
}

// Do sends request with the client's token. It follows no redirect.
func (c *Client) Do(request *http.Request) *Response {
	c.server.t.Helper()
	c.setToken(request)
	received, err := c.server.transport.RoundTrip(request)
	require.NoError(c.server.t, err)
	return c.readResponse(request, received)
}

// DoInProcess is Do without a connection, for a body that fails or that the server does not read to its end.
func (c *Client) DoInProcess(request *http.Request) *Response {
	c.server.t.Helper()
	c.setToken(request)
	recorder := httptest.NewRecorder()
	c.server.GetApp().Handler.ServeHTTP(recorder, request)
	return c.readResponse(request, recorder.Result())
}

func (c *Client) setToken(request *http.Request) {
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
}

func (c *Client) readResponse(request *http.Request, received *http.Response) *Response {
	t := c.server.t
	t.Helper()
	body, err := io.ReadAll(received.Body)
	require.NoError(t, err)
	require.NoError(t, received.Body.Close())
	response := &Response{Status: received.StatusCode, Header: received.Header, Body: body, t: t}
	response.requireValid(request)
	return response
}

// RequireStatus stops the test unless the status is expected.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %.500s", r.Body)
	return r
}

// RequireFailure stops the test unless the response is a failure with this status and code.
func (r *Response) RequireFailure(expectedStatus int, expectedCode api.ErrorCode) api.ApiFailure {
	r.t.Helper()
	failure := Decode[api.ApiFailure](r.RequireStatus(expectedStatus))
	require.Equal(r.t, expectedCode, failure.Code, "body: %s", r.Body)
	return failure
}

// Decode unmarshals a JSON response.
func Decode[Body any](response *Response) (body Body) {
	response.t.Helper()
	require.NoError(response.t, json.Unmarshal(response.Body, &body), "body: %.500s", response.Body)
	return body
}

func (r *Response) requireValid(request *http.Request) {
	r.t.Helper()
	router, err := loadSpecRouter()
	require.NoError(r.t, err)
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		return // HTML pages are outside the contract.
	}
	if r.Status < http.StatusBadRequest {
		require.NotNil(r.t, route.Operation.Responses.Status(r.Status), "status %d is not in openapi.yaml", r.Status)
	}
	isJSON := strings.HasPrefix(r.Header.Get("Content-Type"), "application/json") && r.Header.Get("Content-Encoding") == ""
	require.NoError(r.t, openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: !isJSON && r.Status < http.StatusBadRequest},
	}), "%s %s", request.Method, request.URL.Path)
}
