package test

import (
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
	"aplomb/server/test/apptest"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

// operation is one operation of openapi.yaml.
type operation struct {
	*openapi3.Operation
	method string
	path   string
}

func listOperations(t *testing.T) (operations []operation) {
	t.Helper()
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations = append(operations, operation{definition, method, path})
		}
	}
	require.NotEmpty(t, operations)
	return operations
}

func (o operation) isPublic() bool { return o.Security != nil && len(*o.Security) == 0 }

func (o operation) isAdmin() bool { return o.Security != nil && !o.isPublic() }

func (o operation) getPath(id string) string {
	return pathParameterPattern.ReplaceAllString(o.path, id)
}

func (o operation) takesID() bool {
	if o.RequestBody != nil {
		for _, content := range o.RequestBody.Value.Content {
			if content.Schema.Value.Properties["id"] != nil {
				return true
			}
		}
	}
	return strings.Contains(o.path, "{id}")
}

// sendEmpty sends no body and no query, which is enough to reach the guard.
func (o operation) sendEmpty(client *apptest.Client) *apptest.Response {
	return client.Send(o.method, o.getPath(uuid.NewString()), nil)
}

// sendValid sends a request that passes validation, with id in its path or body wherever one is taken.
func (o operation) sendValid(t *testing.T, client *apptest.Client, id string) *apptest.Response {
	t.Helper()
	path := o.getPath(id)
	switch {
	case o.OperationID == "uploadPhoto":
		return postPhoto(client, id, encodeJPEG(t, 16))
	case o.OperationID == "previewDeclaredHours":
		return client.Upload(path, nil, "hours.csv", fmt.Appendf(nil, "period,employer,hours\n2026-06,%s,8\n", callerText))
	case o.OperationID == "getHoursCheck":
		return client.Get(path + "?period=2026-06")
	case o.method == http.MethodDelete && strings.Contains(o.path, "{id}"):
		return client.Delete(buildDeletePath(path, apptest.NewMutation(0)))
	}
	body, hasBody := buildRequestBodies(id)[o.OperationID]
	require.Equal(t, o.RequestBody != nil, hasBody, "buildRequestBodies needs a body for %s", o.OperationID)
	return client.Send(o.method, path, body)
}

// callerText is in the free text of the requests that sendValid sends.
const callerText = "text-typed-by-the-caller"

func buildRequestBodies(id string) map[string]any {
	site, position := apptest.NewSite(), api.Position{Lat: 45.5, Lng: -73.5}
	site.Notes = callerText
	return map[string]any{
		"requestSignInCode": api.CodeRequest{Email: otherEmail},
		"verifySignInCode":  api.CodeVerification{Email: otherEmail, Code: "wrong"},
		"updateProfile":     api.ProfileFields{Name: new(callerText)},
		"putSite":           site,
		"putPunch":          apptest.NewPunch(),
		"putEntry":          newEntryEdit(0, callerText),
		"putDeclaredHours":  apptest.NewDeclaredHours(),
		"putEmployerAlias":  newEmployerAlias(callerText),
		"createReport":      api.ReportRequest{Id: id, StartDate: "2026-06-01", EndDate: "2026-06-30", Format: api.ReportFormatPdf, Recipient: otherEmail},
		"geocodeAddress":    api.GeocodeRequest{Address: callerText},
		"estimateDistance":  api.DistanceRequest{From: position, To: position},
		"putSubscription":   api.SubscriptionWrite{Channels: []api.AlertChannel{}},
		"putAvailability":   api.AvailabilityWrite{TimeZone: "America/Toronto"},
		"putPushToken":      api.PushTokenWrite{PushToken: callerText},
		"createTicket":      api.TicketRequest{Id: id, Subject: callerText, Body: callerText},
		"publishOffer": api.OfferIntake{
			ExternalId: id, Trade: "electrician", Region: "quebec", Employer: callerText, StartDate: "2026-06-16", ContactInstructions: callerText,
		},
	}
}

// chooseClient returns the client whose token operation accepts.
func chooseClient(server *apptest.Server, user *apptest.Client, operation operation) *apptest.Client {
	if operation.isAdmin() {
		return server.NewClient(apptest.AdminToken)
	}
	return user
}
