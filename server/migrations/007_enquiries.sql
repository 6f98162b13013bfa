-- +goose Up
CREATE TABLE enquiries (
    institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
    id uuid NOT NULL,
    name text NOT NULL,
    phone text NOT NULL,
    email text NOT NULL DEFAULT '',
    course text NOT NULL,
    source text NOT NULL CHECK (source IN ('walk_in', 'phone', 'web', 'referral', 'other')),
    status text NOT NULL DEFAULT 'new' CHECK (status IN ('new', 'contacted', 'interested', 'converted', 'lost')),
    next_follow_up date,
    notes text NOT NULL DEFAULT '',
    lost_reason text NOT NULL DEFAULT '',
    lost_on date,
    student_id uuid,
    converted_on date,
    created_by uuid NOT NULL,
    -- The institution's calendar date at created_at; report ranges filter on it.
    created_on date NOT NULL,
    created_at timestamptz NOT NULL,
    version integer NOT NULL DEFAULT 1,
    search_text text GENERATED ALWAYS AS (' ' || normalize_text(name) || ' ' || extract_digits(phone)) STORED,
    is_open boolean GENERATED ALWAYS AS (status IN ('new', 'contacted', 'interested')) STORED,
    PRIMARY KEY (institution_id, id),
    FOREIGN KEY (institution_id, created_by) REFERENCES staff DEFERRABLE,
    CHECK ((status = 'converted') = (student_id IS NOT NULL))
);
CREATE INDEX ON enquiries (institution_id, created_on, id);
CREATE INDEX ON enquiries (institution_id, created_at, id);
CREATE INDEX ON enquiries (institution_id, status);
CREATE INDEX ON enquiries (institution_id, created_by);
CREATE INDEX ON enquiries (institution_id, student_id) WHERE student_id IS NOT NULL;
CREATE INDEX ON enquiries (institution_id, next_follow_up, id) WHERE is_open;
CREATE INDEX ON enquiries (institution_id, right(extract_digits(phone), 7)) WHERE is_open;
CREATE INDEX ON enquiries USING gin (institution_id, search_text gin_trgm_ops);

CREATE TABLE follow_ups (
    institution_id uuid NOT NULL,
    id uuid NOT NULL,
    enquiry_id uuid NOT NULL,
    date date NOT NULL,
    outcome text NOT NULL,
    next_date date,
    staff_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (institution_id, id),
    FOREIGN KEY (institution_id, enquiry_id) REFERENCES enquiries ON DELETE CASCADE,
    FOREIGN KEY (institution_id, staff_id) REFERENCES staff DEFERRABLE
);
CREATE INDEX ON follow_ups (institution_id, enquiry_id);
CREATE INDEX ON follow_ups (institution_id, staff_id);
