package httpapi_test

import (
	"testing"

	"tramo/server/internal/apitest"
)

func TestMain(m *testing.M) {
	apitest.Main(m)
}
