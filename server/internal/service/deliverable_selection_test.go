package service

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tramo/server/internal/model"
	"tramo/server/internal/report/reporttest"
)

func TestPhotoLimitRejectsOnlyAPDFAndNamesTheCount(t *testing.T) {
	selection := recordSelection{recordCount: 201, document: reporttest.NewLargeDocument(t, 201, 200)}

	var rejection *model.Error
	require.ErrorAs(t, selection.checkLimits(model.DeliverableFormatPdf), &rejection)

	assert.Equal(t, model.ProblemCodeTooManyPhotos, rejection.Code)
	assert.Equal(t, []int{40_200, 40_000}, []int{*rejection.Count, *rejection.Limit})
	assert.NoError(t, selection.checkLimits(model.DeliverableFormatXlsx))
}
