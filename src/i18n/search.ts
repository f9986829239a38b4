import slugify from 'slugify';

function splitWords(text: string): string[] {
  return slugify(text.replace(/[/_]/g, ' '), {lower: true, strict: true}).split('-');
}

/** Whether `text` contains each word of `query`, ignoring case, accents and word order. */
export function matchesSearch(text: string, query: string): boolean {
  const searchableText = splitWords(text).join(' ');
  return splitWords(query).every(word => searchableText.includes(word));
}
