export interface TextPart {
  text: string;
  isLink: boolean;
}

// Chinese text puts no space after a link, so full-width punctuation ends one.
const LINK_CHARACTER = String.raw`[^\s<>"()\u2000-\u206f\u3000-\u303f\uff00-\uffef]`;
const LINK = new RegExp(
  String.raw`https?://(?:${LINK_CHARACTER}|\(${LINK_CHARACTER}*\))+`,
  'gi',
);
const CLOSING_PUNCTUATION = /[.,;:!?'\]]{1,8}$/;

/** Splits text into plain parts and http(s) links, losing no character. */
export function splitAtLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let position = 0;
  for (const match of text.matchAll(LINK)) {
    const link = match[0].replace(CLOSING_PUNCTUATION, '');
    parts.push({text: text.slice(position, match.index), isLink: false});
    parts.push({text: link, isLink: true});
    position = match.index + link.length;
  }
  parts.push({text: text.slice(position), isLink: false});
  return parts.filter(part => part.text !== '');
}
