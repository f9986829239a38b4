import type {AppServices, ExportedFile, HandoverResult} from '../../src/services/types';
import {showDialog} from './showDialog';

const objectUrls: string[] = [];

function createObjectUrl(content: string | Uint8Array, type: string): string {
  const url = URL.createObjectURL(new Blob([content as BlobPart], {type}));
  objectUrls.push(url);
  return url;
}

/** A browser cannot write the PDF itself, so that link opens the printable page. */
async function offerFiles(files: ExportedFile[]): Promise<HandoverResult> {
  const result = await showDialog<HandoverResult>('Share (preview)', finish => (
    <>
      {files.map(({path, name, mimeType}) => (
        <a
          key={path}
          href={path}
          target="_blank"
          download={mimeType === 'application/pdf' ? undefined : name}>
          {name}
        </a>
      ))}
      <button type="button" onClick={() => finish('completed')}>
        Done
      </button>
    </>
  ));
  return result ?? 'cancelled';
}

export const browserExports: Pick<AppServices, 'exportStore' | 'pdfRenderer' | 'shareSheet'> = {
  exportStore: {
    writeFile: async (name, mimeType, content) => ({
      name,
      mimeType,
      path: createObjectUrl(content, mimeType),
    }),
    deleteAll: async () => objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url)),
  },
  pdfRenderer: {
    renderPdf: async (name, html) => ({
      name,
      mimeType: 'application/pdf',
      path: createObjectUrl(html, 'text/html'),
    }),
  },
  shareSheet: {shareFiles: offerFiles, saveFile: file => offerFiles([file])},
};
