package httpapi

import (
	"cmp"
	"errors"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/clock"
	"aplomb/server/internal/ratelimit"
)

const (
	publicScheme  = "public"
	adminScheme   = "adminToken"
	sessionScheme = "sessionToken"
)

// operationKey holds a Gin route pattern, so that the validator needs no second router.
type operationKey struct {
	method  string
	pattern string
}

// operation is what the guard knows about one operation of openapi.yaml.
type operation struct {
	route             *routers.Route
	securityScheme    string
	maxBodyBytes      int64
	limiter           *ratelimit.Limiter
	validationOptions *openapi3filter.Options
}

func loadOperations(clock clock.Clock, ruleOverride ratelimit.Rule) (map[operationKey]*operation, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	toPattern := strings.NewReplacer("{", ":", "}", "")
	operations := map[operationKey]*operation{}
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			uploadLimit, isUpload := maxUploadBytes[definition.OperationID]
			operations[operationKey{method, toPattern.Replace(path)}] = &operation{
				route:          &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				securityScheme: getSecurityScheme(definition),
				maxBodyBytes:   cmp.Or(uploadLimit, defaultMaxBodyBytes),
				limiter:        ratelimit.New(clock, cmp.Or(ruleOverride, userRules[definition.OperationID], defaultUserRule)),
				validationOptions: &openapi3filter.Options{
					ExcludeRequestBody: isUpload,
					KeepValidatedValue: true,
					AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
				},
			}
			// The guard authenticates. With a requirement left, the validator would buffer each body, uploads included.
			definition.Security = openapi3.NewSecurityRequirements()
		}
	}
	return operations, nil
}

// getSecurityScheme requires a session unless the operation says otherwise.
func getSecurityScheme(definition *openapi3.Operation) string {
	if definition.Security == nil {
		return sessionScheme
	}
	if len(*definition.Security) == 0 {
		return publicScheme
	}
	if _, ok := (*definition.Security)[0][adminScheme]; ok {
		return adminScheme
	}
	return sessionScheme
}

func (o *operation) validateRequest(c *gin.Context) error {
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request: c.Request, PathParams: pathParams, Route: o.route, Options: o.validationOptions,
	})
	if requestErr, ok := errors.AsType[*openapi3filter.RequestError](err); ok {
		return describeViolation(requestErr)
	}
	return err
}

// describeViolation names the offending field without quoting the schema or the body.
func describeViolation(requestErr *openapi3filter.RequestError) error {
	field, reason := "", cmp.Or(requestErr.Reason, "value is missing or malformed")
	if requestErr.Parameter != nil {
		field = requestErr.Parameter.Name
	}
	// allOf wraps the violation of the subschema, so the innermost error is the precise one.
	var schemaErr *openapi3.SchemaError
	for err := requestErr.Err; errors.As(err, &schemaErr); err = schemaErr.Origin {
		field = cmp.Or(strings.Join(schemaErr.JSONPointer(), "."), field)
		reason = cmp.Or(schemaErr.Reason, reason)
	}
	return apperror.NewInvalidField(field, "%s: %s", cmp.Or(field, "request body"), reason).WithCause(requestErr)
}
