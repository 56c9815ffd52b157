interface Texts {
  [key: string]: string | Texts;
}

/**
 * Spanish has the plural category `many` for exact millions. Written in digits, such a count takes
 * the same text as `other`.
 */
export function addManyPlurals(texts: Texts): Texts {
  const result: Texts = {};
  for (const [key, value] of Object.entries(texts)) {
    result[key] = typeof value === 'string' ? value : addManyPlurals(value);
    if (key.endsWith('_other')) {
      result[key.replace(/_other$/, '_many')] = value;
    }
  }
  return result;
}
