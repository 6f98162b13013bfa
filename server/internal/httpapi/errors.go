package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"net"
	"net/http"
	"runtime/debug"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"rostra/internal/problem"
)

// statusClientClosedRequest is the conventional log status of a request that its client abandoned.
const statusClientClosedRequest = 499

// WriteError ends the request with the problem details that correspond to err.
func WriteError(c *gin.Context, err error) {
	refusal := classifyError(err, c.Request.Method)
	if refusal.Status >= http.StatusInternalServerError {
		_ = c.Error(err) // Returns its argument; logRequests reports it.
	}
	c.Abort()
	if c.Writer.Written() {
		return
	}
	body := gin.H{
		"title": http.StatusText(refusal.Status), "status": refusal.Status,
		"code": refusal.Code, "detail": refusal.Detail, "requestId": c.Writer.Header().Get(requestIDHeader),
	}
	if refusal.Fields != nil {
		body["fields"] = refusal.Fields
	}
	maps.Copy(body, refusal.Members)
	c.Header("Content-Type", "application/problem+json")
	c.JSON(refusal.Status, body)
}

func writeBindingError(c *gin.Context, err error) {
	WriteError(c, problem.Invalid("invalid_request", err.Error()))
}

func reportPanic(c *gin.Context, recovered any) {
	WriteError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func classifyError(err error, method string) *problem.Error {
	if refusal, ok := errors.AsType[*problem.Error](err); ok {
		return refusal
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return problem.New(http.StatusRequestEntityTooLarge, "body_too_large", fmt.Sprintf("the body exceeds %d bytes", tooLarge.Limit))
	}
	if errors.Is(err, pgx.ErrNoRows) {
		return newUnknownRecordError(method, "the id names no record of this institution")
	}
	if errors.Is(err, context.Canceled) {
		return problem.New(statusClientClosedRequest, "request_cancelled", "the client closed the connection")
	}
	if isConnectionFailure(err) {
		return newUnavailableError()
	}
	if databaseErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return classifyDatabaseError(databaseErr, method)
	}
	return newInternalError()
}

// classifyDatabaseError maps a SQLSTATE to a problem. A violated constraint's name is the problem's code.
func classifyDatabaseError(err *pgconn.PgError, method string) *problem.Error {
	violation := "the request violates constraint " + err.ConstraintName
	switch {
	case err.Code == "23505" || err.Code == "23P01": // unique_violation, exclusion_violation
		return problem.Conflict(err.ConstraintName, violation)
	case err.Code == "23514": // check_violation
		return problem.Invalid(err.ConstraintName, violation)
	case err.Code == "23503" && method == http.MethodDelete: // foreign_key_violation
		return problem.Conflict("record_in_use", "rows of "+err.TableName+" refer to the record")
	case err.Code == "23503":
		return newUnknownRecordError(method, "an id in the request names no record of this institution")
	case err.Code == "22021" || err.Code == "22P05": // character_not_in_repertoire, untranslatable_character
		return problem.Invalid("invalid_text", "text contains a NUL byte or invalid UTF-8")
	case err.Code == "22003": // numeric_value_out_of_range
		return problem.Invalid("number_out_of_range", "a number exceeds the range that can be stored")
	case strings.HasPrefix(err.Code, "57"), strings.HasPrefix(err.Code, "53"), strings.HasPrefix(err.Code, "40"):
		// Operator intervention, insufficient resources and transaction rollback: a retry can succeed.
		return newUnavailableError()
	default:
		return newInternalError()
	}
}

func isConnectionFailure(err error) bool {
	_, connectFailed := errors.AsType[*pgconn.ConnectError](err)
	_, networkFailed := errors.AsType[net.Error](err)
	return connectFailed || networkFailed || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed) || pgconn.SafeToRetry(err)
}

func newUnknownRecordError(method, detail string) *problem.Error {
	if method == http.MethodGet {
		return problem.New(http.StatusNotFound, "unknown_record", detail)
	}
	return problem.Forbidden("unknown_record", detail)
}

func newUnavailableError() *problem.Error {
	return problem.New(http.StatusServiceUnavailable, "database_unavailable", "the database did not complete the request; retry it")
}

func newInternalError() *problem.Error {
	return problem.New(http.StatusInternalServerError, "internal_error", "the server failed; its log has the cause under requestId")
}
