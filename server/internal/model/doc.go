// Package model holds the domain types, most of which are generated from api/openapi.yaml.
package model

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml
