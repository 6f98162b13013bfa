-- +goose Up
-- A write of marks rebuilds the exam_results row of one section, exam and subject.
DROP INDEX mark_records_institution_id_section_id_academic_year_idx;
CREATE INDEX ON mark_records (institution_id, section_id, academic_year, lower(term), lower(exam), lower(subject));

-- The lists of exams and subjects skip from one distinct value to the next.
CREATE INDEX ON exam_results (institution_id, academic_year, term, exam, first_entered_at);
CREATE INDEX ON exam_results (institution_id, academic_year, subject);
CREATE INDEX ON timetable_slots (institution_id, subject);

-- An import looks up the students whom its rows could duplicate. build_name_key ignores at least the
-- differences that the import's own comparison ignores: case, accents, spaces and punctuation.
CREATE FUNCTION build_name_key(name text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN regexp_replace(lower(normalize(name, NFKD)), '[^[:alnum:]]', '', 'g');

CREATE INDEX ON students (institution_id, build_name_key(name));
CREATE INDEX ON students (institution_id, lower(admission_no));

-- An erasure looks up a student's other enquiries, closed ones included.
DROP INDEX enquiries_institution_id_right_idx;
CREATE INDEX ON enquiries (institution_id, right(extract_digits(phone), 7));
CREATE INDEX ON enquiries (institution_id, lower(email));

-- The enquiry report reads only this index.
DROP INDEX enquiries_institution_id_created_on_id_idx;
CREATE INDEX ON enquiries (institution_id, created_on, id) INCLUDE (status, source, course, created_by, lost_reason, converted_on, student_id);

-- Expression indexes have no statistics until their table is analyzed.
ANALYZE mark_records, students, enquiries;
