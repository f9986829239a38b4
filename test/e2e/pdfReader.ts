import type {Browser} from 'playwright-core';

/** unpdf's build of PDF.js needs iterator helpers, which Node 20 lacks, so it runs in Chromium. */
const PDF_JS_PATH = require.resolve('unpdf/pdfjs');
const READER_URL = 'http://localhost/';

const EXTRACT_PAGE_TEXTS = `async base64 => {
  const {getDocument} = await import('/pdfjs.mjs');
  const data = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
  const pdf = await getDocument({data}).promise;
  const texts = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const {items} = await (await pdf.getPage(pageNumber)).getTextContent();
    texts.push(items.map(item => item.str).join(' '));
  }
  return texts;
}`;

/** Returns a function that gives the text of each page of a PDF. No request leaves the browser. */
export async function createPdfReader(browser: Browser) {
  const page = await browser.newPage();
  await page.route('**/*', route => route.fulfill({contentType: 'text/html', body: ''}));
  await page.route('**/pdfjs.mjs', route => route.fulfill({path: PDF_JS_PATH}));
  await page.goto(READER_URL);
  return (pdf: Buffer) =>
    page.evaluate<string[]>(`(${EXTRACT_PAGE_TEXTS})('${pdf.toString('base64')}')`);
}
