-- "strasse" finds "Straße". Capitals are listed too, since lower() skips them in the C locale.
-- A space follows each separator, so that "12" starts a word in "A-12".
CREATE OR REPLACE FUNCTION search_fold(words text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN regexp_replace(
    -- Most text is ASCII, and translate() is slow.
    CASE WHEN octet_length(words) = length(words) THEN lower(words) ELSE
      replace(replace(replace(replace(
        translate(lower(regexp_replace(normalize(words, NFKD), '[\u0300-\u036f]', '', 'g')),
          'ẞÆŒÞØøŁłĐđÐðıĦħςΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯЂЄЅІЈЉЊЋЏ',
          'ßæœþoollddddihhσαβγδεζηθικλμνξοπρστυφχψωабвгдежзиклмнопрстуфхцчшщъыьэюяђєѕіјљњћџ'),
        'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th')
    END,
    '[-/#(]', '\& ', 'g');

UPDATE keys SET label = label WHERE search_text <> search_fold(search_text);
UPDATE properties SET name = name WHERE search_text <> search_fold(search_text);
UPDATE contacts SET name = name WHERE search_text <> search_fold(search_text);

DROP INDEX stores_search;
CREATE INDEX stores_search ON stores
  USING gin ((' ' || search_fold(name || ' ' || address)) gin_trgm_ops)
  WITH (gin_pending_list_limit = 128);
