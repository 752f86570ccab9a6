package httpapi

import (
	"context"
	"crypto/subtle"
	"net/http"
	"net/netip"
	"strings"

	"github.com/gin-gonic/gin"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/auth"
	"aplomb/server/internal/ratelimit"
)

const (
	identityKey    = "identity"
	ipv6PrefixBits = 64
)

// requestGuard decides whether a request reaches its handler.
type requestGuard struct {
	operations     map[operationKey]*operation
	auth           *auth.Service
	adminToken     string
	addressLimiter *ratelimit.Limiter
}

func getIdentity(ctx context.Context) auth.Identity {
	return ctx.Value(identityKey).(auth.Identity)
}

func getUserID(ctx context.Context) string {
	return getIdentity(ctx).UserID
}

func getSessionID(ctx context.Context) string {
	return getIdentity(ctx).SessionID
}

// admitPage guards the routes outside openapi.yaml, which do their own authentication.
func (g *requestGuard) admitPage(c *gin.Context) error {
	if err := limitBody(c, defaultMaxBodyBytes); err != nil {
		return err
	}
	return g.addressLimiter.Take(getAddressKey(c))
}

// admitOperation reads the body last, so that a refused caller costs little.
func (g *requestGuard) admitOperation(c *gin.Context) error {
	operation := g.operations[operationKey{c.Request.Method, c.FullPath()}]
	if err := limitBody(c, operation.maxBodyBytes); err != nil {
		return err
	}
	callerKey, err := g.authenticate(c, operation.securityScheme)
	if callerKey == "" {
		if limitErr := g.addressLimiter.Take(getAddressKey(c)); limitErr != nil {
			return limitErr
		}
	} else {
		err = operation.limiter.Take(callerKey)
	}
	if err != nil {
		return err
	}
	return operation.validateRequest(c)
}

// authenticate returns the caller's rate limit key, or "" if the request has no valid credentials.
func (g *requestGuard) authenticate(c *gin.Context, securityScheme string) (string, error) {
	token := getBearerToken(c.Request)
	switch securityScheme {
	case publicScheme:
		return "", nil
	case adminScheme:
		if g.adminToken == "" || subtle.ConstantTimeCompare([]byte(token), []byte(g.adminToken)) != 1 {
			return "", apperror.New(api.ErrorCodeUnauthorized, "the bearer token is not ADMIN_TOKEN")
		}
		return adminScheme, nil
	default:
		identity, err := g.auth.Authenticate(c.Request.Context(), token)
		c.Set(identityKey, identity)
		return identity.UserID, err
	}
}

func getBearerToken(request *http.Request) string {
	scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// getAddressKey groups IPv6 addresses by network, since one client holds a whole /64.
func getAddressKey(c *gin.Context) string {
	clientIP := c.ClientIP()
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6PrefixBits).Masked().String()
	}
	return clientIP
}

func limitBody(c *gin.Context, maxBytes int64) error {
	if c.Request.ContentLength > maxBytes {
		return &http.MaxBytesError{Limit: maxBytes}
	}
	if c.Request.Body != http.NoBody {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
	}
	return nil
}
