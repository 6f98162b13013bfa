package requests

import (
	"cmp"
	"context"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"rostra/api"
	"rostra/dev/demo"
	"rostra/dev/examples"
	"rostra/dev/mailcatcher"
)

// rangeDayCount is the length of the date ranges in built requests. They end today.
const rangeDayCount = 30

// Target is a running server with a demo college.
type Target struct {
	URL     string
	DB      *pgxpool.Pool
	College *demo.College
	// GetToken returns a bearer token of the account, the same one on each call.
	GetToken func(accountID uuid.UUID) (string, error)
	// Inbox holds the mail that has left the outbox. It is nil when the server delivers none.
	Inbox *mailcatcher.Catcher
}

// Builder builds requests for a target. After a failure its results are meaningless and Err reports the cause.
type Builder struct {
	Target
	ctx   context.Context
	index int
	err   error
}

// NewBuilder returns a builder whose requests succeed, in any order, together with those of every other
// index. The exceptions are rollOverYear and deleteInstitution, which succeed once.
func (t Target) NewBuilder(ctx context.Context, index int) *Builder {
	return &Builder{Target: t, ctx: ctx, index: index}
}

// Err returns the builder's first failure.
func (b *Builder) Err() error {
	return b.err
}

func (b *Builder) recordError(err error) {
	b.err = cmp.Or(b.err, err)
}

// Build returns the operation's required fields, taken from the examples and with real ids and dates,
// completed by its entry in adjustments. It creates the records that the request consumes.
func (b *Builder) Build(operation api.Operation) Request {
	built := Request{Operation: operation, AccountID: b.chooseCaller(operation), Parameters: Object{}, ContentType: "application/json"}
	for _, parameter := range ListParameters(operation) {
		if parameter.Name == "id" {
			built.Parameters["id"] = b.FindPathID(operation.Path)
		} else if parameter.Required {
			built.Parameters[parameter.Name] = b.BuildValue(parameter.Name, parameter.Schema.Value)
		}
	}
	if schema := FindBodySchema(operation); schema != nil {
		built.Body = b.BuildValue("", schema).(Object)
	}
	if adjust, found := adjustments[operation.ID]; found {
		adjust(b, &built)
	}
	if b.err != nil {
		b.err = fmt.Errorf("build %s: %w", operation.ID, b.err)
	}
	return built
}

// chooseCaller prefers Management, which reads the most.
func (b *Builder) chooseCaller(operation api.Operation) uuid.UUID {
	switch {
	case operation.Allows(api.CallerPublic):
		return uuid.Nil
	case operation.Allows(string(api.RoleManagement)):
		return b.College.Management.ID
	default:
		return b.College.Admin.ID
	}
}

// BuildValue returns a valid value of the field. An object has its required members only.
func (b *Builder) BuildValue(field string, schema *openapi3.Schema) any {
	switch {
	case IsID(schema) && IsClientMadeID(field):
		return uuid.NewString()
	case IsID(schema):
		return b.FindFieldID(field)
	case field == "from":
		return b.formatDate(1 - rangeDayCount)
	case UnwrapSchema(schema).Format == "date":
		return b.formatDate(0)
	case schema.Items != nil:
		return []any{b.BuildValue(field, schema.Items.Value)}
	case len(schema.Properties) > 0:
		object := Object{}
		for _, name := range schema.Required {
			object[name] = b.BuildValue(name, schema.Properties[name].Value)
		}
		return object
	default:
		return examples.Build(schema)
	}
}

func (b *Builder) formatDate(daysAfterToday int) string {
	return b.College.Today.AddDays(daysAfterToday).String()
}

// getSection returns the section that the builder's requests concern, or one that follows it by offset.
func (b *Builder) getSection(offset int) demo.Section {
	return b.College.Sections[(b.index+offset)%len(b.College.Sections)]
}
