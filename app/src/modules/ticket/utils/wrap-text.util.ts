// A Latin word stays whole where it fits; any other character, with its marks, may start a line.
const PIECES = /[!-~\u00c0-\u024f]+|\P{M}\p{M}*/gu;
const CHARACTERS = /\P{M}\p{M}*/gu;

/** Breaks text into lines for which `fits` holds. */
export function wrapText(text: string, fits: (line: string) => boolean) {
  const pieces = (text.match(PIECES) ?? []).flatMap(piece =>
    fits(piece) ? [piece] : (piece.match(CHARACTERS) ?? []),
  );
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (fits(line + piece)) {
      line += piece;
    } else {
      lines.push(line.trimEnd());
      line = piece.trimStart();
    }
  }
  return [...lines, line];
}
