// Package rules holds the pure rules that the app also runs offline, in src/domain. Both
// implementations run the test vectors in api/testdata.
//
// Fields are always passed in display order.
package rules

// Limits of templates and records. Text lengths are in code points.
const (
	MaxTextLength  = 2000
	MaxLabelLength = 200
	MaxUnitLength  = 20

	MaxFieldCount          = 200
	MaxFormulaOperandCount = 20
	MaxFormulaDecimals     = 6

	// MaxNumber bounds the magnitude of a number value. Below it, a float64 holds three decimals
	// exactly.
	MaxNumber = 1e12
	MaxKm     = 100_000

	DefaultMaxPhotoCount = 20
	MaxRecordPhotoCount  = 200
)
