package complaint

// color is 0xRRGGBB. The values are the app's light theme.
type color int

const (
	white             color = 0xFFFFFF
	textColor         color = 0x0F172A
	mutedTextColor    color = 0x566579
	borderColor       color = 0xE2E8F0
	mutedSurfaceColor color = 0xF1F5F9
	primaryColor      color = 0xC2410C
	primaryDarkColor  color = 0x9A3412
	primaryTintColor  color = 0xFFEDD5
	bannerCircleColor color = 0xCE5B28
	successColor      color = 0x166534
	successTintColor  color = 0xDCFCE7
	dangerColor       color = 0xB91C1C
	dangerTintColor   color = 0xFEE2E2
	warningColor      color = 0x92400E
)

func (c color) toRGB() (red, green, blue int) {
	return int(c >> 16), int(c >> 8 & 0xFF), int(c & 0xFF)
}

type textStyle struct {
	size   float64
	isBold bool
	color  color
}

var (
	headingStyle     = textStyle{13, true, textColor}
	subheadingStyle  = textStyle{10, true, textColor}
	bodyStyle        = textStyle{8.5, false, textColor}
	boldStyle        = textStyle{8.5, true, textColor}
	captionStyle     = textStyle{7.5, false, mutedTextColor}
	boldCaptionStyle = textStyle{7.5, true, mutedTextColor}
)

func (s textStyle) withColor(replacement color) textStyle {
	s.color = replacement
	return s
}
