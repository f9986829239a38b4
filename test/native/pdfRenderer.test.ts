import {flushPromises} from './mockFileLibraries';
import {generatePDF} from 'react-native-html-to-pdf';
import type {PDFOptions} from 'react-native-html-to-pdf';
import {createCacheDirectory} from '../../src/services/native/cacheDirectory';
import {createPdfRenderer, PDF_TIMEOUT_MILLISECONDS} from '../../src/services/native/pdfRenderer';
import {listPaths, storedFiles} from './fakeFileSystem';

jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));

const generatePdfMock = jest.mocked(generatePDF);

async function convertHtml({html, fileName}: PDFOptions) {
  const filePath = `/app/tmp/${fileName}.pdf`;
  storedFiles.set(filePath, Buffer.from(html));
  return {filePath, base64: ''};
}

function createRenderer() {
  return createPdfRenderer(createCacheDirectory('exports'));
}

beforeEach(() => {
  generatePdfMock.mockImplementation(convertHtml);
});

afterEach(() => {
  jest.useRealTimers();
});

test('prints on white A4 pages without padding, under a generated name', async () => {
  await createRenderer().renderPdf('Costa.pdf', '<p>1</p>');
  expect(generatePdfMock).toHaveBeenCalledWith({
    html: '<p>1</p>',
    fileName: expect.stringMatching(/^tacholine-pdf-[0-9a-f-]{36}$/),
    width: 595,
    height: 842,
    padding: 0,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
});

test('moves the result over an export of the same name', async () => {
  const renderer = createRenderer();
  await renderer.renderPdf('a.pdf', 'first');
  const file = await renderer.renderPdf('a.pdf', 'second');
  expect(file).toEqual({
    path: '/app/cache/exports/a.pdf',
    name: 'a.pdf',
    mimeType: 'application/pdf',
  });
  expect([...storedFiles]).toEqual([[file.path, Buffer.from('second')]]);
});

test('starts the next conversion only after a stalled one has timed out', async () => {
  jest.useFakeTimers();
  generatePdfMock.mockReturnValueOnce(new Promise(() => {}));
  const renderer = createRenderer();
  const results = Promise.allSettled([
    renderer.renderPdf('a.pdf', 'a'),
    renderer.renderPdf('b.pdf', 'b'),
  ]);
  await jest.advanceTimersByTimeAsync(PDF_TIMEOUT_MILLISECONDS - 1);
  expect(generatePdfMock).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(await results).toMatchObject([
    {reason: {message: expect.stringContaining('timed out')}},
    {value: {name: 'b.pdf'}},
  ]);
});

test('rejects if the conversion is cancelled', async () => {
  const error = Object.assign(new Error('Cancelled'), {code: 'PDF_WRITE_CANCELLED'});
  generatePdfMock.mockRejectedValueOnce(error);
  await expect(createRenderer().renderPdf('a.pdf', 'a')).rejects.toBe(error);
});

test('rejects if the library resolves without having written the file', async () => {
  generatePdfMock.mockResolvedValueOnce({filePath: '/app/tmp/missing.pdf'});
  await expect(createRenderer().renderPdf('a.pdf', 'a')).rejects.toThrow('ENOENT');
});

test('rejects an empty result', async () => {
  generatePdfMock.mockImplementationOnce(options => convertHtml({...options, html: ''}));
  await expect(createRenderer().renderPdf('a.pdf', 'a')).rejects.toThrow('empty file');
});

test('deletes only its own temporary files at launch', async () => {
  storedFiles.set('/app/tmp/tacholine-pdf-1.pdf', Buffer.alloc(1));
  storedFiles.set('/app/tmp/other.pdf', Buffer.alloc(1));
  createRenderer();
  await flushPromises();
  expect(listPaths('/app/tmp')).toEqual(['/app/tmp/other.pdf']);
});
