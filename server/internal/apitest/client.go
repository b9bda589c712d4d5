package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/model"
)

// Client sends requests as one user on one device.
type Client struct {
	User    model.User
	Session model.Session
	// MembershipID is the membership from the last CreateProject or AddMember.
	MembershipID model.ID

	server *Server
}

// RequestOption changes a request before it is sent.
type RequestOption func(*http.Request)

// WithHeader sets a header.
func WithHeader(name, value string) RequestOption {
	return func(request *http.Request) { request.Header.Set(name, value) }
}

// WithOperationID replaces the random Idempotency-Key.
func WithOperationID(operationID model.ID) RequestOption {
	return WithHeader("Idempotency-Key", operationID)
}

// Anonymous returns a client without a session.
func (s *Server) Anonymous() *Client {
	return &Client{server: s}
}

// NewClient returns a client that uses session.
func (s *Server) NewClient(session model.Session) *Client {
	return &Client{User: session.User, Session: session, server: s}
}

// Get sends a GET request.
func (c *Client) Get(path string, options ...RequestOption) Response {
	c.server.t.Helper()
	return c.Send(http.MethodGet, path, nil, options...)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string, options ...RequestOption) Response {
	c.server.t.Helper()
	return c.Send(http.MethodDelete, path, nil, options...)
}

// Put sends a PUT request with a JSON body.
func (c *Client) Put(path string, body any, options ...RequestOption) Response {
	c.server.t.Helper()
	return c.Send(http.MethodPut, path, body, options...)
}

// Post sends a POST request with a JSON body, or with none when body is nil.
func (c *Client) Post(path string, body any, options ...RequestOption) Response {
	c.server.t.Helper()
	return c.Send(http.MethodPost, path, body, options...)
}

// Upload sends a multipart request with the fields and then a part named "file".
func (c *Client) Upload(method, path string, file []byte, fields map[string]string) Response {
	t := c.server.t
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	part, err := form.CreateFormFile("file", "upload")
	require.NoError(t, err)
	_, err = part.Write(file)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.Send(method, path, &body, WithHeader("Content-Type", form.FormDataContentType()))
}

// Send sends a request. A body that is an io.Reader is sent as it is, and any other as JSON.
func (c *Client) Send(method, path string, body any, options ...RequestOption) Response {
	t := c.server.t
	t.Helper()
	reader, isReader := body.(io.Reader)
	if body != nil && !isReader {
		encoded, err := json.Marshal(body)
		require.NoError(t, err)
		reader = bytes.NewReader(encoded)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, reader)
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Idempotency-Key", model.NewID())
	if c.Session.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.Session.AccessToken)
	}
	for _, option := range options {
		option(request)
	}

	response, err := c.server.httpServer.Client().Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{StatusCode: response.StatusCode, Header: response.Header, Body: content, t: t, request: method + " " + path}
}

// Response is a response that was read completely.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte

	t       testing.TB
	request string
}

// RequireSuccess requires a 2xx status.
func (r Response) RequireSuccess() Response {
	r.t.Helper()
	require.Less(r.t, r.StatusCode, http.StatusMultipleChoices, "%s: %.2000s", r.request, r.Body)
	return r
}

// RequireProblem requires a problem with the code.
func (r Response) RequireProblem(code model.ProblemCode) model.Problem {
	r.t.Helper()
	require.Equal(r.t, "application/problem+json", r.Header.Get("Content-Type"), "%s: status %d", r.request, r.StatusCode)
	var problem model.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &problem))
	require.Equal(r.t, code, problem.Code, "%s: %.2000s", r.request, r.Body)
	return problem
}

// RequireFieldError requires a validation problem that has the code for the field.
func (r Response) RequireFieldError(field string, code model.FieldErrorCode) {
	r.t.Helper()
	problem := r.RequireProblem(model.ProblemCodeValidationFailed)
	require.NotNil(r.t, problem.Errors)
	for _, fieldError := range *problem.Errors {
		if fieldError.Field == field && fieldError.Code == code {
			return
		}
	}
	require.Failf(r.t, "missing field error", "expected %s for %s in %s", code, field, r.Body)
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[T any](r Response) T {
	r.t.Helper()
	var value T
	require.NoError(r.t, json.Unmarshal(r.RequireSuccess().Body, &value))
	return value
}
