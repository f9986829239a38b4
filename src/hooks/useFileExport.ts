import {useRef, useState} from 'react';
import type {ExportedFile, HandoverResult} from '../services/types';
import {yieldToEventLoop} from '../services/yieldToEventLoop';
import {useServices} from './useServices';

export interface ExportRequest {
  /** Identifies the control that started the export. */
  id: string;
  createFiles: () => Promise<ExportedFile[]>;
  /** Opens the share sheet as soon as the files exist. */
  sharesAtOnce: boolean;
  /** Called once every file has been shared or saved. */
  onHandover?: () => void;
}

export type HandoverNotice = 'shareCancelled' | 'saveCancelled' | 'saved' | 'handoverFailed';

export type ExportState =
  | {status: 'idle'}
  | {status: 'creating' | 'failed'; request: ExportRequest}
  | {status: 'ready'; request: ExportRequest; files: ExportedFile[]; notice: HandoverNotice | null};

export interface FileExporter {
  state: ExportState;
  /** The id of the export that is being created, or null. */
  busyId: string | null;
  start(request: ExportRequest): void;
  share(): void;
  save(): void;
  close(): void;
}

/** Creates files on a tap and hands them to the share sheet or the "save as" dialog. */
export function useFileExport(): FileExporter {
  const {shareSheet} = useServices();
  const [state, setState] = useState<ExportState>({status: 'idle'});
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runOnce(action: () => Promise<ExportState>): Promise<void> {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      setState(await action());
      isRunningRef.current = false;
    }
  }

  async function saveFiles(files: ExportedFile[]): Promise<HandoverResult> {
    for (const file of files) {
      if ((await shareSheet.saveFile(file)) === 'cancelled') {
        return 'cancelled';
      }
    }
    return 'completed';
  }

  async function handOverFiles(
    request: ExportRequest,
    files: ExportedFile[],
    method: 'share' | 'save',
  ): Promise<ExportState> {
    const readyState = {status: 'ready', request, files} as const;
    try {
      const result = await (method === 'share' ? shareSheet.shareFiles(files) : saveFiles(files));
      if (result === 'cancelled') {
        return {...readyState, notice: `${method}Cancelled`};
      }
    } catch {
      return {...readyState, notice: 'handoverFailed'};
    }
    request.onHandover?.();
    return method === 'share' ? {status: 'idle'} : {...readyState, notice: 'saved'};
  }

  async function createExport(request: ExportRequest): Promise<ExportState> {
    setState({status: 'creating', request});
    try {
      // Lets the spinner appear before the work blocks the JavaScript thread.
      await yieldToEventLoop();
      const files = await request.createFiles();
      return request.sharesAtOnce
        ? await handOverFiles(request, files, 'share')
        : {status: 'ready', request, files, notice: null};
    } catch {
      return {status: 'failed', request};
    }
  }

  function handOverReadyFiles(method: 'share' | 'save'): void {
    if (state.status === 'ready') {
      runOnce(() => handOverFiles(state.request, state.files, method));
    }
  }

  return {
    state,
    busyId: state.status === 'creating' ? state.request.id : null,
    start: request => runOnce(() => createExport(request)),
    share: () => handOverReadyFiles('share'),
    save: () => handOverReadyFiles('save'),
    close: () => setState({status: 'idle'}),
  };
}
