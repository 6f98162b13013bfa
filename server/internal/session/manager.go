package session

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/problem"
)

const (
	// Lifetime is the longest that a session lasts after sign-in.
	Lifetime = 30 * 24 * time.Hour
	// idleTimeout ends a session that makes no request.
	idleTimeout = 14 * 24 * time.Hour
	// minExtension limits a session to one write an hour, however many requests it makes.
	minExtension = time.Hour
)

// Manager creates sessions and resolves their tokens to actors.
type Manager struct {
	DB     *pgxpool.Pool
	Secret []byte
	Now    func() time.Time
}

// Create stores a session for accountID and returns its token.
func (m *Manager) Create(ctx context.Context, db database.Querier, accountID uuid.UUID) (string, error) {
	return m.CreateForDevice(ctx, db, accountID, "")
}

// CreateForDevice is Create with the name under which the account's owner sees the session.
func (m *Manager) CreateForDevice(ctx context.Context, db database.Querier, accountID uuid.UUID, deviceName string) (string, error) {
	sessionID, now := uuid.New(), m.Now()
	_, err := db.Exec(ctx, `INSERT INTO sessions (id, account_id, created_at, expires_at, device_name) VALUES ($1, $2, $3, $4, nullif($5, ''))`,
		sessionID, accountID, now, now.Add(idleTimeout), deviceName)
	if err != nil {
		return "", fmt.Errorf("insert session: %w", err)
	}
	return m.signToken(sessionID, accountID, now)
}

// ReplaceToken gives actor's session a new id, which invalidates its token, and returns the new token.
// The session keeps its device name and its expiry. It returns a 401 when the session has ended.
func (m *Manager) ReplaceToken(ctx context.Context, tx pgx.Tx, actor Actor) (string, error) {
	sessionID := uuid.New()
	createdAt, err := database.QueryValue[time.Time](ctx, tx, `UPDATE sessions SET id = $2 WHERE id = $1 RETURNING created_at`, actor.SessionID, sessionID)
	if errors.Is(err, pgx.ErrNoRows) {
		return "", newInvalidTokenError()
	}
	if err != nil {
		return "", fmt.Errorf("replace session id: %w", err)
	}
	return m.signToken(sessionID, actor.ID, createdAt)
}

func (m *Manager) signToken(sessionID, accountID uuid.UUID, createdAt time.Time) (string, error) {
	claims := jwt.RegisteredClaims{ID: sessionID.String(), Subject: accountID.String(), ExpiresAt: jwt.NewNumericDate(createdAt.Add(Lifetime))}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(m.Secret)
}

// Authenticate verifies token and loads its actor.
func (m *Manager) Authenticate(ctx context.Context, token string) (Actor, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return m.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(m.Now))
	sessionID, idErr := uuid.Parse(claims.ID)
	if err != nil || idErr != nil {
		return Actor{}, newInvalidTokenError()
	}
	return m.LoadActor(ctx, sessionID)
}

// LoadActor reads the session's role and active flag, so a change applies to the next request.
func (m *Manager) LoadActor(ctx context.Context, sessionID uuid.UUID) (Actor, error) {
	actor := Actor{SessionID: sessionID, Now: m.Now()}
	var institutionID *uuid.UUID
	var timeZone string
	var active bool
	var createdAt, expiresAt time.Time
	err := m.DB.QueryRow(ctx, `
		SELECT sessions.account_id, staff.institution_id, coalesce(staff.role, ''), coalesce(staff.name, ''),
			coalesce(staff.active AND institutions.deleted_at IS NULL, true),
			coalesce(institutions.academic_year, ''), coalesce(institutions.time_zone, 'UTC'),
			sessions.created_at, sessions.expires_at,
			institutions.two_step_required IS true
				AND (SELECT true FROM authenticators WHERE authenticators.account_id = sessions.account_id) IS NULL
		FROM sessions
		LEFT JOIN staff ON staff.id = sessions.account_id
		LEFT JOIN institutions ON institutions.id = staff.institution_id
		WHERE sessions.id = $1 AND sessions.expires_at > $2`, sessionID, actor.Now,
	).Scan(&actor.ID, &institutionID, &actor.Role, &actor.Name, &active, &actor.AcademicYear, &timeZone, &createdAt, &expiresAt,
		&actor.NeedsTwoStepSetup)
	if errors.Is(err, pgx.ErrNoRows) {
		return Actor{}, newInvalidTokenError()
	}
	if err != nil {
		return Actor{}, fmt.Errorf("load session: %w", err)
	}
	if !active {
		return Actor{}, newAccountDisabledError()
	}
	if err := m.extendSession(ctx, sessionID, createdAt, expiresAt); err != nil {
		return Actor{}, fmt.Errorf("extend session: %w", err)
	}
	if institutionID != nil {
		actor.InstitutionID = *institutionID
	}
	location, err := calendar.LoadLocation(timeZone)
	if err != nil {
		return Actor{}, err
	}
	actor.Now = actor.Now.In(location)
	return actor, nil
}

// CheckEnabled returns the 403 that LoadActor would return for a session of accountID, if there is one.
func CheckEnabled(ctx context.Context, db database.Querier, accountID uuid.UUID) error {
	isDisabled, err := database.QueryValue[bool](ctx, db, `
		SELECT EXISTS (
			SELECT FROM staff JOIN institutions ON institutions.id = staff.institution_id
			WHERE staff.id = $1 AND NOT (staff.active AND institutions.deleted_at IS NULL))`, accountID)
	if isDisabled {
		return newAccountDisabledError()
	}
	return err
}

// extendSession restarts the idle timeout, up to the session's Lifetime.
func (m *Manager) extendSession(ctx context.Context, sessionID uuid.UUID, createdAt, expiresAt time.Time) error {
	now := m.Now()
	extended := now.Add(min(idleTimeout, createdAt.Add(Lifetime).Sub(now)))
	if extended.Sub(expiresAt) < minExtension {
		return nil
	}
	_, err := m.DB.Exec(ctx, `UPDATE sessions SET expires_at = $2 WHERE id = $1`, sessionID, extended)
	return err
}

func newInvalidTokenError() error {
	return problem.Unauthorized("invalid_token", "the bearer token is missing, invalid or expired")
}

func newAccountDisabledError() error {
	return problem.Forbidden("account_disabled", "Account disabled")
}
