package twostep

import (
	"context"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/mail"
	"rostra/internal/session"
)

// change is the audit action and the mail that report one change to a member's second factor.
type change struct {
	action, subject, summary string
}

var (
	turnedOn = change{
		"two_step.turned_on", "Two-step sign-in is on for your Rostra account",
		"Signing in to Rostra now takes a code from your authenticator app. Your other devices were signed out.",
	}
	authenticatorReplaced = change{
		"authenticator.replaced", "Your Rostra authenticator app was changed",
		"A new authenticator app was set up for your Rostra account. The earlier one and its recovery codes no longer work, and your other devices were signed out.",
	}
	recoveryCodesReplaced = change{
		"recovery_codes.replaced", "Your Rostra recovery codes were replaced",
		"New recovery codes were made for your Rostra account. The earlier ones no longer work.",
	}
	turnedOff = change{
		"two_step.turned_off", "Two-step sign-in is off for your Rostra account",
		"Your password alone now signs in to Rostra. Your other devices were signed out.",
	}
	resetByColleague = change{
		"two_step.reset", "Two-step sign-in was reset for your Rostra account",
		"HR or Management removed your authenticator app and recovery codes, and signed out your devices. Sign in with your password, then set up two-step sign-in again.",
	}
)

const unexpectedChangeAdvice = "\n\nIf you didn't expect this, change your password now and tell your institution's management.\n"

func reportChange(ctx context.Context, tx pgx.Tx, actor session.Actor, member api.Staff, made change) error {
	if err := mail.Enqueue(ctx, tx, mail.Message{Recipient: member.Email, Subject: made.subject, Body: made.summary + unexpectedChangeAdvice}); err != nil {
		return err
	}
	return audit.Record(ctx, tx, actor, audit.Entry{Topic: api.TopicStaff, Action: made.action, RecordID: member.ID, RecordLabel: member.Name})
}
