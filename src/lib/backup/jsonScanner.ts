/** Receives the members of a JSON object in file order. */
export interface JsonHandlers {
  /** A member whose value is not an array. */
  onValue(key: string, value: unknown): void;
  onArrayStart(key: string): void;
  onElement(element: unknown): void;
}

export interface JsonScanner {
  write(chunk: string): void;
  /** Throws unless the object is complete. */
  end(): void;
}

type JsonScanFailure = 'notAnObject' | 'syntax' | 'truncated' | 'valueTooLong';

export class JsonScanError extends Error {
  override name = 'JsonScanError';

  constructor(readonly reason: JsonScanFailure) {
    super(`JSON scan failed: ${reason}`);
  }
}

/** What the text before the next delimiter has to be. */
type State =
  'start' | 'firstKey' | 'key' | 'value' | 'firstElement' | 'element' | 'afterArray' | 'end';

/** The rest of a string, up to its closing quote or a backslash that ends the chunk. */
const STRING_REST = /[^"\\]*(?:\\[^][^"\\]*)*/y;
/** Text up to the next delimiter or quote. */
const OUTER_TEXT = /[^"{}[\],:]*/y;
/** Text and complete strings up to the next bracket, so that one match passes a flat record. */
const NESTED_TEXT = /[^"{}[\]]*(?:"[^"\\]*(?:\\[^][^"\\]*)*"[^"{}[\]]*)*/y;
const WHITESPACE = /^[ \t\r\n]*$/;

function parseValue(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new JsonScanError('syntax');
  }
}

/**
 * Reads one JSON object from chunks, holding one member or array element at a time. It finds only
 * their boundaries; `JSON.parse`, which is native code in Hermes, checks and builds each of them.
 */
export function createJsonScanner(handlers: JsonHandlers, maxValueLength: number): JsonScanner {
  let state: State = 'start';
  let key = '';
  /** The number of brackets that are open within the current value. */
  let depth = 0;
  let isInString = false;
  /** The part of the current value that earlier chunks held. */
  let pendingText = '';
  /** A backslash that ended the last chunk, to be scanned with the character that it escapes. */
  let unscannedText = '';

  function getNextState(text: string, delimiter: string): State {
    const isElement = state === 'element' || state === 'firstElement';
    if (isElement && (delimiter === ',' || delimiter === ']')) {
      const isEmptyArray = state === 'firstElement' && delimiter === ']' && WHITESPACE.test(text);
      if (!isEmptyArray) handlers.onElement(parseValue(text));
      return delimiter === ',' ? 'element' : 'afterArray';
    }
    if ((state === 'key' || state === 'firstKey') && delimiter === ':') {
      const value = parseValue(text);
      if (typeof value !== 'string') throw new JsonScanError('syntax');
      key = value;
      return 'value';
    }
    if (state === 'value' && (delimiter === ',' || delimiter === '}')) {
      handlers.onValue(key, parseValue(text));
      return delimiter === ',' ? 'key' : 'end';
    }
    if (WHITESPACE.test(text)) {
      if (state === 'start' && delimiter === '{') return 'firstKey';
      if (state === 'afterArray' && delimiter === ',') return 'key';
      if ((state === 'afterArray' || state === 'firstKey') && delimiter === '}') return 'end';
      if (state === 'value' && delimiter === '[') {
        handlers.onArrayStart(key);
        return 'firstElement';
      }
    }
    throw new JsonScanError(state === 'start' ? 'notAnObject' : 'syntax');
  }

  function isNestedOpening(character: string): boolean {
    if (character !== '{' && character !== '[') return false;
    return depth > 0 || (state !== 'start' && !(state === 'value' && character === '['));
  }

  function appendPendingText(text: string): void {
    pendingText += text;
    if (pendingText.length > maxValueLength) throw new JsonScanError('valueTooLong');
  }

  function write(chunk: string): void {
    const text = unscannedText + chunk;
    let valueStartIndex = 0;
    let index = 0;
    for (; ; index++) {
      const pattern = isInString ? STRING_REST : depth > 0 ? NESTED_TEXT : OUTER_TEXT;
      pattern.lastIndex = index;
      pattern.test(text);
      index = pattern.lastIndex;
      const character = text.charAt(index);
      if (character === '' || character === '\\') break;

      if (character === '"') isInString = !isInString;
      else if (isNestedOpening(character)) depth++;
      else if (depth > 0) depth--;
      else {
        appendPendingText(text.slice(valueStartIndex, index));
        state = getNextState(pendingText, character);
        pendingText = '';
        valueStartIndex = index + 1;
      }
    }
    appendPendingText(text.slice(valueStartIndex, index));
    unscannedText = text.slice(index);
  }

  function end(): void {
    if (state === 'start') throw new JsonScanError('notAnObject');
    if (state !== 'end') throw new JsonScanError('truncated');
    if (!WHITESPACE.test(pendingText)) throw new JsonScanError('syntax');
  }

  return { write, end };
}
