// Package oapi holds the code generated from api/openapi.yaml.
package oapi

//go:generate go tool -modfile=../../../tools/go.mod oapi-codegen -config oapi-codegen.yaml ../../../api/openapi.yaml
