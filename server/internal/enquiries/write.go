package enquiries

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/problem"
	"rostra/internal/session"
)

// CreateEnquiry records an enquiry with status new. A phone that another enquiry has is accepted.
func (h Handler) CreateEnquiry(ctx context.Context, request api.CreateEnquiryRequestObject) (api.CreateEnquiryResponseObject, error) {
	actor := session.GetActor(ctx)
	enquiry, created, err := database.CreateOnce(ctx, h.DB, request.Body.ID,
		func(tx pgx.Tx, id uuid.UUID) (api.Enquiry, error) { return getEnquiry(ctx, tx, actor, id) },
		func(tx pgx.Tx, id uuid.UUID) (api.Enquiry, error) {
			return insertEnquiry(ctx, tx, actor, id, *request.Body)
		})
	if created {
		return api.CreateEnquiry201JSONResponse(enquiry), err
	}
	return api.CreateEnquiry200JSONResponse(enquiry), err
}

// UpdateEnquiry edits an enquiry's details, or marks an open one interested or lost.
func (h Handler) UpdateEnquiry(ctx context.Context, request api.UpdateEnquiryRequestObject) (api.UpdateEnquiryResponseObject, error) {
	actor, edit := session.GetActor(ctx), *request.Body
	enquiry, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.Enquiry, error) {
		before, err := lockEnquiry(ctx, tx, actor, request.ID)
		if err != nil {
			return before, err
		}
		if err := checkEdit(before, edit); err != nil {
			return before, err
		}
		_, err = tx.Exec(ctx, `
			UPDATE enquiries SET
				name = coalesce(btrim(@name), name), phone = coalesce(btrim(@phone), phone), email = coalesce(btrim(@email), email),
				course = coalesce(btrim(@course), course), source = coalesce(@source, source), notes = coalesce(btrim(@notes), notes),
				status = coalesce(@status, status), lost_reason = coalesce(btrim(@lost_reason), lost_reason),
				lost_on = CASE WHEN @status = 'lost' THEN @today ELSE lost_on END,
				next_follow_up = CASE WHEN @status = 'lost' THEN NULL ELSE next_follow_up END,
				version = version + 1
			WHERE institution_id = @institution_id AND id = @id`,
			pgx.NamedArgs{
				"institution_id": actor.InstitutionID, "id": request.ID, "today": actor.Today(),
				"name": edit.Name, "phone": edit.Phone, "email": edit.Email, "course": edit.Course, "source": edit.Source,
				"notes": edit.Notes, "status": edit.Status, "lost_reason": edit.LostReason,
			})
		if err != nil {
			return before, err
		}
		return recordChange(ctx, tx, actor, "enquiry.updated", request.ID, &before)
	})
	return api.UpdateEnquiry200JSONResponse(enquiry), err
}

func insertEnquiry(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID, body api.NewEnquiry) (api.Enquiry, error) {
	_, err := tx.Exec(ctx, `
		INSERT INTO enquiries (institution_id, id, name, phone, email, course, source, notes, next_follow_up, created_by, created_on, created_at)
		VALUES ($1, $2, btrim($3), btrim($4), coalesce(btrim($5), ''), btrim($6), $7, coalesce(btrim($8), ''), $9, $10, $11, $12)`,
		actor.InstitutionID, id, body.Name, body.Phone, body.Email, body.Course, body.Source, body.Notes, body.NextFollowUp,
		actor.ID, actor.Today(), actor.Now)
	if err != nil {
		return api.Enquiry{}, err
	}
	return recordChange(ctx, tx, actor, "enquiry.created", id, nil)
}

func checkEdit(enquiry api.Enquiry, edit api.EnquiryEdit) error {
	marksLost := edit.Status != nil && *edit.Status == api.EnquiryEditStatusLost
	if marksLost != (edit.LostReason != nil) {
		return problem.InvalidField("invalid_request", "lostReason", "must be present exactly when status is lost")
	}
	if edit.Status != nil {
		if err := checkOpen(enquiry); err != nil {
			return err
		}
	}
	return problem.CheckVersion(edit.Version, enquiry.Version)
}

func checkOpen(enquiry api.Enquiry) error {
	if enquiry.Status == api.EnquiryStatusConverted || enquiry.Status == api.EnquiryStatusLost {
		return problem.Conflict("enquiry_closed", fmt.Sprintf("status %s is final", enquiry.Status))
	}
	return nil
}

// recordChange audits the difference between before and the stored enquiry, and returns the stored enquiry.
func recordChange(ctx context.Context, tx pgx.Tx, actor session.Actor, action string, id uuid.UUID, before *api.Enquiry) (api.Enquiry, error) {
	after, err := getEnquiry(ctx, tx, actor, id)
	if err != nil {
		return after, err
	}
	entry := audit.Entry{Topic: api.TopicEnquiries, Action: action, RecordID: id, RecordLabel: after.Name, StudentID: after.StudentID}
	if before != nil {
		entry.Before, entry.After = before, after
	}
	return after, audit.Record(ctx, tx, actor, entry)
}
