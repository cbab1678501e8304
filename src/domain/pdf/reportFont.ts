import type { PDFDocument, PDFRef } from '@cantoo/pdf-lib';

import { memoize } from '../memoize';

const MISSING_GLYPH_HEX = '0000';

/** Parsing the font's shaping tables blocks for about 80 ms, and pdf-lib ignores kerning. */
const DISABLED_FEATURES = { kern: false, calt: false, ccmp: false, mark: false, mkmk: false };

export interface ReportFont {
  ref: PDFRef;
  /** Returns the glyph ids as hex digits, and the width at font size 1. */
  encodeText(text: string): EncodedText;
}

export type ReportFontPair = Record<'regular' | 'bold', ReportFont>;

interface EncodedText {
  hex: string;
  width: number;
}

/** Embeds the glyphs that get used. A character that the font lacks prints as a question mark. */
export async function embedReportFont(
  document: PDFDocument,
  fontBytes: Uint8Array,
): Promise<ReportFont> {
  const font = await document.embedFont(fontBytes, { subset: true, features: DISABLED_FEATURES });

  const encodeCharacter = memoize((character: string): EncodedText => {
    // Some spaces share one glyph, which can map back to only one character in a text search.
    const printedCharacter = character.replace(/\s/, ' ');
    const hex = font.encodeText(printedCharacter).asString();
    return hex === MISSING_GLYPH_HEX
      ? encodeCharacter('?')
      : { hex, width: font.widthOfTextAtSize(printedCharacter, 1) };
  });

  return {
    ref: font.ref,
    encodeText(text) {
      const encodedText = { hex: '', width: 0 };
      for (const character of text) {
        const { hex, width } = encodeCharacter(character);
        encodedText.hex += hex;
        encodedText.width += width;
      }
      return encodedText;
    },
  };
}
