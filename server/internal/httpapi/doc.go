// Package httpapi implements the HTTP API that api/openapi.yaml defines.
package httpapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml
