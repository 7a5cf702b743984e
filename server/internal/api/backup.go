package api

import (
	"fmt"
	"regexp"
	"strings"

	"github.com/gofiber/fiber/v2"

	"regulars/server/internal/backup"
)

const gzipEncoding = "gzip"

// etagPattern allows the weak prefix, which a proxy adds when it changes a response's encoding.
var etagPattern = regexp.MustCompile(`^(?:W/)?"([!#-~]+)"$`)

func (h *handlers) putBackup(c *fiber.Ctx) error {
	encoding := strings.ToLower(c.Get(fiber.HeaderContentEncoding))
	if encoding != "" && encoding != gzipEncoding {
		return errUnsupportedEncoding
	}
	precondition, err := parsePrecondition(c.GetReqHeaders())
	if err != nil {
		return err
	}

	// c.Body would decompress without a size limit, and c.BodyRaw would copy the upload.
	upload := backup.Upload{Body: c.Request().Body(), IsGzip: encoding == gzipEncoding}
	checksum, err := h.Backup.SaveSnapshot(c.UserContext(), getUserID(c), upload, precondition)
	if err != nil {
		return err
	}
	setETag(c, checksum)
	return c.SendStatus(fiber.StatusNoContent)
}

func (h *handlers) getBackup(c *fiber.Ctx) error {
	snapshot, err := h.Backup.LoadSnapshot(c.UserContext(), getUserID(c))
	if err != nil {
		return err
	}
	setETag(c, snapshot.Checksum)
	c.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSONCharsetUTF8)
	c.Vary(fiber.HeaderAcceptEncoding)

	// AcceptsEncodings accepts everything when the header is absent.
	if c.Get(fiber.HeaderAcceptEncoding) != "" && c.AcceptsEncodings(gzipEncoding) != "" {
		c.Set(fiber.HeaderContentEncoding, gzipEncoding)
		return c.Send(snapshot.GzipContent)
	}
	content, err := snapshot.OpenJSON()
	if err != nil {
		return fmt.Errorf("decompress snapshot for user_id=%s: %w", snapshot.UserID, err)
	}
	return c.SendStream(content)
}

func setETag(c *fiber.Ctx, checksum string) {
	c.Set(fiber.HeaderETag, `"`+checksum+`"`)
}

// parsePrecondition rejects an empty or malformed header, so that it never causes an unconditional write.
func parsePrecondition(headers map[string][]string) (backup.Precondition, error) {
	ifMatch, ifNoneMatch := headers[fiber.HeaderIfMatch], headers[fiber.HeaderIfNoneMatch]
	switch {
	case len(ifMatch) == 0 && len(ifNoneMatch) == 0:
		return backup.Precondition{}, nil
	case len(ifMatch) == 0 && len(ifNoneMatch) == 1 && ifNoneMatch[0] == "*":
		return backup.Precondition{MustNotExist: true}, nil
	case len(ifMatch) == 1 && len(ifNoneMatch) == 0:
		if match := etagPattern.FindStringSubmatch(ifMatch[0]); match != nil {
			return backup.Precondition{Checksum: match[1]}, nil
		}
	}
	return backup.Precondition{}, errInvalidPrecondition
}
