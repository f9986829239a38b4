import './mockFileLibraries';
import Share from 'react-native-share';
import {shareSheet} from '../../src/services/native/shareSheet';
import {CANCELLATION, saveDocuments} from './fakeDocumentPicker';

jest.mock('@react-native-documents/picker', () => require('./fakeDocumentPicker'));
jest.mock('react-native-share', () => ({__esModule: true, default: {open: jest.fn()}}));

const openMock = jest.mocked(Share.open);
const REPORT = {path: '/cache/week #1.pdf', name: 'week #1.pdf', mimeType: 'application/pdf'};
const REPORT_URI = 'file:///cache/week%20%231.pdf';
const CARD = {path: '/cache/a.ddd', name: 'a.ddd', mimeType: 'application/octet-stream'};

describe('shareFiles', () => {
  test('shares one file by its encoded URI and type', async () => {
    openMock.mockResolvedValueOnce({success: true, message: 'com.apple.UIKit.activity.Mail'});
    expect(await shareSheet.shareFiles([REPORT])).toBe('completed');
    expect(openMock).toHaveBeenCalledWith({
      url: REPORT_URI,
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test('shares several files in one sheet', async () => {
    openMock.mockResolvedValueOnce({success: true, message: ''});
    await shareSheet.shareFiles([REPORT, CARD]);
    expect(openMock).toHaveBeenCalledWith({
      urls: [REPORT_URI, 'file:///cache/a.ddd'],
      failOnCancel: false,
    });
  });

  test('reports a dismissed sheet as cancelled', async () => {
    openMock.mockResolvedValueOnce({success: false, dismissedAction: true, message: 'CANCELED'});
    expect(await shareSheet.shareFiles([REPORT])).toBe('cancelled');
  });

  test('rejects if the sheet cannot open', async () => {
    openMock.mockRejectedValueOnce(new Error('not_available'));
    await expect(shareSheet.shareFiles([REPORT])).rejects.toThrow('not_available');
  });

  test('rejects an empty list', async () => {
    await expect(shareSheet.shareFiles([])).rejects.toThrow('at least one file');
  });
});

describe('saveFile', () => {
  test('saves a copy under the name of the export', async () => {
    saveDocuments.mockResolvedValueOnce([{uri: 'content://saved', name: REPORT.name, error: null}]);
    expect(await shareSheet.saveFile(REPORT)).toBe('completed');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: [REPORT_URI],
      fileName: REPORT.name,
      mimeType: 'application/pdf',
      copy: true,
    });
  });

  test('reports a dismissed dialog as cancelled', async () => {
    saveDocuments.mockRejectedValueOnce(CANCELLATION);
    expect(await shareSheet.saveFile(REPORT)).toBe('cancelled');
  });

  test('rejects if the library resolves with an error', async () => {
    const error = 'No data was copied to the destination file';
    saveDocuments.mockResolvedValueOnce([{uri: 'content://saved', name: null, error}]);
    await expect(shareSheet.saveFile(REPORT)).rejects.toThrow(error);
  });
});
