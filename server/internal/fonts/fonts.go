// Package fonts embeds the TrueType fonts of PDF reports and photo watermarks.
package fonts

import _ "embed"

// Regular is Lato Regular.
//
//go:embed Lato-Regular.ttf
var Regular []byte

// Bold is Lato Bold.
//
//go:embed Lato-Bold.ttf
var Bold []byte

// Black is Lato Black.
//
//go:embed Lato-Black.ttf
var Black []byte

// Fallback is DejaVu Sans, which has the symbols and scripts that Lato lacks.
//
//go:embed DejaVuSans.ttf
var Fallback []byte
