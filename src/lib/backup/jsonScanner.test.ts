import fc from 'fast-check';
import { createJsonScanner, JsonScanError } from './jsonScanner';

function scanChunks(chunks: string[], maxValueLength = Infinity) {
  const members = new Map<string, unknown>();
  let elements: unknown[] = [];
  const scanner = createJsonScanner(
    {
      onValue: (key, value) => members.set(key, value),
      onArrayStart: (key) => members.set(key, (elements = [])),
      onElement: (element) => elements.push(element),
    },
    maxValueLength,
  );
  chunks.forEach(scanner.write);
  scanner.end();
  return Object.fromEntries(members);
}

function splitText(text: string, offsets: number[]) {
  const boundaries = offsets.map((offset) => offset % (text.length + 1)).sort((a, b) => a - b);
  return [0, ...boundaries].map((start, index) => text.slice(start, boundaries[index]));
}

/** Returns the object that `parse` reads, or null if it throws or reads another type. */
function tryParse(parse: () => unknown) {
  try {
    const value = parse();
    return typeof value === 'object' && !Array.isArray(value) ? value : null;
  } catch {
    return null;
  }
}

const syntaxCharacter = fc.constantFrom(...'"\\{}[],: \n1aé\u00a0');
const awkwardString = fc.string({ unit: syntaxCharacter });
const jsonValue = fc.oneof(fc.jsonValue({ stringUnit: syntaxCharacter }), awkwardString);
const jsonText = fc
  .tuple(
    fc.dictionary(awkwardString, fc.oneof(jsonValue, fc.array(jsonValue))),
    fc.constantFrom('', '  ', '\t', '\r\n'),
  )
  .map(([object, indent]) => `${indent}${JSON.stringify(object, null, indent)}${indent}`);
const chunkOffsets = fc.array(fc.nat(), { maxLength: 40, size: 'max' });

test('reads what JSON.parse reads, wherever the chunks end', () => {
  fc.assert(
    fc.property(jsonText, chunkOffsets, (text, offsets) => {
      expect(scanChunks(splitText(text, offsets))).toEqual(JSON.parse(text));
    }),
    { numRuns: 500 },
  );
});

test('agrees with JSON.parse on text with one character inserted, replaced or deleted', () => {
  const edit = fc.tuple(fc.nat(), fc.nat(1), fc.oneof(syntaxCharacter, fc.constant('')));
  fc.assert(
    fc.property(jsonText, edit, chunkOffsets, (text, [offset, deleteCount, insertion], offsets) => {
      const index = offset % text.length;
      const editedText = text.slice(0, index) + insertion + text.slice(index + deleteCount);
      expect(tryParse(() => scanChunks(splitText(editedText, offsets)))).toEqual(
        tryParse(() => JSON.parse(editedText)),
      );
    }),
    { numRuns: 2000 },
  );
});

test('reports every proper prefix of an object as truncated', () => {
  const text = '{"a":[{"b":"x\\"]}"},[1]],"c":{"d":2},"e":3}';
  for (let length = 1; length < text.length; length++) {
    expect(() => scanChunks([text.slice(0, length)])).toThrow(new JsonScanError('truncated'));
  }
});

test('refuses a value over the limit before its end arrives', () => {
  const chunks = ['{"a":[{"b":"', 'x'.repeat(60), 'x'.repeat(60)];
  expect(() => scanChunks(chunks, 100)).toThrow(new JsonScanError('valueTooLong'));
});

test('limits the length of an element, not of its array', () => {
  const object = { a: Array(100).fill('0123456789') };
  expect(scanChunks([JSON.stringify(object)], 20)).toEqual(object);
});
