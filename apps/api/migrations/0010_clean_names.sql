-- Format 1 stored names as they were typed. Those that other users see lose what could disguise them.
DO $$
DECLARE
	target text[];
BEGIN
	CREATE FUNCTION cleaned_name(name text) RETURNS text LANGUAGE plpgsql AS $body$
	BEGIN
		name := regexp_replace(name, '[\t-\r\u0085\u00A0\u1680\u2000-\u200A\u2028\u2029\u202F\u205F]', ' ', 'g');
		name := regexp_replace(name, '[\u0001-\u001F\u007F-\u009F\u00AD\u034F\u061C\u115F\u1160\u17B4\u17B5\u200B\u200E\u200F\u202A-\u202E\u2060-\u206F\u2800\u3164\uFEFF\uFFA0\uFFF0-\uFFFC\U0001BCA0-\U0001BCA3\U0001D159\U0001D173-\U0001D17A]', '', 'g');
		-- Joiners and selectors, after the alphabets that have no use for them.
		name := regexp_replace(name, '(^|[ -\u00A8\u00AF-\u061F])[\u180B-\u180F\u200C\u200D\uFE00-\uFE0F\U000E0000-\U000E0FFF]+(?!\u20E3)', '\1', 'g');
		name := regexp_replace(name, '([\u0300-\u036F]{3})[\u0300-\u036F]+', '\1', 'g');
		RETURN coalesce(nullif(btrim(regexp_replace(name, '  +', ' ', 'g')), ''), '?');
	END $body$;
	FOREACH target SLICE 1 IN ARRAY ARRAY[
		['users', 'display_name'], ['dogs', 'name'], ['dogs', 'breed_other'],
		['walks', 'title'], ['walks', 'area_label'], ['businesses', 'name']
	] LOOP
		EXECUTE format(
			'UPDATE %1$I SET %2$I = cleaned_name(%2$I)
			WHERE CASE WHEN %2$I ~ ''[^ -~]|  '' THEN %2$I <> cleaned_name(%2$I) END',
			target[1], target[2]);
	END LOOP;
	DROP FUNCTION cleaned_name;
END $$;
