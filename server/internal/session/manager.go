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

// Lifetime is how long a session lasts after sign-in.
const Lifetime = 30 * 24 * time.Hour

// Manager creates sessions and resolves their tokens to actors.
type Manager struct {
	DB     *pgxpool.Pool
	Secret []byte
	Now    func() time.Time
}

// Create stores a session for accountID and returns its token.
func (m *Manager) Create(ctx context.Context, db database.Querier, accountID uuid.UUID) (string, error) {
	sessionID, now := uuid.New(), m.Now()
	expiresAt := now.Add(Lifetime)
	_, err := db.Exec(ctx, `INSERT INTO sessions (id, account_id, created_at, expires_at) VALUES ($1, $2, $3, $4)`,
		sessionID, accountID, now, expiresAt)
	if err != nil {
		return "", fmt.Errorf("insert session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: sessionID.String(), Subject: accountID.String(), ExpiresAt: jwt.NewNumericDate(expiresAt)}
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
	err := m.DB.QueryRow(ctx, `
		SELECT sessions.account_id, staff.institution_id, coalesce(staff.role, ''), coalesce(staff.name, ''),
			coalesce(staff.active, true), coalesce(institutions.academic_year, ''), coalesce(institutions.time_zone, 'UTC')
		FROM sessions
		LEFT JOIN staff ON staff.id = sessions.account_id
		LEFT JOIN institutions ON institutions.id = staff.institution_id
		WHERE sessions.id = $1 AND sessions.expires_at > $2`, sessionID, actor.Now,
	).Scan(&actor.ID, &institutionID, &actor.Role, &actor.Name, &active, &actor.AcademicYear, &timeZone)
	if errors.Is(err, pgx.ErrNoRows) {
		return Actor{}, newInvalidTokenError()
	}
	if err != nil {
		return Actor{}, fmt.Errorf("load session: %w", err)
	}
	if !active {
		return Actor{}, problem.Forbidden("account_disabled", "Account disabled")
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

func newInvalidTokenError() error {
	return problem.Unauthorized("invalid_token", "the bearer token is missing, invalid or expired")
}
