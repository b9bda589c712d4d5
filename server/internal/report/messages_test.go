package report

import (
	"reflect"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEveryMessageExistsInEveryLanguage(t *testing.T) {
	for _, messages := range []Messages{english, spanish} {
		for field, value := range reflect.ValueOf(messages).Fields() {
			assert.False(t, value.IsZero(), "%s in %s", field.Name, messages.tag)
		}
	}
}
