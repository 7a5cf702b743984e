package api

import (
	"bytes"
	"net/netip"
	"slices"
	"strings"

	"github.com/gofiber/fiber/v2"
)

func (h *handlers) limitByIP(c *fiber.Ctx) error {
	if err := h.Auth.CountIPRequest(c.UserContext(), h.resolveClientIP(c)); err != nil {
		return err
	}
	return c.Next()
}

// resolveClientIP returns the nearest hop that is not a trusted proxy. Fiber's c.IP returns the
// leftmost X-Forwarded-For entry, which the client controls.
func (h *handlers) resolveClientIP(c *fiber.Ctx) netip.Addr {
	peerAddress, _ := netip.AddrFromSlice(c.Context().RemoteIP())
	address := peerAddress.Unmap()

	forwardedFor := bytes.Join(c.Request().Header.PeekAll(fiber.HeaderXForwardedFor), []byte(","))
	for _, entry := range slices.Backward(strings.Split(string(forwardedFor), ",")) {
		forwardedAddress, err := netip.ParseAddr(strings.TrimSpace(entry))
		if err != nil || !h.isTrustedProxy(address) {
			break
		}
		address = forwardedAddress.Unmap()
	}
	return address
}

func (h *handlers) isTrustedProxy(address netip.Addr) bool {
	return slices.ContainsFunc(h.TrustedProxies, func(network netip.Prefix) bool { return network.Contains(address) })
}
