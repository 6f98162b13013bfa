-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE EXTENSION IF NOT EXISTS btree_gist;

-- normalize_text removes case, accents and apostrophes. Stored search columns and queries both use it.
CREATE FUNCTION normalize_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN translate(lower(public.unaccent('public.unaccent'::regdictionary, normalize(value, NFC))), '''`´ʼ', '');

CREATE FUNCTION extract_digits(value text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN regexp_replace(value, '\D', '', 'g');

-- build_search_patterns returns one LIKE pattern per word of query, longest first. A word made of
-- digits and phone punctuation is reduced to its digits, so search columns store numbers as digits.
-- One or two Latin letters match only the start of a word, because elsewhere they form no trigram.
-- Search columns therefore begin with a space.
-- Usage: search_text LIKE (build_search_patterns(q))[1] AND search_text LIKE ALL (build_search_patterns(q)).
-- The first condition is the one that a trigram index can serve.
-- A custom plan evaluates the call once and can judge the patterns' selectivity; a generic plan would
-- evaluate it for every row. The high COST keeps prepared statements on custom plans.
-- +goose StatementBegin
CREATE FUNCTION build_search_patterns(query text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE COST 1000000 AS $$
BEGIN
    RETURN (
        SELECT coalesce(array_agg(
            CASE WHEN term ~ '^[a-z]{1,2}$' THEN '% ' ELSE '%' END || regexp_replace(term, '([\\%_])', '\\\1', 'g') || '%'
            ORDER BY length(term) DESC), '{%}')
        FROM regexp_split_to_table(normalize_text(query), '\s+') AS word,
            LATERAL (SELECT CASE WHEN word ~ '^[0-9+()./-]+$' THEN extract_digits(word) ELSE word END) AS terms (term)
        WHERE term <> ''
    );
END $$;
-- +goose StatementEnd
