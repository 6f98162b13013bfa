package auth

import (
	"context"
	"net/netip"
	"time"

	"rostra/internal/httpapi"
	"rostra/internal/session"
	"rostra/internal/throttle"
)

var (
	// The tight limit applies to one email from one network, so it affects no other member of a campus.
	signInPairLimit    = throttle.Limit{Name: "sign_in_per_email_and_network", MaxAttempts: 10, Window: 15 * time.Minute}
	signInEmailLimit   = throttle.Limit{Name: "sign_in_per_email", MaxAttempts: 60, Window: time.Hour}
	signInNetworkLimit = throttle.Limit{Name: "sign_in_per_network", MaxAttempts: 500, Window: 15 * time.Minute}
	// trustedNetwork is active for an email and a network after a proof of ownership from that network.
	trustedNetwork = throttle.Limit{Name: "trusted_network", Window: 2 * session.Lifetime}

	mailEmailLimit     = throttle.Limit{Name: "mail_per_email", MaxAttempts: 5, Window: time.Hour}
	mailNetworkLimit   = throttle.Limit{Name: "mail_per_network", MaxAttempts: 1000, Window: time.Hour}
	passwordCheckLimit = throttle.Limit{Name: "password_check_per_session", MaxAttempts: 5, Window: 15 * time.Minute}
)

// getClientNetwork returns the caller's IPv4 address, or the /64 that one IPv6 subscriber controls.
func getClientNetwork(ctx context.Context) string {
	clientIP := httpapi.GetClientIP(ctx)
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}

// listSignInCounters returns the counters that a sign-in attempt consumes. A trusted network is exempt
// from the two shared counters, so other callers' failures cannot lock a member out of it.
func (h Handler) listSignInCounters(ctx context.Context, email string) ([]throttle.Counter, error) {
	network := getClientNetwork(ctx)
	counters := []throttle.Counter{signInPairLimit.NewCounter(email, network)}
	trusted, err := trustedNetwork.NewCounter(email, network).IsActive(ctx, h.DB, h.Now())
	if !trusted {
		counters = append(counters, signInNetworkLimit.NewCounter(network), signInEmailLimit.NewCounter(email))
	}
	return counters, err
}

// trustClientNetwork records that the caller owns email, and clears their failed sign-ins.
func (h Handler) trustClientNetwork(ctx context.Context, email string) error {
	network := getClientNetwork(ctx)
	if err := signInPairLimit.NewCounter(email, network).Reset(ctx, h.DB); err != nil {
		return err
	}
	return trustedNetwork.NewCounter(email, network).Restart(ctx, h.DB, h.Now())
}

// throttleMail limits the messages that callers with no session can cause.
func (h Handler) throttleMail(ctx context.Context, email string) error {
	return throttle.Consume(ctx, h.DB, h.Now(), mailEmailLimit.NewCounter(email), mailNetworkLimit.NewCounter(getClientNetwork(ctx)))
}
