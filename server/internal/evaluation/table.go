package evaluation

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"slices"
	"strconv"
	"strings"
	"time"

	"golang.org/x/text/encoding/unicode"

	"rimeline/server/internal/surface"
)

// delimiters are those that spreadsheets write.
var delimiters = []rune{',', ';', '\t'}

// timeLayouts are the ISO 8601 forms. Others, such as 01/02/2027, are ambiguous.
var timeLayouts = []string{
	time.RFC3339, "2006-01-02T15:04:05Z0700", "2006-01-02T15:04:05Z07", "2006-01-02T15:04:05",
	"2006-01-02T15:04Z07:00", "2006-01-02T15:04",
}

// missingMarkers are the lower-case ways in which data tools write a missing number.
var missingMarkers = []string{"", "nan", "na", "n/a", "null"}

var (
	lineEndNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	numberNormalizer  = strings.NewReplacer(",", ".", "−", "-")
)

// record is the current row of a CSV file. Its parse methods keep their first failure in err.
type record struct {
	reader *csv.Reader
	header []string
	fields []string
	line   int
	err    error
}

// readTable calls visit for each row below the header, which must name every one of columns.
func readTable(directory fs.FS, fileName string, columns []string, visit func(*record)) error {
	content, err := fs.ReadFile(directory, fileName)
	if err != nil {
		return fmt.Errorf("read table: %w", err)
	}
	text, err := unicode.UTF8BOM.NewDecoder().Bytes(content)
	if err != nil {
		return fmt.Errorf("decode %s: %w", fileName, err)
	}
	row, err := findHeader(lineEndNormalizer.Replace(string(text)), columns)
	if err != nil {
		return fmt.Errorf("%s: %w", fileName, err)
	}
	for row.advance() {
		visit(row)
	}
	if row.fields == nil {
		row.fail(columns[0], "no data row follows the header")
	}
	if row.err != nil {
		return fmt.Errorf("%s: %w", fileName, row.err)
	}
	return nil
}

// findHeader returns the first row that names any of columns, under the delimiter that reveals it.
func findHeader(text string, columns []string) (*record, error) {
	for _, delimiter := range delimiters {
		reader := csv.NewReader(strings.NewReader(text))
		reader.Comma, reader.FieldsPerRecord, reader.TrimLeadingSpace = delimiter, -1, delimiter != '\t'
		for header, err := reader.Read(); !errors.Is(err, io.EOF); header, err = reader.Read() {
			for index, name := range header {
				header[index] = strings.ToLower(strings.Join(strings.Fields(name), "_"))
			}
			if err == nil && slices.ContainsFunc(header, func(name string) bool { return slices.Contains(columns, name) }) {
				row := &record{reader: reader, header: header}
				row.line, _ = reader.FieldPos(0)
				row.requireColumns(columns)
				return row, row.err
			}
		}
	}
	return nil, fmt.Errorf("line 1, column %s: expected a UTF-8 header with %s", columns[0], strings.Join(columns, ", "))
}

func (r *record) requireColumns(columns []string) {
	for _, column := range columns {
		index := slices.Index(r.header, column)
		if index < 0 {
			r.fail(column, "missing from the header")
		} else if slices.Contains(r.header[index+1:], column) {
			r.fail(column, "repeated in the header")
		}
	}
}

// advance moves to the next row that is not blank. It returns false at the end or after a failure.
func (r *record) advance() bool {
	for r.err == nil {
		fields, err := r.reader.Read()
		if errors.Is(err, io.EOF) {
			return false
		}
		if err != nil {
			r.err = err
			return false
		}
		r.line, _ = r.reader.FieldPos(0)
		switch columnCount := len(r.header); {
		case isBlank(fields):
		case len(fields) < columnCount:
			r.fail(r.header[len(fields)], fmt.Sprintf("row has %d fields, header has %d", len(fields), columnCount))
		case len(fields) > columnCount:
			r.fail(strconv.Itoa(columnCount+1), fmt.Sprintf("row has %d fields, header has %d", len(fields), columnCount))
		default:
			r.fields = fields
			return true
		}
	}
	return false
}

func isBlank(fields []string) bool {
	return strings.TrimSpace(strings.Join(fields, "")) == ""
}

func (r *record) fail(column, problem string) {
	if r.err == nil {
		r.err = fmt.Errorf("line %d, column %s: %s", r.line, column, problem)
	}
}

func (r *record) getText(column string) string {
	return strings.TrimSpace(r.fields[slices.Index(r.header, column)])
}

// parseNumber returns a missing Value for any of missingMarkers. The range catches sentinels such
// as −999 and values in another unit.
func (r *record) parseNumber(column string, lowest, highest float64) surface.Value {
	text := r.getText(column)
	if slices.Contains(missingMarkers, strings.ToLower(text)) {
		return surface.Missing()
	}
	value, err := strconv.ParseFloat(numberNormalizer.Replace(text), 64)
	if err != nil || value < lowest || value > highest {
		r.fail(column, fmt.Sprintf("%q is not a number from %g to %g", text, lowest, highest))
	}
	return value
}

func (r *record) parseRequiredNumber(column string, lowest, highest float64) float64 {
	value := r.parseNumber(column, lowest, highest)
	if surface.IsMissing(value) {
		r.fail(column, "required value is missing")
	}
	return value
}

// parseHour returns Unix seconds. A time without an offset is UTC.
func (r *record) parseHour(column string) int64 {
	text := r.getText(column)
	for _, layout := range timeLayouts {
		parsed, err := time.Parse(layout, strings.ToUpper(strings.Replace(text, " ", "T", 1)))
		if err == nil && parsed.Truncate(time.Hour).Equal(parsed) {
			return parsed.Unix()
		}
	}
	r.fail(column, fmt.Sprintf("%q is not a whole hour in the form 2027-01-31T06:00:00Z", text))
	return 0
}
