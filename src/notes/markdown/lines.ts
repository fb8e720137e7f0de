type LineType = 'paragraph' | 'heading' | 'quote' | 'checkbox' | 'bullet' | 'numbered';

/** Offsets in UTF-16 code units. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** One line of a body. Its range covers `content` only, which follows `indent` and `marker`. */
export interface Line extends TextRange {
  type: LineType;
  indent: string;
  marker: string;
  content: string;
}

/** A checkbox marker starts with a bullet marker, so it is tested first. */
const MARKER_PATTERNS: { type: LineType; pattern: RegExp }[] = [
  { type: 'heading', pattern: /^#{1,6} / },
  { type: 'quote', pattern: /^>( |$)/ },
  { type: 'checkbox', pattern: /^[-*+] \[[ xX]\]( |$)/ },
  { type: 'bullet', pattern: /^[-*+] / },
  { type: 'numbered', pattern: /^\d{1,3}[.)] / },
];

function findMarker(text: string): { type: LineType; marker: string } {
  for (const { type, pattern } of MARKER_PATTERNS) {
    const marker = pattern.exec(text)?.[0];
    if (marker) return { type, marker };
  }
  return { type: 'paragraph', marker: '' };
}

function parseLine(source: string, offset: number): Line {
  const unindented = source.trimStart();
  const { type, marker } = findMarker(unindented);
  const content = unindented.slice(marker.length);
  const indent = source.slice(0, source.length - unindented.length);
  const end = offset + source.length;
  return { type, indent, marker, content, start: end - content.length, end };
}

/** Returns the line that contains the cursor position `offset`. */
export function getLineAt(text: string, offset: number): Line {
  const lineStart = offset === 0 ? 0 : text.lastIndexOf('\n', offset - 1) + 1;
  const lineEnd = text.indexOf('\n', offset);
  return parseLine(text.slice(lineStart, lineEnd === -1 ? text.length : lineEnd), lineStart);
}

/** Returns the lines that `range` touches. A range that ends with a line feed stops before the next. */
export function listLines(text: string, range: TextRange = { start: 0, end: text.length }): Line[] {
  let line = getLineAt(text, range.start);
  const lines = [line];
  while (line.end + 1 < Math.min(range.end, text.length)) {
    line = getLineAt(text, line.end + 1);
    lines.push(line);
  }
  return lines;
}

export function isChecked({ marker }: Pick<Line, 'marker'>): boolean {
  return /\[x\]/i.test(marker);
}
