import type { OwnText } from '../schemas';

/** An object with no nested object. A brace inside a string literal is not a delimiter. */
const FLAT_OBJECT = /\{(?:"(?:[^"\\]|\\.)*"|[^{}"])*\}/g;
const STRING_CONTENT = String.raw`(?:[^"\\]|\\["\\/bfnrt]|\\u[0-9a-fA-F]{4})*`;

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Sessions are flat, so each complete flat object in invalid JSON may be one. */
export function recoverFlatObjects(text: string): unknown[] {
  return (text.match(FLAT_OBJECT) ?? []).map(parseJson);
}

/** Returns the string value of `field`, up to the point of truncation. */
function recoverString(text: string, field: string): string {
  const content = new RegExp(`"${field}":"(${STRING_CONTENT})`).exec(text)?.[1] ?? '';
  return String(parseJson(`"${content}"`) ?? '');
}

export function recoverOwnText(text: string, id: string): OwnText | null {
  const body = recoverString(text, 'body');
  if (body === '') return null;
  const updatedAt = new Date(Date.parse(recoverString(text, 'updatedAt')) || 0).toISOString();
  return { id, updatedAt, title: recoverString(text, 'title'), body };
}
