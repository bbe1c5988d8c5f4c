import { legacyHookDecode as decodeByByteOrderMark } from '@exodus/bytes/encoding-lite.js';
import { XMLParser } from 'fast-xml-parser';

import { ScoreError } from '../score-error';

export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
}

/** With `preserveOrder`, a node's first key is its tag name. */
type OrderedNode = Record<string, unknown>;

const TEXT_KEY = '#text';
const ATTRIBUTES_KEY = ':@';

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignoreDeclaration: true,
  ignorePiTags: true,
  parseTagValue: false,
  processEntities: false,
});

/** Returns the root element. */
export function parseXml(bytes: Uint8Array): XmlElement {
  let root: XmlElement | undefined;
  try {
    [root] = convertNodes(parser.parse(decodeByByteOrderMark(bytes), true));
  } catch (cause) {
    throw new ScoreError(`invalid XML: ${String(cause).slice(0, 200)}`, { cause });
  }
  if (!root) throw new ScoreError('invalid XML: there is no root element');
  return root;
}

function convertNodes(nodes: OrderedNode[]): XmlElement[] {
  return nodes
    .filter((node) => !(TEXT_KEY in node))
    .map((node) => {
      const [name] = Object.keys(node);
      const childNodes = node[name] as OrderedNode[];
      return {
        name,
        attributes: (node[ATTRIBUTES_KEY] ?? {}) as XmlElement['attributes'],
        children: convertNodes(childNodes),
        text: childNodes.map((child) => child[TEXT_KEY] ?? '').join(''),
      };
    });
}

/** Returns every element that the tag names in `path` lead to from `element`. */
export function findElements(element: XmlElement, ...path: string[]): XmlElement[] {
  return path.reduce(
    (parents, name) =>
      parents.flatMap(({ children }) => children.filter((child) => child.name === name)),
    [element],
  );
}

export function findElement(element: XmlElement, ...path: string[]): XmlElement | undefined {
  return findElements(element, ...path)[0];
}

export function readText(element: XmlElement, ...path: string[]): string {
  return findElement(element, ...path)?.text ?? '';
}

/** Returns 0 if the element is absent. */
export function readNumber(element: XmlElement, ...path: string[]): number {
  const text = readText(element, ...path);
  const value = Number(text);
  if (!Number.isFinite(value)) {
    throw new ScoreError(`invalid MusicXML: <${path.at(-1)}> holds "${text}"; expected a number`);
  }
  return value;
}
