import { create as createFont, type Font } from '@cantoo/fontkit';

import { AppError } from '@/src/domain/errors';
import type { PlatformServices } from '@/src/services/platform/platformServices';

const MAX_TITLE_LENGTH = 120;

/** Returns `text` as the report prints it. Throws if it is too long or the font lacks a glyph. */
export async function parseReportTitle(services: PlatformServices, text: string): Promise<string> {
  const title = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  const characters = [...title];
  if (characters.length > MAX_TITLE_LENGTH) {
    throw new AppError(
      'titleTooLong',
      `reportTitle has ${characters.length} characters, the maximum is ${MAX_TITLE_LENGTH}`,
      { parameters: { maxLength: MAX_TITLE_LENGTH } },
    );
  }

  const font = createFont((await services.reportAssets.loadFonts()).bold) as Font;
  const character = characters.find(
    (candidate) => !font.hasGlyphForCodePoint(candidate.codePointAt(0) ?? 0),
  );
  if (character !== undefined) {
    throw new AppError('titleCharacter', `The report font has no glyph for "${character}"`, {
      parameters: { character },
    });
  }
  return title;
}
