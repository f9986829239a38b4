/** The only way in which text enters a report's HTML. The printing web view runs scripts. */

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => ENTITIES[character]);
}

/** HTML and an upper bound of its height in CSS pixels. */
export interface Block {
  html: string;
  height: number;
}

export const EMPTY_BLOCK: Block = {html: '', height: 0};

export function joinBlocks(blocks: Block[]): Block {
  return {
    html: blocks.map(block => block.html).join(''),
    height: blocks.reduce((sum, block) => sum + block.height, 0),
  };
}
