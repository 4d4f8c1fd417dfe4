const FLAG = String.raw`\u{1F3F4}[\u{E0061}-\u{E007A}]{5}\u{E007F}`;
const EMOJI = String.raw`\p{Extended_Pictographic}`;
const EMOJI_JOINER = String.raw`(?<=${EMOJI}[\uFE0F\p{Emoji_Modifier}]?)\u200D(?=${EMOJI})`;
const EMOJI_STYLE = String.raw`(?<=${EMOJI})[\uFE0E\uFE0F]|(?<=[\d#*])\uFE0F(?=\u20E3)`;
/** From Arabic to Sinhala, then Myanmar, and Khmer to Mongolian: here joiners change the spelling. */
const JOINING = String.raw`[\u0620-\u0DFF\u1000-\u109F\u1780-\u17B3\u17B6-\u17FF\u1820-\u18AF]`;
const SCRIPT_JOINER = String.raw`(?<=${JOINING})(?:\u200C(?=${JOINING})|\u200D|[\u180B-\u180F])`;
const HAN_VARIANT = String.raw`(?<=\p{Script=Han})[\uFE00-\uFE02\u{E0100}-\u{E01EF}]`;
/** The last three are drawn blank, though Unicode does not class them so. */
const INVISIBLE = String.raw`[\p{Default_Ignorable_Code_Point}\u0001-\u001F\u007F-\u009F\uFFF9-\uFFFC\u2800\u{1D159}]`;

/** An invisible character. The group captures those that an emoji or a script needs. */
const NEEDED_OR_INVISIBLE = new RegExp(
  `(${[FLAG, EMOJI_JOINER, EMOJI_STYLE, SCRIPT_JOINER, HAN_VARIANT].join('|')})|${INVISIBLE}`,
  'gu',
);

/** The ideographic space is left alone, since it is how Japanese names are written. */
const ODD_SPACE = /(?!\u3000|\uFEFF)[\s\u0085]/g;

/** Greek puts three accents on one letter, and Tibetan stacks eight of its own marks. */
function capMarks(stack: string): string {
  const marks = [...stack.replace(/(.)\1{2,}/gu, '$1')];
  return marks.slice(0, /\p{Script=Inherited}/u.test(stack) ? 3 : 8).join('');
}

/**
 * A name or title as one line, without what could hide it, turn it round or pass it off as another.
 * Empty if that leaves nothing to see.
 */
export function cleanName(typed: string): string {
  const name = typed
    .replace(ODD_SPACE, ' ')
    .replace(NEEDED_OR_INVISIBLE, '$1')
    .replace(/[\p{M}\u200C\u200D]{4,}/gu, capMarks)
    .replace(/(\s)\s+/g, '$1')
    .trim();
  return /[^\p{M}\p{Cf}\s]/u.test(name) ? name : '';
}
