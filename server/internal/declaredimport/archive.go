package declaredimport

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"slices"

	"golang.org/x/net/html/charset"
)

const (
	maxUnzippedBytes     = 20 << 20
	maxSharedStringBytes = 32 << 10
	maxNumberFormatBytes = 1 << 10
)

// isArchiveWithinLimits bounds the size of one decoded row. excelize copies a shared string and
// parses a number format for every cell that uses them, so a small file can expand without limit.
func isArchiveWithinLimits(content []byte) bool {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return false
	}
	remainingBytes := uint64(maxUnzippedBytes)
	for _, part := range archive.File {
		if part.UncompressedSize64 > remainingBytes {
			return false
		}
		remainingBytes -= part.UncompressedSize64
	}
	return !slices.ContainsFunc(archive.File, exceedsPartLimits)
}

func exceedsPartLimits(part *zip.File) bool {
	reader, err := part.Open()
	if err != nil {
		return true
	}
	defer func() { _ = reader.Close() }()
	decoder := xml.NewDecoder(reader)
	decoder.CharsetReader = charset.NewReaderLabel
	var counter partCounter
	for {
		token, err := decoder.RawToken()
		if err != nil {
			return false // The part has ended, or is an image or other data that excelize cannot decode either.
		}
		if counter.addToken(token); counter.exceedsLimits() {
			return true
		}
	}
}

// partCounter measures the current row, shared string and number format of an XML part.
type partCounter struct {
	valueCount, sharedStringBytes, numberFormatBytes int
	// Charts also hold v elements, and drawings hold long text.
	isInRows, isInSharedStrings bool
}

func (c *partCounter) addToken(token xml.Token) {
	switch typed := token.(type) {
	case xml.CharData:
		if c.isInSharedStrings {
			c.sharedStringBytes += len(typed)
		}
	case xml.StartElement:
		switch typed.Name.Local {
		case "row":
			c.isInRows, c.valueCount = true, 0
		case "v":
			c.valueCount++
		case "si":
			c.isInSharedStrings, c.sharedStringBytes = true, 0
		case "numFmt":
			for _, attribute := range typed.Attr {
				c.numberFormatBytes = max(c.numberFormatBytes, len(attribute.Value))
			}
		}
	}
}

func (c *partCounter) exceedsLimits() bool {
	return (c.isInRows && c.valueCount > maxColumnCount) || c.sharedStringBytes > maxSharedStringBytes || c.numberFormatBytes > maxNumberFormatBytes
}
