package httpapi

import (
	"bytes"
	"crypto/sha256"

	"github.com/gofiber/fiber/v3"
	"github.com/maypok86/otter/v2"
	"github.com/valyala/fasthttp"
)

// maxCachedBodyCount bounds the compressed runs in memory, at under 10 kB each.
const maxCachedBodyCount = 1024

// newGzipCache compresses each distinct response body once. Compression is a third of the cost of a forecast, and
// all users of a searched place receive the same bytes. The key is the body's hash, so an entry is never stale.
func newGzipCache() fiber.Handler {
	const encoding = "gzip"
	cache := otter.Must(&otter.Options[[sha256.Size]byte, []byte]{MaximumSize: maxCachedBodyCount})
	return func(c fiber.Ctx) error {
		if err := c.Next(); err != nil || c.AcceptEncoding() == "" || c.AcceptsEncodings(encoding) == "" {
			return err
		}
		body := c.Response().Body()
		key := sha256.Sum256(body)
		compressed, ok := cache.GetIfPresent(key)
		if !ok {
			compressed = bytes.Clone(fasthttp.AppendGzipBytes(nil, body)) // Clone drops the spare capacity.
			cache.Set(key, compressed)
		}
		c.Set(fiber.HeaderContentEncoding, encoding)
		return c.Send(compressed)
	}
}
