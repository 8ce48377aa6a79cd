import { XMLParser } from 'fast-xml-parser';
import { UnsupportedFileError } from '@/lib/unsupportedFileError';

/** Attributes and child elements by name, without namespace prefixes. */
export type XmlElement = Record<string, unknown>;

const ROOT_START_PATTERN = /<(?:[\w.-]+:)?gpx(?=[\s>/])/;
const ROOT_END_PATTERN = /<\/(?:[\w.-]+:)?gpx\s*>|<(?:[\w.-]+:)?gpx(?:\s[^<>]*)?\/>/;

const NOT_GPX_MESSAGE = 'This is not a GPX file. Export it again and choose GPX as the format.';
const DAMAGED_MESSAGE = 'This GPX file is damaged. Export it again.';

/** Returns the children named `name`. One that is empty or holds only text has no properties. */
export function getChildren(parent: XmlElement | undefined, name: string): XmlElement[] {
  const value = parent?.[name] ?? [];
  const children: unknown[] = Array.isArray(value) ? value : [value];
  return children.map((child) => (typeof child === 'object' ? (child as XmlElement) : {}));
}

export function getChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.[name] === undefined ? undefined : getChildren(parent, name)[0];
}

/** Returns the text of an attribute or a child, or '' if there is none. */
export function getText(parent: XmlElement | undefined, name: string): string {
  const value = parent?.[name];
  return typeof value === 'string' ? value : '';
}

/** The parser accepts a file that ends between two tags, and would expand a DOCTYPE's entities. */
function assertCompleteGpx(text: string): void {
  if (text.trim() === '') throw new UnsupportedFileError('This file is empty.');
  const rootIndex = text.search(ROOT_START_PATTERN);
  if (rootIndex < 0) throw new UnsupportedFileError(NOT_GPX_MESSAGE);
  if (text.slice(0, rootIndex).includes('<!DOCTYPE')) {
    throw new UnsupportedFileError('This file has a DOCTYPE declaration, which GPX does not use.');
  }
  if (!ROOT_END_PATTERN.test(text)) {
    throw new UnsupportedFileError('This GPX file is incomplete. Download or export it again.');
  }
}

function parseXml(text: string, onTag: (name: string) => void): XmlElement {
  const parser = new XMLParser({
    ignoreAttributes: (name) => name !== 'lat' && name !== 'lon' && name !== 'creator',
    attributeNamePrefix: '',
    removeNSPrefix: true,
    parseTagValue: false,
    // Also decodes numeric character references.
    htmlEntities: true,
    // Saves building a path string for every tag.
    jPath: false,
    updateTag(name) {
      onTag(name);
      return true;
    },
  });
  try {
    return parser.parse(text);
  } catch {
    throw new UnsupportedFileError(DAMAGED_MESSAGE);
  }
}

function countNestedPoints(root: XmlElement): number {
  const segments = getChildren(root, 'trk').flatMap((track) => getChildren(track, 'trkseg'));
  return [
    ...segments.map((segment) => getChildren(segment, 'trkpt').length),
    ...getChildren(root, 'rte').map((route) => getChildren(route, 'rtept').length),
  ].reduce((sum, count) => sum + count, 0);
}

/** Returns the `gpx` element of `text`. Throws an `UnsupportedFileError` that names the cause. */
export function parseGpxXml(text: string): XmlElement {
  assertCompleteGpx(text);
  let pointCount = 0;
  const document = parseXml(text, (name) => {
    if (name === 'trkpt' || name === 'rtept') pointCount++;
  });
  const root = getChild(document, 'gpx');
  if (root === undefined) throw new UnsupportedFileError(NOT_GPX_MESSAGE);
  // An unbalanced tag moves the later points to another parent. Counting them finds that in a
  // fraction of the time that validating the XML takes.
  if (countNestedPoints(root) !== pointCount) throw new UnsupportedFileError(DAMAGED_MESSAGE);
  return root;
}
