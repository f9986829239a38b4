import {Linking} from 'react-native';
import type {FileInbox, IncomingFile} from '../types';
import type {CacheDirectory} from './cacheDirectory';
import {createIncomingFile} from './incomingFile';
import type {FileSource} from './incomingFile';

/**
 * `Linking` carries one URL per event, so InboxIntent.kt and InboxUrl.swift pack each delivery into
 * one: this prefix, then a percent-encoded JSON `Delivery`. The scheme is not registered with the
 * system, so no other app can send such a URL.
 */
const INBOX_URL_PREFIX = 'tacholine://inbox?';

interface Delivery {
  /** Unique per delivery. `getInitialURL` repeats a URL for as long as the activity lives. */
  id: string;
  files: FileSource[];
}

type InboxListener = (files: IncomingFile[]) => void;

/** Listens from its creation, and holds the files that arrive while nothing is subscribed. */
export function createFileInbox(directory: CacheDirectory): FileInbox {
  const receivedIds = new Set<string>();
  const pendingFiles: IncomingFile[] = [];
  let activeListener: InboxListener | null = null;

  function deliverPendingFiles(): void {
    if (activeListener && pendingFiles.length > 0) {
      activeListener(pendingFiles.splice(0));
    }
  }

  function receiveUrl(url: string | null | undefined): void {
    if (!url?.startsWith(INBOX_URL_PREFIX)) {
      return;
    }
    const delivery: Delivery = JSON.parse(decodeURIComponent(url.slice(INBOX_URL_PREFIX.length)));
    if (!receivedIds.has(delivery.id)) {
      receivedIds.add(delivery.id);
      pendingFiles.push(...delivery.files.map(source => createIncomingFile(source, directory)));
      deliverPendingFiles();
    }
  }

  function receiveLaunchUrl(): void {
    // Android rejects if the activity has no intent, and then there is no file either.
    Linking.getInitialURL().then(receiveUrl, () => undefined);
  }

  Linking.addEventListener('url', event => receiveUrl(event.url));
  receiveLaunchUrl();

  return {
    subscribe(listener) {
      activeListener = listener;
      deliverPendingFiles();
      // Android can start a new activity, with a new launch URL, in a runtime that is still alive.
      receiveLaunchUrl();
      return () => {
        if (activeListener === listener) {
          activeListener = null;
        }
      };
    },
  };
}
