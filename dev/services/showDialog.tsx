import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';

/** Shows a plain browser dialog in place of a system one. It resolves with null if cancelled. */
export function showDialog<Result>(
  title: string,
  renderContent: (finish: (result: Result) => void) => ReactNode,
): Promise<Result | null> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  const root = createRoot(dialog);
  return new Promise(resolve => {
    function finish(result: Result): void {
      resolve(result);
      dialog.close();
    }
    dialog.addEventListener('close', () => {
      resolve(null);
      root.unmount();
      dialog.remove();
    });
    root.render(
      <form method="dialog">
        <h2>{title}</h2>
        {renderContent(finish)}
        <button>Cancel</button>
      </form>,
    );
    dialog.showModal();
  });
}
