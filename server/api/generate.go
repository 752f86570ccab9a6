// Package api holds the Go types generated from openapi.yaml. It imports no other
// package of this module, so feature packages can share its record types.
package api

//go:generate go tool oapi-codegen -config models.codegen.yaml openapi.yaml
//go:generate go tool oapi-codegen -config server.codegen.yaml openapi.yaml
